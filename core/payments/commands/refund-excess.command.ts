import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { paymentCollection } from "../models/payment.model";
import { refundDetailsSchema } from "../models/refund.model";
import { getUnrefundedExcess } from "../rules/payment-amounts";
import { recordRefund } from "../rules/record-refund";

/** Returns the whole excess of a payment. It was never revenue, so there is no credit note. */
export const refundExcessCommand = defineCommand({
  type: "payments.refundExcess",
  schema: refundDetailsSchema.extend({ paymentId: idSchema }),
  permission: "payments.adjust",
  canQueueOffline: false,
  execute(transaction, { paymentId, method, reason }, context): void {
    const payment = transaction.getOrReject(paymentCollection, paymentId);
    if (!payment.needsReview) throw new RejectionError("payments.alreadyReviewed");
    const amount = getUnrefundedExcess(payment);
    transaction.update(paymentCollection, paymentId, { excessRefunded: payment.excess, needsReview: false });
    recordRefund(
      transaction,
      payment,
      { id: context.commandId, kind: "excess", method, amount, tax: 0, reason },
      context,
    );
  },
});
