import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { imageCollection } from "@/core/images/models/image.model";
import { dishDetailsSchema } from "../models/dish-details.model";
import { menuItemCollection } from "../models/menu-item.model";
import { menuIndexQuery } from "../queries/menu.queries";
import { saveDish } from "../rules/save-dish";

export const addDishCommand = defineCommand({
  type: "menu.addDish",
  schema: dishDetailsSchema.extend({
    /** For a duplicate, the image that `"keep"` refers to. Each dish owns its image, so it is copied. */
    sourceImageId: idSchema.nullable().default(null),
  }),
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: ({ id }) => [menuIndexQuery, createDocumentQuery(menuItemCollection, id)],
  execute(transaction, { sourceImageId, ...details }, context): void {
    if (transaction.get(menuItemCollection, details.id)) throw new RejectionError("common.alreadyExists");
    const sourceImage =
      details.image === "keep" && sourceImageId ? transaction.get(imageCollection, sourceImageId) : null;
    const image = sourceImage ? { ...sourceImage, id: context.commandId } : details.image;
    saveDish(transaction, null, { ...details, image }, context);
  },
});
