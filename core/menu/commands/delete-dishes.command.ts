import { compact } from "es-toolkit";
import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { imageCollection } from "@/core/images/models/image.model";
import { replaceImage } from "@/core/images/rules/replace-image";
import { deletedMenuItemCollection, menuItemCollection } from "../models/menu-item.model";
import { menuIndexQuery } from "../queries/menu.queries";
import { getDishKey, updateMenuIndex } from "../rules/menu-index";

export const MAX_DISHES_PER_DELETE = 50;

export const deleteDishesCommand = defineCommand({
  type: "menu.deleteDishes",
  schema: z.strictObject({ itemIds: z.array(idSchema).min(1).max(MAX_DISHES_PER_DELETE) }),
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: ({ itemIds }) => [
    menuIndexQuery,
    ...itemIds.map((id) => createDocumentQuery(menuItemCollection, id)),
    ...itemIds.map((id) => createDocumentQuery(deletedMenuItemCollection, id)),
  ],
  execute(transaction, { itemIds }): void {
    const items = compact(itemIds.map((id) => transaction.get(menuItemCollection, id)));
    const imageIds = compact(items.map(({ imageId }) => imageId));
    transaction.prefetch(imageIds.map((id) => createDocumentQuery(imageCollection, id)));
    updateMenuIndex(transaction, (itemIdsByKey) => {
      for (const item of items) {
        const imageId = replaceImage(transaction, item.imageId, null);
        transaction.set(deletedMenuItemCollection, { ...item, imageId });
        transaction.delete(menuItemCollection, item.id);
        itemIdsByKey.delete(getDishKey(item));
      }
    });
  },
});
