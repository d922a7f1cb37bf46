import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { menuItemCollection } from "../models/menu-item.model";
import { stockItemCollection } from "../models/stock-item.model";
import { getLinkedMenuItemsQuery } from "../queries/stock.queries";
import { applyStockAvailability } from "../rules/stock";

/** Unlinks the item's dishes. Those that were out of stock become available. */
export const deleteStockItemCommand = defineCommand({
  type: "stock.deleteItem",
  schema: z.strictObject({ id: idSchema }),
  permission: "stock.manage",
  canQueueOffline: false,
  execute(transaction, { id }, context): void {
    const { name } = transaction.getOrReject(stockItemCollection, id);
    transaction.delete(stockItemCollection, id);
    for (const item of transaction.query(getLinkedMenuItemsQuery(id))) {
      const unlinkedItem = { ...item, stockItemId: null, stockMilliPerUnit: 0 };
      transaction.set(menuItemCollection, applyStockAvailability(unlinkedItem, null));
    }
    context.recordAudit({ subject: name, reason: null, amount: null });
  },
});
