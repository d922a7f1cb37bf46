import { flattenObject, pickBy } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { SINGLETON_ID } from "@/core/common/collection";
import { DAY_MS } from "@/core/common/time";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import {
  dayTotalsCollection,
  monthTotalsCollection,
  type SalesTotals,
} from "@/core/ledger/models/sales-totals.model";
import { currentShiftCollection, shiftCollection } from "@/core/ledger/models/shift.model";
import { sumTotals } from "@/core/ledger/rules/sum-totals";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { DeliveryRestaurant, ORDER_ID } from "../../support/delivery-restaurant";
import { buildCashPayment, linkStock } from "../../support/sample-data";

let restaurant: DeliveryRestaurant;
beforeEach(() => {
  restaurant = new DeliveryRestaurant();
});

function getShift() {
  return restaurant.getDocument(currentShiftCollection, SINGLETON_ID);
}

/** A cancellation counts as a void, so those counters are exempt. */
function expectZeroTotals(totals: SalesTotals) {
  const isNonZero = (value: unknown, path: string) =>
    typeof value === "number" && value !== 0 && !path.endsWith("voids");
  expect(pickBy(flattenObject(totals), isNonZero)).toEqual({});
}

test("cancelling a closed order returns the shift, day and month totals to zero", () => {
  restaurant.importOrder({ discount: 2000, fees: [{ name: "Delivery", amount: 3000 }] });
  expect(getShift().totals.revenue).toBe(24_050);
  restaurant.cancelOrder();
  expectZeroTotals(getShift().totals);
  expectZeroTotals(restaurant.getDocument(dayTotalsCollection, "2027-01-08").totals);
  expectZeroTotals(restaurant.getDocument(monthTotalsCollection, "2027-01").totals);
});

test("a cancellation on the next day leaves both days at zero", () => {
  restaurant.importOrder();
  restaurant.now += DAY_MS;
  restaurant.cancelOrder();
  for (const { totals } of restaurant.listDocuments(dayTotalsCollection)) expectZeroTotals(totals);
});

test("a cancellation after the shift has closed is reversed in the next shift", () => {
  restaurant.importOrder();
  const { shiftId } = getShift();
  restaurant.runCommand("manager", closeShiftCommand, { shiftId, cashCounted: 0 });
  restaurant.cancelOrder();
  expectZeroTotals(sumTotals([restaurant.getDocument(shiftCollection, shiftId).totals, getShift().totals]));
});

test("cancelling a part-paid order ends its tab and returns the platform's share", () => {
  restaurant.importOrder({ amountToCollect: 10_000 });
  restaurant.cancelOrder();
  expect(getShift().openTabIds).toEqual([]);
  expectZeroTotals(getShift().totals);
});

test("a cancelled tab is voided and leaves no payment to review", () => {
  restaurant.importOrder();
  restaurant.cancelOrder();
  expect(restaurant.getTab()).toMatchObject({ state: "voided", total: 0, balance: 0 });
  expect(restaurant.listDocuments(paymentCollection)).toMatchObject([{ needsReview: false }]);
});

test("cash that staff took for a cancelled order is flagged for a refund", () => {
  restaurant.importOrder({ amountToCollect: 23_050 });
  restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment(ORDER_ID, 23_050));
  restaurant.cancelOrder();
  expect(restaurant.listDocuments(paymentCollection)).toMatchObject([
    { method: "cash", excess: 23_050, needsReview: true },
  ]);
});

test("a repeated cancellation restores the stock once", () => {
  restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 5));
  restaurant.importOrder();
  restaurant.cancelOrder();
  restaurant.cancelOrder();
  expect(restaurant.getDocument(stockItemCollection, "tikka-stock").qtyMilli).toBe(5000);
});
