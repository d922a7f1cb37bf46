import type { CommandContext } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { changeStock } from "@/core/menu/rules/stock";
import type { OrderLine } from "../models/order-line.model";
import { tabCollection } from "../models/tab.model";
import { getBilledAmount } from "./tab-totals";
import { updateLine } from "./update-line";
import { updateTab } from "./update-tab";

/** Voids `line`, restores its stock, subtracts it from its tab and notifies the kitchen. Idempotent. */
export function voidLine(
  transaction: Transaction,
  line: OrderLine,
  reason: string,
  context: CommandContext,
): void {
  if (line.voided) return;
  const tab = transaction.getOrReject(tabCollection, line.tabId);
  updateTab(transaction, tab.id, { subtotal: tab.subtotal - getBilledAmount(line) });
  if (line.stockUsage) changeStock(transaction, line.stockUsage.stockItemId, line.stockUsage.qtyMilli);
  updateLine(transaction, line.id, {
    voided: true,
    comped: false,
    isVoidUnacknowledged: line.status !== "served",
    reason,
    actorId: context.actor.id,
  });
}
