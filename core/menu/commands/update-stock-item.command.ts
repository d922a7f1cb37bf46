import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { stockItemCollection, stockItemDetailsSchema } from "../models/stock-item.model";
import { assertStockItemIsValid } from "../rules/validate-stock-item";

/** The payload has no quantity, so an edit cannot overwrite a concurrent deduction. */
export const updateStockItemCommand = defineCommand({
  type: "stock.updateItem",
  schema: stockItemDetailsSchema.extend({ id: idSchema }),
  permission: "stock.manage",
  canQueueOffline: false,
  execute(transaction, { id, ...details }, { restaurantId }): void {
    const stockItem = transaction.update(stockItemCollection, id, details);
    serializeRestaurantEdit(transaction, restaurantId);
    assertStockItemIsValid(transaction, stockItem);
  },
});
