import { randomUUID } from "node:crypto";
import type { Actor } from "@/core/common/command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { upiRequestCollection, type UpiStatus } from "@/core/payments/models/upi-request.model";
import { isPaymentOwed, recordUpiFailure, recordUpiPayment } from "@/core/payments/rules/upi-requests";
import { executeServerCommand } from "../commands/execute-server-command";
import type { FunctionServices } from "../services";
import { runTransaction } from "../store/run-transaction";
import type { UpiProvider } from "./upi-provider";

const PROVIDER_ACTOR: Actor = { id: "upi-provider", name: "UPI", role: "waiter", active: true };

/**
 * Brings a payment up to date with the provider, and cancels its request if the amount is no longer owed.
 * Concurrent calls record the payment once. Throws `UpiProviderError` and then changes nothing.
 */
export async function checkUpiRequest(
  services: FunctionServices,
  provider: UpiProvider,
  restaurantId: string,
  paymentId: string,
): Promise<UpiStatus> {
  const { request, payment, isOwed } = await runTransaction(services, restaurantId, (transaction) => {
    // Recording a payment deletes its request, so the request must be read first.
    const request = transaction.get(upiRequestCollection, paymentId);
    const payment = transaction.getOrReject(paymentCollection, paymentId);
    return { request, payment, isOwed: payment.status === "pending" && isPaymentOwed(transaction, payment) };
  });
  if (payment.status === "paid") return "paid";
  if (!request) return "expired";

  const report = await provider.getStatus(request.reference);
  if (report.status === "paid") {
    const received = { amount: report.paidAmount, providerRef: report.transactionId };
    await executeServerCommand(
      services,
      { commandId: randomUUID(), restaurantId, type: "payments.receiveUpi", actor: PROVIDER_ACTOR },
      (transaction, context) => recordUpiPayment(transaction, paymentId, received, context),
    );
    return "paid";
  }

  const now = services.clock.getTime();
  const hasExpired = report.status === "expired" || now >= request.expiresAt;
  if (report.status === "pending" && !hasExpired) {
    if (isOwed) return "pending";
    await provider.cancelRequest(request.reference);
  }
  await runTransaction(services, restaurantId, (transaction) => recordUpiFailure(transaction, request, now));
  return hasExpired ? "expired" : "failed";
}
