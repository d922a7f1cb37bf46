import { z } from "zod";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { scaleAmount } from "@/core/common/money";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { orderLineCollection, type OrderLine } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { updateLine } from "@/core/orders/rules/update-line";
import { updateTab } from "@/core/orders/rules/update-tab";

/** Some or all of one line's quantity. */
export const linePortionSchema = z.strictObject({
  lineId: idSchema,
  qty: z.int().min(1).max(LIMITS.lineQuantity),
});
export type LinePortion = z.infer<typeof linePortionSchema>;

/**
 * Returns a line of exactly `qty` units: `line` itself, or a new line `newLineId` that is split off it and
 * takes its share of the stock usage. The new line stays on the same tab and ticket.
 */
export function extractLinePortion(
  transaction: Transaction,
  line: OrderLine,
  qty: number,
  newLineId: string,
): OrderLine {
  if (qty > line.qty) throw new RejectionError("orders.lineChanged", { name: line.nameSnapshot });
  if (qty === line.qty) return line;

  const tab = transaction.getOrReject(tabCollection, line.tabId);
  updateTab(transaction, tab.id, { lineCount: tab.lineCount + 1 });
  const { stockUsage } = line;
  const extractedMilli = scaleAmount(stockUsage?.qtyMilli ?? 0, qty, line.qty);
  updateLine(transaction, line.id, {
    qty: line.qty - qty,
    stockUsage: stockUsage && { ...stockUsage, qtyMilli: stockUsage.qtyMilli - extractedMilli },
  });
  return transaction.create(orderLineCollection, {
    ...line,
    id: newLineId,
    qty,
    stockUsage: stockUsage && { ...stockUsage, qtyMilli: extractedMilli },
  });
}
