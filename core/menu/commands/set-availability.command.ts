import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { menuItemCollection } from "../models/menu-item.model";
import { stockItemCollection } from "../models/stock-item.model";
import { countRemainingPortions } from "../rules/stock";

export const setAvailabilityCommand = defineCommand({
  type: "menu.setAvailability",
  schema: z.strictObject({ itemId: idSchema, available: z.boolean() }),
  permission: "menu.manage",
  canQueueOffline: true,
  execute(transaction, { itemId, available }): void {
    const item = transaction.update(menuItemCollection, itemId, { available, isOutOfStock: false });
    const stockItem = item.stockItemId ? transaction.get(stockItemCollection, item.stockItemId) : null;
    if (available && stockItem && countRemainingPortions(item, stockItem) === 0) {
      throw new RejectionError("menu.outOfStock", { name: stockItem.name });
    }
  },
});
