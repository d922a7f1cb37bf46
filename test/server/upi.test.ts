import { range } from "es-toolkit";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "@/core/common/time";
import { dayTotalsCollection } from "@/core/ledger/models/sales-totals.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { upiRequestCollection } from "@/core/payments/models/upi-request.model";
import {
  checkUpiRequestProcedure,
  createUpiRequestProcedure,
} from "@/core/payments/procedures/upi.procedures";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { dispatchProcedure } from "@/functions/procedures/dispatch-procedure";
import { recheckUpiRequests } from "@/functions/upi/recheck-upi-requests";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { applyUpiAction, setUpiRateLimit } from "../support/fake-upi";
import { buildCashPayment, buildLine, buildTableOrder } from "../support/sample-data";

const TOTAL = 21_000;
const REQUEST_INPUT = { paymentId: "upi", tabId: "tab", amount: TOTAL, splitIndex: null };

let restaurant: EmulatorRestaurant;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
});

/** Returns the UPI link in the request's QR code. */
async function createRequest(fields: Partial<typeof REQUEST_INPUT> = {}) {
  const { qr } = await restaurant.runProcedure("waiter", createUpiRequestProcedure, {
    ...REQUEST_INPUT,
    ...fields,
  });
  return qr.value;
}

function checkRequest() {
  return restaurant.runProcedure("waiter", checkUpiRequestProcedure, { paymentId: "upi" });
}

function runSchedulerAfter(delayMs: number) {
  const time = restaurant.services.clock.getTime() + delayMs;
  return recheckUpiRequests({ ...restaurant.services, clock: { getTime: () => time } });
}

function payCash() {
  return restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", TOTAL));
}

async function enableRateLimit() {
  await setUpiRateLimit("on");
  onTestFinished(() => setUpiRateLimit("off"));
}

const getPayment = () => restaurant.getDocument(paymentCollection, "upi");
const getTab = () => restaurant.getDocument(tabCollection, "tab");

test("an unpaid request stays pending and leaves the balance", async () => {
  await createRequest();
  expect(await checkRequest()).toBe("pending");
  expect(await getTab()).toMatchObject({ state: "open", balance: TOTAL });
});

test("concurrent polls and the scheduler record a payment once", async () => {
  await applyUpiAction(await createRequest(), "pay");

  await Promise.all([...range(4).map(checkRequest), runSchedulerAfter(0)]);

  expect(await getTab()).toMatchObject({ state: "closed", paid: TOTAL });
  expect(await restaurant.listDocuments(dayTotalsCollection)).toMatchObject([
    { totals: { byMethod: { upi: TOTAL } } },
  ]);
});

test("a second request for the same amount shows the pending QR code", async () => {
  const firstLink = await createRequest();
  expect(await createRequest({ paymentId: "second" })).toBe(firstLink);
});

test("a request after a failure gets a new reference", async () => {
  const firstLink = await createRequest();
  await applyUpiAction(firstLink, "fail");
  expect(await checkRequest()).toBe("failed");
  expect(await createRequest({ paymentId: "second" })).not.toBe(firstLink);
});

test("the scheduler records a payment that no device polls for", async () => {
  await applyUpiAction(await createRequest(), "pay");
  await runSchedulerAfter(MINUTE_MS);
  expect(await getPayment()).toMatchObject({ status: "paid", confirmedBy: null });
});

test("an expired request that is paid two days later is recorded", async () => {
  const link = await createRequest();
  await applyUpiAction(link, "expire");
  expect(await checkRequest()).toBe("expired");

  await applyUpiAction(link, "pay");
  await runSchedulerAfter(2 * DAY_MS);

  expect(await getTab()).toMatchObject({ state: "closed" });
});

test("an unpaid request is dropped three days after its expiry", async () => {
  await createRequest();
  await runSchedulerAfter(3 * DAY_MS + 17 * MINUTE_MS);
  expect(await getPayment()).toMatchObject({ status: "failed" });
  expect(await restaurant.listDocuments(upiRequestCollection)).toEqual([]);
});

test("a request is cancelled once the tab is paid in cash", async () => {
  await createRequest();
  await payCash();
  expect(await checkRequest()).toBe("failed");
});

test("a UPI payment that arrives after cash and after the cancellation is flagged as excess", async () => {
  const link = await createRequest();
  await payCash();
  await checkRequest();

  await applyUpiAction(link, "pay");
  await runSchedulerAfter(MINUTE_MS);

  expect(await getPayment()).toMatchObject({ status: "paid", excess: TOTAL, needsReview: true });
});

test("an underpayment is recorded as received and leaves the rest due", async () => {
  await applyUpiAction(await createRequest(), "underpay");
  await checkRequest();
  expect(await getPayment()).toMatchObject({ amount: TOTAL / 2, requestedAmount: TOTAL });
  expect(await getTab()).toMatchObject({ state: "open", balance: TOTAL / 2 });
});

test("an overpayment is flagged as excess", async () => {
  await applyUpiAction(await createRequest(), "overpay");
  await checkRequest();
  expect(await getPayment()).toMatchObject({ amount: TOTAL + 1000, excess: 1000, needsReview: true });
});

test("a 429 on a status check leaves the payment pending", async () => {
  await createRequest();
  await enableRateLimit();
  await expect(checkRequest()).rejects.toThrow("payments.upiStatusUnknown");
  expect(await getPayment()).toMatchObject({ status: "pending" });
});

test("a 429 on creation marks the payment failed", async () => {
  await enableRateLimit();
  await expect(createRequest()).rejects.toThrow("payments.upiProviderFailed");
  expect(await getPayment()).toMatchObject({ status: "failed" });
});

test("a request above the balance is rejected", async () => {
  await expect(createRequest({ amount: TOTAL + 1 })).rejects.toThrow("payments.amountChanged");
});

test("a request in another currency is rejected", async () => {
  await restaurant.writeDocuments((transaction) =>
    transaction.update(restaurantCollection, restaurant.id, { currency: "USD" }),
  );
  await expect(createRequest()).rejects.toThrow("payments.upiNeedsRupees");
});

test("a server with no provider rejects a request and stores nothing", async () => {
  const outcome = await dispatchProcedure(
    { ...restaurant.services, upiProvider: undefined },
    { userId: restaurant.userIds.waiter, ipAddress: "127.0.0.1" },
    { name: createUpiRequestProcedure.name, restaurantId: restaurant.id, input: REQUEST_INPUT },
  );
  expect(outcome).toMatchObject({ rejection: { code: "payments.upiProviderMissing" } });
  expect(await restaurant.listDocuments(paymentCollection)).toEqual([]);
});
