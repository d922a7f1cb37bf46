import { orderBy } from "es-toolkit";
import type { Transaction } from "@/core/common/transaction";
import type { Tab } from "@/core/orders/models/tab.model";
import { updateTab } from "@/core/orders/rules/update-tab";
import { paymentCollection } from "../models/payment.model";
import { getTabPaymentsQuery } from "../queries/payment.queries";
import { getAppliedAmount } from "./payment-amounts";

/** Brings a negative balance to 0 by turning it into excess on the tab's payments, newest first. */
export function releaseOverpayment(transaction: Transaction, tab: Tab): void {
  let remainingAmount = -tab.balance;
  for (const payment of orderBy(transaction.query(getTabPaymentsQuery(tab.id)), ["createdAt"], ["desc"])) {
    const releasedAmount = Math.min(remainingAmount, getAppliedAmount(payment));
    if (releasedAmount === 0) continue;
    remainingAmount -= releasedAmount;
    transaction.update(paymentCollection, payment.id, {
      excess: payment.excess + releasedAmount,
      needsReview: true,
    });
  }
  updateTab(transaction, tab.id, { paid: tab.total });
}
