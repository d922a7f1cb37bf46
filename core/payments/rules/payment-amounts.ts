import type { Payment } from "../models/payment.model";

/** The part of `payment` that counts towards its tab. */
export function getAppliedAmount(payment: Payment): number {
  return payment.status === "paid" ? payment.amount - payment.excess : 0;
}

export function getRefundableAmount(payment: Payment): number {
  return getAppliedAmount(payment) - payment.saleRefunded;
}

export function getUnrefundedExcess(payment: Payment): number {
  return payment.excess - payment.excessRefunded;
}

/** True if no part of `payment` was applied to a tab or refunded. */
export function isPaymentHeld(payment: Payment): boolean {
  return payment.needsReview && getUnrefundedExcess(payment) === payment.amount;
}
