import { defineCommand } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import { dishDetailsSchema } from "../models/dish-details.model";
import { menuItemCollection } from "../models/menu-item.model";
import { menuIndexQuery } from "../queries/menu.queries";
import { auditPriceChanges } from "../rules/price-audit";
import { saveDish } from "../rules/save-dish";

export const updateDishCommand = defineCommand({
  type: "menu.updateDish",
  schema: dishDetailsSchema,
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: ({ id }) => [menuIndexQuery, createDocumentQuery(menuItemCollection, id)],
  execute(transaction, details, context): void {
    const item = transaction.getOrReject(menuItemCollection, details.id);
    saveDish(transaction, item, details, context);
    auditPriceChanges(transaction, context);
  },
});
