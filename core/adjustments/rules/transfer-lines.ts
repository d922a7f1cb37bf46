import { sumBy } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getBilledAmount } from "@/core/orders/rules/tab-totals";
import { getLineTabFields, updateLine } from "@/core/orders/rules/update-line";
import { updateTab } from "@/core/orders/rules/update-tab";

interface LineTransfer {
  sourceTabId: string;
  targetTabId: string;
  lines: readonly OrderLine[];
}

/** Moves `lines` and their amounts between two open tabs. Each line keeps its ticket, status and fire time. */
export function transferLines(
  transaction: Transaction,
  { sourceTabId, targetTabId, lines }: LineTransfer,
): void {
  const source = transaction.getOrReject(tabCollection, sourceTabId);
  const target = transaction.getOrReject(tabCollection, targetTabId);
  if (source.type === "delivery" || target.type === "delivery")
    throw new RejectionError("orders.deliveryTransfer");
  if (source.taxPct !== target.taxPct) {
    throw new RejectionError("orders.taxRatesDiffer", { sourcePct: source.taxPct, targetPct: target.taxPct });
  }
  if (target.lineCount + lines.length > LIMITS.linesPerTab) {
    throw new RejectionError("orders.tooManyLines", { limit: LIMITS.linesPerTab });
  }

  const amount = sumBy(lines, getBilledAmount);
  for (const line of lines) updateLine(transaction, line.id, getLineTabFields(target));
  updateTab(transaction, source.id, {
    lineCount: source.lineCount - lines.length,
    subtotal: source.subtotal - amount,
  });
  updateTab(transaction, target.id, {
    lineCount: target.lineCount + lines.length,
    subtotal: target.subtotal + amount,
  });
}
