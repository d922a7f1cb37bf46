import { createQuery, type Query } from "@/core/common/query";
import { paymentCollection, type Payment } from "../models/payment.model";

export function getTabPaymentsQuery(tabId: string): Query<Payment> {
  return createQuery(paymentCollection, { where: [["tabId", "==", tabId]] });
}

export const paymentsNeedingReviewQuery = createQuery(paymentCollection, {
  where: [["needsReview", "==", true]],
  storageKey: "paymentsNeedingReview",
});
