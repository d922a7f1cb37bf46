import { range, sumBy } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { refundSaleCommand } from "@/core/payments/commands/refund-sale.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { invoiceCollection } from "@/core/payments/models/bill.model";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { refundCollection } from "@/core/payments/models/refund.model";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildCashPayment, buildLine, buildTakeawayOrder, createTestId } from "../support/sample-data";

const TOTAL = 21_000;

let restaurant: EmulatorRestaurant;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
});

function openTab(tabId: string) {
  return restaurant.runCommand("waiter", sendOrderCommand, buildTakeawayOrder(tabId, [buildLine("tikka")]));
}

/** Returns the payment's id. */
async function payCash(tabId: string, amount = TOTAL) {
  const payment = buildCashPayment(tabId, amount);
  await restaurant.runCommand("waiter", takePaymentCommand, payment);
  return payment.paymentId;
}

function tryRefund(paymentId: string, amount: number) {
  return restaurant.tryCommand("manager", refundSaleCommand, {
    refundId: createTestId(),
    paymentId,
    amount,
    method: "cash",
    reason: "Cold",
  });
}

test("twelve tabs that close at the same moment get the serial numbers 1 to 12", async () => {
  const tabIds = range(12).map((index) => `tab-${index}`);
  for (const tabId of tabIds) await openTab(tabId);

  await Promise.all(tabIds.map((tabId) => payCash(tabId)));

  const invoices = await restaurant.listDocuments(invoiceCollection);
  const serialNumbers = invoices.map(({ invoiceNumber }) => Number(invoiceNumber?.split("/")[1]));
  expect(serialNumbers.sort((a, b) => a - b)).toEqual(range(1, 13));
});

test("two devices that take the full amount at once are both recorded, one as excess", async () => {
  await openTab("tab");

  await Promise.all([payCash("tab"), payCash("tab")]);

  const payments = await restaurant.listDocuments(paymentCollection);
  expect(payments.map(({ excess }) => excess).sort()).toEqual([0, TOTAL]);
});

test("of two simultaneous full refunds, one is rejected", async () => {
  await openTab("tab");
  const paymentId = await payCash("tab");

  const outcomes = await Promise.all([tryRefund(paymentId, TOTAL), tryRefund(paymentId, TOTAL)]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(["applied", "rejected"]);
});

test("simultaneous refunds of three payments return exactly the tab's tax", async () => {
  await openTab("tab");
  const paymentIds = await Promise.all(range(3).map(() => payCash("tab", TOTAL / 3)));

  await Promise.all(paymentIds.map((paymentId) => tryRefund(paymentId, TOTAL / 3)));

  expect(sumBy(await restaurant.listDocuments(refundCollection), ({ tax }) => tax)).toBe(1000);
});
