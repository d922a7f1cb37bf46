import { range, sumBy } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { SINGLETON_ID } from "@/core/common/collection";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import { currentShiftCollection, shiftCollection } from "@/core/ledger/models/shift.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../support/sample-data";

const DAL_TOTAL = 26_250;

let restaurant: EmulatorRestaurant;
let shiftId: string;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
  ({ shiftId } = await restaurant.getDocument(currentShiftCollection, SINGLETON_ID));
});

function tryForceClose() {
  return restaurant.tryCommand("owner", closeShiftCommand, {
    shiftId,
    cashCounted: 0,
    forceClose: { reason: "End of day", tabIds: ["tab"] },
  });
}

function takeCash(amount: number) {
  return restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", amount));
}

test("each payment that races the close falls in exactly one shift", async () => {
  await Promise.all([takeCash(100), takeCash(200), tryForceClose(), takeCash(400), takeCash(800)]);

  const payments = await restaurant.listDocuments(paymentCollection);
  const cashInClosedShift = sumBy(payments, (payment) => (payment.shiftId === shiftId ? payment.amount : 0));
  const [nextShift] = await restaurant.listDocuments(currentShiftCollection);
  expect(await restaurant.getDocument(shiftCollection, shiftId)).toMatchObject({
    cashExpected: cashInClosedShift,
    totals: { revenue: cashInClosedShift, writeOffs: DAL_TOTAL - cashInClosedShift },
  });
  expect(nextShift?.totals.byMethod.cash ?? 0).toBe(1500 - cashInClosedShift);
});

test("simultaneous closes close the shift once", async () => {
  const outcomes = await Promise.all(range(3).map(tryForceClose));

  expect(outcomes.map(({ status }) => status).sort()).toEqual(["applied", "rejected", "rejected"]);
  expect(await restaurant.listDocuments(shiftCollection)).toMatchObject([
    { totals: { writeOffs: DAL_TOTAL } },
  ]);
});

test("an order that races the close leaves its tab in the open shift", async () => {
  const order = buildTableOrder("new-tab", [buildLine("naan")], "table-2");

  await Promise.all([restaurant.runCommand("waiter", sendOrderCommand, order), tryForceClose()]);

  expect((await restaurant.getDocument(currentShiftCollection, SINGLETON_ID)).openTabIds).toContain(
    "new-tab",
  );
});
