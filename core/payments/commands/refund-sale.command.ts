import { sumBy } from "es-toolkit";
import { defineCommand } from "@/core/common/command";
import { amountSchema, idSchema } from "@/core/common/fields";
import { scaleAmount } from "@/core/common/money";
import { RejectionError } from "@/core/common/rejection";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { paymentCollection } from "../models/payment.model";
import { refundCollection, refundDetailsSchema, type Refund } from "../models/refund.model";
import { getTabRefundsQuery } from "../queries/payment.queries";
import { getRefundableAmount } from "../rules/payment-amounts";
import { recordRefund } from "../rules/record-refund";

/** Works from the cumulative amount, so that refunds of the whole total return exactly the tab's tax. */
function calculateRefundTax(tab: Tab, earlierRefunds: Refund[], amount: number): number {
  const earlierAmount = sumBy(earlierRefunds, (refund) => (refund.kind === "sale" ? refund.amount : 0));
  return (
    scaleAmount(tab.tax, earlierAmount + amount, tab.total) - scaleAmount(tab.tax, earlierAmount, tab.total)
  );
}

/** Returns part or all of one payment of an invoiced tab. A repeated `refundId` is a no-op. */
export const refundSaleCommand = defineCommand({
  type: "payments.refundSale",
  schema: refundDetailsSchema.extend({
    refundId: idSchema,
    paymentId: idSchema,
    amount: amountSchema.min(1),
  }),
  permission: "payments.adjust",
  canQueueOffline: false,
  execute(transaction, { refundId, paymentId, amount, method, reason }, context): void {
    // The payment is read first, so its precondition also covers the read of the refund.
    const payment = transaction.getOrReject(paymentCollection, paymentId);
    if (transaction.get(refundCollection, refundId)) return;
    if (amount > getRefundableAmount(payment)) throw new RejectionError("payments.refundTooLarge");
    // The empty update serializes refunds of different payments, which share the tab's tax.
    const tab = transaction.update(tabCollection, payment.tabId, {});
    if (!tab.invoiceNumber) throw new RejectionError("payments.notInvoiced");

    const tax = calculateRefundTax(tab, transaction.query(getTabRefundsQuery(tab.id)), amount);
    transaction.update(paymentCollection, paymentId, { saleRefunded: payment.saleRefunded + amount });
    recordRefund(transaction, payment, { id: refundId, kind: "sale", method, amount, tax, reason }, context);
  },
});
