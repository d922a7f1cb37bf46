import type { Transaction } from "@/core/common/transaction";
import { closeTab, resolveLatestTab, updateTab } from "@/core/orders/rules/update-tab";
import { paymentCollection, type Payment } from "../models/payment.model";

/** Stores `payment` as paid without applying it to a tab. A manager reviews it. */
export function holdPayment(transaction: Transaction, payment: Payment, paidAt: number): Payment {
  return transaction.set(paymentCollection, {
    ...payment,
    status: "paid",
    paidAt,
    excess: payment.amount,
    needsReview: true,
  });
}

/**
 * Stores `payment` as paid and applies it to its tab, which closes at balance 0.
 * It never rejects: the part that the tab does not owe is kept as `excess`.
 */
export function settlePayment(transaction: Transaction, payment: Payment, paidAt: number): Payment {
  const tab = resolveLatestTab(transaction, payment.tabId);
  if (!tab) return holdPayment(transaction, payment, paidAt);
  const tabPayment = { ...payment, tabId: tab.id, tabLabel: tab.label };
  if (tab.state !== "open" || tab.balance <= 0) return holdPayment(transaction, tabPayment, paidAt);

  const appliedAmount = Math.min(payment.amount, tab.balance);
  const { balance } = updateTab(transaction, tab.id, { paid: tab.paid + appliedAmount, lastPaidAt: paidAt });
  if (balance === 0) closeTab(transaction, tab.id, paidAt);
  const excess = payment.amount - appliedAmount;
  return transaction.set(paymentCollection, {
    ...tabPayment,
    status: "paid",
    paidAt,
    excess,
    needsReview: excess > 0,
  });
}
