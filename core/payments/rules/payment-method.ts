import type { Actor } from "@/core/common/command";
import type { Payment, StaffMethod } from "../models/payment.model";

/** False for money that a UPI provider or a delivery platform reported, because no person chose its method. */
export function canCorrectMethod(payment: Payment): boolean {
  return payment.status === "paid" && payment.method !== "platform" && payment.requestedAmount === null;
}

export function getConfirmer(method: StaffMethod, { id, name }: Actor): Payment["confirmedBy"] {
  return method === "upi" ? { id, name } : null;
}
