import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { getOpenTabOrReject } from "@/core/orders/rules/update-tab";
import { paymentCollection } from "../models/payment.model";
import { getAppliedAmount, isPaymentHeld } from "../rules/payment-amounts";
import { settlePayment } from "../rules/settle-payment";
import { listPaidParts } from "../rules/split-parts";

/** Applies a held payment to an open tab. What that tab does not owe stays in review. */
export const applyExcessCommand = defineCommand({
  type: "payments.applyExcess",
  schema: z.strictObject({ paymentId: idSchema, tabId: idSchema }),
  permission: "payments.adjust",
  canQueueOffline: false,
  execute(transaction, { paymentId, tabId }, context): void {
    const payment = transaction.getOrReject(paymentCollection, paymentId);
    if (!isPaymentHeld(payment)) throw new RejectionError("payments.alreadyReviewed");
    const tab = getOpenTabOrReject(transaction, tabId);
    if (tab.balance <= 0) throw new RejectionError("payments.nothingDue");

    const keepsPart =
      tab.id === payment.tabId && listPaidParts(tab).every(({ index }) => index !== payment.splitIndex);
    const tabPayment = { ...payment, tabId: tab.id, splitIndex: keepsPart ? payment.splitIndex : null };
    const appliedPayment = settlePayment(transaction, tabPayment, context.issuedAt);
    context.recordAudit({ subject: tab.label, reason: null, amount: getAppliedAmount(appliedPayment) });
  },
});
