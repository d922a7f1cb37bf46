import { defineCommand } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import { categoryCollection } from "../models/category.model";
import { categoryInputSchema } from "../models/dish-details.model";
import { categoriesQuery, menuIndexQuery } from "../queries/menu.queries";
import { findCategoryByName, getOrCreateCategory } from "../rules/categories";
import { serializeMenuEdit } from "../rules/menu-index";

/** Adds or renames a category. */
export const saveCategoryCommand = defineCommand({
  type: "menu.saveCategory",
  schema: categoryInputSchema,
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [menuIndexQuery],
  execute(transaction, { id, name }): void {
    serializeMenuEdit(transaction);
    const otherCategories = transaction.query(categoriesQuery).filter((category) => category.id !== id);
    if (findCategoryByName(otherCategories, name))
      throw new RejectionError("menu.duplicateCategory", { name });
    transaction.set(categoryCollection, { ...getOrCreateCategory(transaction, { id, name }), name });
  },
});
