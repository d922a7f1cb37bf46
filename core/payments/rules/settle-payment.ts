import type { Transaction } from "@/core/common/transaction";
import type { SplitPart } from "@/core/orders/models/tab-split.model";
import type { Tab } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { closeTab, resolveLatestTab, updateTab } from "@/core/orders/rules/update-tab";
import { paymentCollection, type Payment } from "../models/payment.model";
import { calculateSplitParts } from "./split-parts";

/** `splitIndex` refers to the split of the original tab, so it is dropped when the payment moves to another. */
function attachToTab(payment: Payment, tab: Tab | null): Payment {
  if (!tab) return payment;
  const splitIndex = tab.id === payment.tabId ? payment.splitIndex : null;
  return { ...payment, tabId: tab.id, tabLabel: tab.label, splitIndex };
}

function storePaidPayment(
  transaction: Transaction,
  payment: Payment,
  excess: number,
  paidAt: number,
): Payment {
  return transaction.set(paymentCollection, {
    ...payment,
    status: "paid",
    paidAt: payment.paidAt ?? paidAt,
    excess,
    needsReview: excess > 0,
  });
}

function markPartPaid(tab: Tab, parts: SplitPart[], paidPart: SplitPart, amount: number): Tab["split"] {
  return {
    lineCount: tab.lineCount,
    parts: parts.map((part) => (part === paidPart ? { ...part, amount, isPaid: true } : part)),
  };
}

/** Stores `payment` as paid without applying it to a tab. A manager reviews it. */
export function holdPayment(
  transaction: Transaction,
  payment: Payment,
  reviewCause: Payment["reviewCause"],
  paidAt: number,
): Payment {
  const tab = resolveLatestTab(transaction, payment.tabId);
  return storePaidPayment(transaction, { ...attachToTab(payment, tab), reviewCause }, payment.amount, paidAt);
}

/**
 * Stores `payment` as paid and applies it to its tab, which closes at balance 0. It never rejects:
 * what the tab does not owe, and a second payment for one part of a split, is kept as `excess`.
 */
export function settlePayment(transaction: Transaction, payment: Payment, paidAt: number): Payment {
  const tab = resolveLatestTab(transaction, payment.tabId);
  if (!tab) return holdPayment(transaction, payment, "tabMissing", paidAt);
  if (tab.state !== "open" || tab.balance <= 0)
    return holdPayment(transaction, payment, tab.paid > 0 ? "alreadyPaid" : "nothingOwed", paidAt);

  const tabPayment = attachToTab(payment, tab);
  const parts = calculateSplitParts(tab, transaction.query(getTabLinesQuery(tab.id)));
  const part = parts.find(({ index }) => index === tabPayment.splitIndex);
  if (part?.isPaid) return holdPayment(transaction, payment, "alreadyPaid", paidAt);

  const appliedAmount = Math.min(payment.amount, tab.balance);
  const { balance } = updateTab(transaction, tab.id, {
    paid: tab.paid + appliedAmount,
    lastPaidAt: paidAt,
    split: part ? markPartPaid(tab, parts, part, appliedAmount) : tab.split,
  });
  if (balance === 0) closeTab(transaction, tab.id, paidAt);
  const excess = payment.amount - appliedAmount;
  return storePaidPayment(transaction, { ...tabPayment, reviewCause: "overpaid" }, excess, paidAt);
}
