import { groupBy } from "es-toolkit";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { HOUR_MS } from "@/core/common/time";
import { dayTotalsCollection, monthTotalsCollection } from "@/core/ledger/models/sales-totals.model";
import { getMonthId, listDates } from "@/core/common/date-range";
import { sumTotals } from "@/core/ledger/rules/sum-totals";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { correctMethodCommand } from "@/core/payments/commands/correct-method.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { addMenuItem, buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";
import { LedgerRestaurant } from "./ledger-restaurant";

const FRIDAY = "2027-01-08";
const SATURDAY = "2027-01-09";

let restaurant: LedgerRestaurant;

beforeEach(() => {
  restaurant = new LedgerRestaurant();
});

function correctFirstPaymentToCard() {
  const paymentId = restaurant.listDocuments(paymentCollection)[0]!.id;
  restaurant.runCommand("manager", correctMethodCommand, {
    paymentId,
    method: "card",
    providerRef: null,
    reason: "Wrong button",
  });
}

test.each([
  { time: "01:30", expected: { [FRIDAY]: 10_500 } },
  { time: "03:59", expected: { [FRIDAY]: 10_500 } },
  { time: "04:00", expected: { [SATURDAY]: 10_500 } },
])("with the day ending at 04:00, a sale at $time on Saturday counts as $expected", ({ time, expected }) => {
  restaurant.now = Date.parse(`${SATURDAY}T${time}:00+05:30`);
  restaurant.sellForCash(10_000);

  expect(restaurant.getReport(FRIDAY, SATURDAY).byDate).toEqual(expected);
});

test("cash that arrives the next morning counts for the day on which it was taken", () => {
  const tab = restaurant.openTab(10_000);
  const takenAt = restaurant.now;
  restaurant.now += 20 * HOUR_MS;

  restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment(tab.id, tab.total), takenAt);

  expect(restaurant.getReport(FRIDAY).revenue).toBe(10_500);
});

test("three lines of ₹10.10 at 5% report ₹1.52 of tax", () => {
  restaurant.writeDocuments((transaction) =>
    addMenuItem(transaction, { id: "papad", name: "Papad", basePrice: 1010 }),
  );
  restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("papad"), buildLine("papad"), buildLine("papad")]),
  );
  restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 3182));

  expect(restaurant.getReport(FRIDAY).tax).toBe(152);
});

test("correcting a payment of a closed shift leaves the next shift's cash unchanged", () => {
  restaurant.sellForCash(10_000);
  restaurant.closeShift();
  restaurant.sellForCash(20_000);

  correctFirstPaymentToCard();

  expect(restaurant.closeShift().cashExpected).toBe(21_000);
});

test("correcting a payment of a closed shift corrects the day's report", () => {
  restaurant.sellForCash(10_000);
  restaurant.closeShift();

  correctFirstPaymentToCard();

  expect(restaurant.getReport(FRIDAY).byMethod).toEqual({ cash: 0, card: 10_500 });
});

test("a period at its limit of dishes drops the least sold one", () => {
  const rows = Array.from({ length: 2500 }, (_, index) => ({
    byItem: { [`text:${index}`]: { name: "Extra", qty: 1, amount: index } },
  }));
  restaurant.writeDocuments((transaction) =>
    transaction.set(dayTotalsCollection, { id: FRIDAY, totals: sumTotals(rows) }),
  );

  restaurant.sellForCash(10_000);

  const itemIds = Object.keys(restaurant.getReport(FRIDAY).byItem);
  expect(itemIds).toHaveLength(2500);
  expect(itemIds).not.toContain("text:0");
});

test("any range up to a year counts each day once and reads at most 71 totals", () => {
  const dates = listDates({ from: "2027-01-01", to: "2029-12-31" });
  restaurant.writeDocuments((transaction) => {
    for (const id of dates) transaction.set(dayTotalsCollection, { id, totals: sumTotals([{ orders: 1 }]) });
    for (const [id, monthDates] of Object.entries(groupBy(dates, getMonthId))) {
      transaction.set(monthTotalsCollection, { id, totals: sumTotals([{ orders: monthDates.length }]) });
    }
  });

  const property = fc.property(fc.nat(730), fc.integer({ min: 1, max: 366 }), (startIndex, dayCount) => {
    const [from, to] = [dates[startIndex]!, dates[startIndex + dayCount - 1]!];
    expect(restaurant.getReport(from, to).orders).toBe(dayCount);
    expect(restaurant.readRangeDocuments(from, to).length).toBeLessThanOrEqual(71);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
