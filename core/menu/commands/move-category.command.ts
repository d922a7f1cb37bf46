import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { categoryCollection } from "../models/category.model";
import { categoriesQuery, menuIndexQuery } from "../queries/menu.queries";
import { serializeMenuEdit } from "../rules/menu-index";

export const moveCategoryCommand = defineCommand({
  type: "menu.moveCategory",
  schema: z.strictObject({ id: idSchema, toIndex: z.int().min(0).max(LIMITS.categories) }),
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [menuIndexQuery],
  execute(transaction, { id, toIndex }): void {
    serializeMenuEdit(transaction);
    const categories = transaction.query(categoriesQuery).filter((category) => category.id !== id);
    categories.splice(toIndex, 0, transaction.getOrReject(categoryCollection, id));
    categories.forEach((category, sortIndex) => {
      if (category.sortIndex !== sortIndex) transaction.set(categoryCollection, { ...category, sortIndex });
    });
  },
});
