import { uniq } from "es-toolkit";
import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { createDocumentQuery } from "@/core/common/query";
import type { Transaction } from "@/core/common/transaction";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { getEditableTabOrReject } from "@/core/orders/rules/tab-access";
import { releaseTable, updateTab } from "@/core/orders/rules/update-tab";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { refundCollection } from "@/core/payments/models/refund.model";
import { getTabPaymentsQuery, getTabRefundsQuery } from "@/core/payments/queries/payment.queries";
import { transferLines } from "../rules/transfer-lines";

function getDiscountPercent({ discountRule }: Tab): number | null {
  return discountRule?.kind === "percent" ? discountRule.value : null;
}

/** A percentage survives only if both tabs have it. Otherwise a merge would extend it to undiscounted lines. */
function mergeDiscountRules(source: Tab, target: Tab): Tab["discountRule"] {
  const percent = getDiscountPercent(target);
  if (percent !== null && percent === getDiscountPercent(source)) return target.discountRule;
  const value = source.discount + target.discount;
  if (value === 0) return null;
  const reasons = uniq([target, source].flatMap(({ discountRule }) => discountRule?.reason ?? []));
  return { kind: "amount", value, reason: reasons.join("; ").slice(0, LIMITS.noteLength) };
}

/** A merge drops both splits, so the target's own payments lose their `splitIndex` too. */
function transferPayments(transaction: Transaction, source: Tab, target: Tab): void {
  const payments = [source, target].flatMap(({ id }) => transaction.query(getTabPaymentsQuery(id)));
  for (const { id } of payments) {
    transaction.update(paymentCollection, id, { tabId: target.id, tabLabel: target.label, splitIndex: null });
  }
  for (const { id } of transaction.query(getTabRefundsQuery(source.id))) {
    transaction.update(refundCollection, id, { tabId: target.id });
  }
}

/** Moves everything on the source tab to the target. The source becomes a pointer and its table is freed. */
export const mergeTabsCommand = defineCommand({
  type: "orders.mergeTabs",
  schema: z.strictObject({ sourceTabId: idSchema, targetTabId: idSchema }),
  permission: "orders.take",
  canQueueOffline: false,
  getPrefetchQueries: ({ sourceTabId, targetTabId }) => [
    createDocumentQuery(tabCollection, sourceTabId),
    createDocumentQuery(tabCollection, targetTabId),
    getTabLinesQuery(sourceTabId),
    getTabPaymentsQuery(sourceTabId),
    getTabPaymentsQuery(targetTabId),
    getTabRefundsQuery(sourceTabId),
  ],
  execute(transaction, { sourceTabId, targetTabId }, context): void {
    const source = getEditableTabOrReject(transaction, sourceTabId, context.actor);
    const target = getEditableTabOrReject(transaction, targetTabId, context.actor);
    if (source.id === target.id) return;

    const lines = transaction.query(getTabLinesQuery(source.id));
    transferLines(transaction, { sourceTabId: source.id, targetTabId: target.id, lines });
    transferPayments(transaction, source, target);
    updateTab(transaction, target.id, {
      covers: Math.min(LIMITS.covers, source.covers + target.covers),
      discountRule: mergeDiscountRules(source, target),
      paid: source.paid + target.paid,
      lastPaidAt: Math.max(source.lastPaidAt ?? 0, target.lastPaidAt ?? 0) || null,
      needsReview: source.needsReview || target.needsReview,
      hasQrOrder: source.hasQrOrder || target.hasQrOrder,
      split: null,
    });
    updateTab(transaction, source.id, {
      state: "merged",
      mergedIntoId: target.id,
      discountRule: null,
      paid: 0,
      split: null,
      needsReview: false,
    });
    releaseTable(transaction, source);
    context.recordAudit({ subject: `${source.label} → ${target.label}`, reason: null, amount: source.total });
  },
});
