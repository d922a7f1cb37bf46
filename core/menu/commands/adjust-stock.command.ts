import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema, reasonSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { MAX_STOCK_MILLI, stockItemCollection } from "../models/stock-item.model";
import { changeStock } from "../rules/stock";
import { recordStockMovements } from "../rules/stock-movements";

const COMMAND_TYPE = "stock.adjust";

/** A removal of more than the current quantity leaves 0. */
export const adjustStockCommand = defineCommand({
  type: COMMAND_TYPE,
  schema: z.strictObject({
    id: idSchema,
    deltaMilli: z.int().min(-MAX_STOCK_MILLI).max(MAX_STOCK_MILLI),
    reason: reasonSchema,
  }),
  permission: "stock.manage",
  canQueueOffline: true,
  getPrefetchQueries: ({ id }) => [createDocumentQuery(stockItemCollection, id)],
  execute(transaction, { id, deltaMilli, reason }, context): void {
    const { qtyMilli } = transaction.getOrReject(stockItemCollection, id);
    if (qtyMilli + deltaMilli > MAX_STOCK_MILLI) throw new RejectionError("stock.quantityTooLarge");
    const appliedDeltaMilli = changeStock(transaction, id, deltaMilli);
    if (appliedDeltaMilli === 0) throw new RejectionError("stock.quantityUnchanged");
    recordStockMovements(transaction, context, COMMAND_TYPE, reason);
  },
});
