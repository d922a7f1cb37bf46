import type { CommandContext } from "@/core/common/command";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { changeStock } from "@/core/menu/rules/stock";
import { orderLineCollection, type OrderLine } from "../models/order-line.model";
import { tabCollection } from "../models/tab.model";
import { getLineAmount } from "./tab-totals";
import { getLineTabFields } from "./update-line";
import { updateTab } from "./update-tab";

export type PricedLine = Pick<
  OrderLine,
  | "id"
  | "itemId"
  | "nameSnapshot"
  | "unitPrice"
  | "modifiers"
  | "note"
  | "qty"
  | "course"
  | "station"
  | "reviewFlag"
>;

export interface SendTarget {
  tabId: string;
  ticketNumber: string;
}

function deductStock(transaction: Transaction, line: PricedLine): OrderLine["stockUsage"] {
  const item = line.itemId ? transaction.get(menuItemCollection, line.itemId) : null;
  if (!item?.stockItemId) return null;
  const appliedDelta = changeStock(transaction, item.stockItemId, -line.qty * item.stockMilliPerUnit);
  return { stockItemId: item.stockItemId, qtyMilli: Math.abs(appliedDelta) };
}

/** Creates an order line, deducts its stock and adds its amount to the tab. Courses above 1 are held. */
export function addLine(
  transaction: Transaction,
  target: SendTarget,
  line: PricedLine,
  context: CommandContext,
): OrderLine {
  const tab = transaction.getOrReject(tabCollection, target.tabId);
  if (tab.lineCount >= LIMITS.linesPerTab) {
    throw new RejectionError("orders.tooManyLines", { limit: LIMITS.linesPerTab });
  }
  updateTab(transaction, tab.id, {
    lineCount: tab.lineCount + 1,
    subtotal: tab.subtotal + getLineAmount(line),
  });
  const held = line.course > 1;
  const orderLine = orderLineCollection.schema.parse({
    ...line,
    ...getLineTabFields(tab),
    held,
    firedAt: held ? null : context.issuedAt,
    createdAt: context.issuedAt,
    sendId: context.commandId,
    sortIndex: tab.lineCount,
    ticketNumber: target.ticketNumber,
    stockUsage: deductStock(transaction, line),
  });
  return transaction.create(orderLineCollection, orderLine);
}
