import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { stockItemCollection, stockItemDetailsSchema, stockQuantitySchema } from "../models/stock-item.model";
import { assertStockItemIsValid } from "../rules/validate-stock-item";

export const addStockItemCommand = defineCommand({
  type: "stock.addItem",
  schema: stockItemDetailsSchema.extend({ id: idSchema, qtyMilli: stockQuantitySchema }),
  permission: "stock.manage",
  canQueueOffline: false,
  execute(transaction, fields, { restaurantId }): void {
    const stockItem = transaction.create(stockItemCollection, {
      ...fields,
      movementCount: 0,
      maxPortionMilli: null,
    });
    serializeRestaurantEdit(transaction, restaurantId);
    assertStockItemIsValid(transaction, stockItem);
  },
});
