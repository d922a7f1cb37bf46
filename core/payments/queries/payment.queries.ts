import { SINGLETON_ID } from "@/core/common/collection";
import { createDocumentQuery, createQuery, type Query } from "@/core/common/query";
import { billSettingsCollection } from "../models/bill-settings.model";
import { paymentCollection, type Payment } from "../models/payment.model";
import { refundCollection, type Refund } from "../models/refund.model";

export function getTabPaymentsQuery(tabId: string): Query<Payment> {
  return createQuery(paymentCollection, { where: [["tabId", "==", tabId]] });
}

export function getTabRefundsQuery(tabId: string): Query<Refund> {
  return createQuery(refundCollection, { where: [["tabId", "==", tabId]] });
}

export const paymentsNeedingReviewQuery = createQuery(paymentCollection, {
  where: [["needsReview", "==", true]],
  storageKey: "paymentsNeedingReview",
});

export const billSettingsQuery = createDocumentQuery(billSettingsCollection, SINGLETON_ID, "billSettings");
