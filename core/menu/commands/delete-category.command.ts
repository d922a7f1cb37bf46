import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { categoryCollection } from "../models/category.model";
import { getFirstCategoryItemQuery, menuIndexQuery } from "../queries/menu.queries";
import { serializeMenuEdit } from "../rules/menu-index";

export const deleteCategoryCommand = defineCommand({
  type: "menu.deleteCategory",
  schema: z.strictObject({ id: idSchema }),
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [menuIndexQuery],
  execute(transaction, { id }): void {
    serializeMenuEdit(transaction);
    const hasDishes = transaction.query(getFirstCategoryItemQuery(id)).length > 0;
    if (hasDishes) throw new RejectionError("menu.categoryNotEmpty");
    transaction.delete(categoryCollection, id);
  },
});
