import { clamp } from "es-toolkit";
import type { CommandContext } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { getOpenTabOrReject, resolveTab } from "@/core/orders/rules/update-tab";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { paymentCollection, type Payment } from "../models/payment.model";
import { UPI_CURRENCY, upiRequestCollection, type UpiRequest } from "../models/upi-request.model";
import type { UpiRequestInput } from "../procedures/upi.procedures";
import { getTabPaymentsQuery } from "../queries/payment.queries";
import { settlePayment } from "./settle-payment";
import { getAmountDue } from "./split-parts";

/** Longer than the minimum of 15 minutes that some providers require. */
export const UPI_REQUEST_LIFETIME_MS = 16 * MINUTE_MS;
/** A failed or expired request can still become paid for this long after its expiry. */
const LATE_PAYMENT_WINDOW_MS = 3 * DAY_MS;
const MIN_REUSE_LIFETIME_MS = 3 * MINUTE_MS;
/** Shorter than the scheduler's period, so an unexpired request is checked on every run. */
const MIN_CHECK_INTERVAL_MS = 30 * SECOND_MS;

function findReusableRequest(
  transaction: Transaction,
  { tabId, amount, splitIndex }: UpiRequestInput,
  now: number,
): UpiRequest | undefined {
  return transaction
    .query(getTabPaymentsQuery(tabId))
    .filter((payment) => payment.status === "pending")
    .filter((payment) => payment.amount === amount && payment.splitIndex === splitIndex)
    .flatMap(({ id }) => transaction.get(upiRequestCollection, id) ?? [])
    .find(({ qr, expiresAt }) => qr !== null && expiresAt - now >= MIN_REUSE_LIFETIME_MS);
}

/** Stores a pending payment and its request, or returns a pending request for the same amount and part. */
export function openUpiRequest(
  transaction: Transaction,
  input: UpiRequestInput,
  reference: string,
  { restaurantId, actor, now }: CommandContext,
): UpiRequest {
  const { paymentId: id, amount, splitIndex } = input;
  const { currency } = transaction.getOrReject(restaurantCollection, restaurantId);
  if (currency !== UPI_CURRENCY) throw new RejectionError("payments.upiNeedsRupees");
  const tab = getOpenTabOrReject(transaction, input.tabId);
  if (amount > getAmountDue(tab, transaction.query(getTabLinesQuery(tab.id)), splitIndex)) {
    throw new RejectionError("payments.amountChanged");
  }
  const reusableRequest = findReusableRequest(transaction, { ...input, tabId: tab.id }, now);
  if (reusableRequest) return reusableRequest;

  const payment = paymentCollection.schema.parse({
    id,
    tabId: tab.id,
    tabLabel: tab.label,
    method: "upi",
    status: "pending",
    amount,
    requestedAmount: amount,
    splitIndex,
    takenBy: actor.id,
    takenByName: actor.name,
    createdAt: now,
  });
  transaction.create(paymentCollection, payment);
  const expiresAt = now + UPI_REQUEST_LIFETIME_MS;
  return transaction.create(upiRequestCollection, { id, reference, qr: null, expiresAt, nextCheckAt: now });
}

/** False once the tab or the part owes less than the pending `payment` asks for. */
export function isPaymentOwed(transaction: Transaction, payment: Payment): boolean {
  const tab = resolveTab(transaction, payment.tabId);
  if (tab?.state !== "open") return false;
  const lines = payment.splitIndex === null ? [] : transaction.query(getTabLinesQuery(tab.id));
  return payment.amount <= getAmountDue(tab, lines, payment.splitIndex);
}

/** Records the amount that arrived, which may differ from the amount requested. Idempotent. */
export function recordUpiPayment(
  transaction: Transaction,
  paymentId: string,
  { amount, providerRef }: Pick<Payment, "amount" | "providerRef">,
  context: CommandContext,
): void {
  const payment = transaction.getOrReject(paymentCollection, paymentId);
  if (payment.status === "paid") return;
  settlePayment(transaction, { ...payment, amount, providerRef }, context.now);
  transaction.delete(upiRequestCollection, paymentId);
  if (amount !== payment.amount) context.recordAudit({ subject: payment.tabLabel, reason: null, amount });
}

/** Marks a pending payment as failed. Its request is kept for as long as it can still become paid. */
export function recordUpiFailure(transaction: Transaction, request: UpiRequest, now: number): void {
  if (transaction.get(paymentCollection, request.id)?.status === "pending") {
    transaction.update(paymentCollection, request.id, { status: "failed" });
  }
  if (now > request.expiresAt + LATE_PAYMENT_WINDOW_MS) transaction.delete(upiRequestCollection, request.id);
}

/** After the expiry, the interval doubles with each check, up to an hour. */
export function scheduleNextCheck(transaction: Transaction, paymentId: string, now: number): void {
  const request = transaction.get(upiRequestCollection, paymentId);
  if (!request) return;
  const intervalMs = clamp(now - request.expiresAt, MIN_CHECK_INTERVAL_MS, HOUR_MS);
  transaction.update(upiRequestCollection, paymentId, { nextCheckAt: now + intervalMs });
}
