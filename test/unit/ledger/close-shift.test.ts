import { beforeEach, describe, expect, test } from "vitest";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { receiptCollection } from "@/core/common/receipt";
import { HOUR_MS } from "@/core/common/time";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import { shiftCollection } from "@/core/ledger/models/shift.model";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { tableCollection } from "@/core/tables/models/table.model";
import { buildCashPayment, buildLine, buildTakeawayOrder } from "../../support/sample-data";
import { LedgerRestaurant } from "./ledger-restaurant";

let restaurant: LedgerRestaurant;

beforeEach(() => {
  restaurant = new LedgerRestaurant();
});

test("an open tab blocks the close", () => {
  restaurant.openTab(10_000);

  expect(() => restaurant.closeShift()).toThrow("shifts.openTabs");
});

test("a manager cannot force-close", () => {
  const tab = restaurant.openTab(10_000);

  expect(() => restaurant.forceCloseShift([tab.id], "manager")).toThrow("common.forbidden");
});

test("a force-close writes off the balance and counts the money already taken", () => {
  const tab = restaurant.openTab(100_000);
  restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment(tab.id, 42_000));

  expect(restaurant.forceCloseShift([tab.id])).toMatchObject({
    cashExpected: 42_000,
    openTabIds: [],
    totals: { revenue: 42_000, tax: 2000, writeOffs: 63_000 },
  });
});

test("a force-close frees the table", () => {
  restaurant.forceCloseShift([restaurant.openTab(10_000).id]);

  expect(restaurant.getDocument(tableCollection, "table-1").state).toBe("free");
});

test("a force-close logs its reason and the amount written off", () => {
  restaurant.forceCloseShift([restaurant.openTab(10_000).id]);

  expect(restaurant.listDocuments(receiptCollection).at(-1)?.audit).toMatchObject({
    reason: "Walked out",
    amount: 10_500,
  });
});

test("a force-close keeps the overpayment of a tab as an excess for review", () => {
  const { id } = restaurant.openTab(10_000);
  restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment(id, 4000));
  restaurant.runCommand("manager", compLineCommand, { lineId: id, qty: 1, reason: "Late" });

  restaurant.forceCloseShift([id]);

  expect(restaurant.listDocuments(paymentCollection)).toMatchObject([{ excess: 4000, needsReview: true }]);
});

test("a force-closed empty tab is not an order", () => {
  restaurant.runCommand("waiter", openTableCommand, { tabId: "tab", tableId: "table-1", covers: 2 });

  expect(restaurant.forceCloseShift(["tab"]).totals.orders).toBe(0);
});

test("a tab that the owner has not seen blocks a force-close", () => {
  const seenTab = restaurant.openTab(10_000);
  restaurant.openTab(20_000, "table-2");

  expect(() => restaurant.forceCloseShift([seenTab.id])).toThrow("shifts.openTabs");
});

test("a repeated close does not close the next shift", () => {
  restaurant.sellForCash(10_000);
  const { shiftId } = restaurant.closeShift();
  restaurant.sellForCash(10_000);

  expect(() => restaurant.runCommand("manager", closeShiftCommand, { shiftId, cashCounted: 0 })).toThrow(
    "shifts.alreadyClosed",
  );
});

test("cash that arrives after the close falls in the next shift only", () => {
  const tab = restaurant.openTab(10_000);
  const takenAt = restaurant.now;
  restaurant.now += HOUR_MS;
  const closedShift = restaurant.forceCloseShift([tab.id]);

  restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment(tab.id, 10_500), takenAt);

  expect(restaurant.listDocuments(shiftCollection)).toEqual([closedShift]);
  expect(restaurant.getCurrentShift().totals.byMethod).toEqual({ cash: 10_500 });
});

test.each([
  { status: "ready", expected: { status: "served", isLive: false } },
  { status: "preparing", expected: { status: "preparing", isLive: true } },
] as const)("a paid tab's $status line is $expected.status after the close", ({ status, expected }) => {
  const { id: lineId } = restaurant.sellForCash(10_000);
  restaurant.runCommand("kitchen", advanceLinesCommand, { lineIds: [lineId], status });

  restaurant.closeShift();

  expect(restaurant.getDocument(orderLineCollection, lineId)).toMatchObject(expected);
});

describe("with a paid tab whose tickets the kitchen never moved", () => {
  beforeEach(() => {
    const lines = [
      buildLine("tikka", { id: "pending" }),
      buildLine("tikka", { id: "held", course: 2 }),
      buildLine("naan", { id: "voided" }),
    ];
    restaurant.runCommand("waiter", sendOrderCommand, buildTakeawayOrder("tab", lines));
    restaurant.runCommand("manager", voidLineCommand, { lineId: "voided", qty: 1, reason: "Mistake" });
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 42_000));
  });

  test.each(["pending", "held", "voided"])("a close after 3 hours ends the %s line", (lineId) => {
    restaurant.now += 3 * HOUR_MS;
    restaurant.closeShift();

    expect(restaurant.getDocument(orderLineCollection, lineId).isLive).toBe(false);
  });

  test("a close within 3 hours leaves every line with the kitchen", () => {
    const expectedLines = restaurant.listDocuments(orderLineCollection);
    restaurant.now += 2.9 * HOUR_MS;
    restaurant.closeShift();

    expect(restaurant.listDocuments(orderLineCollection)).toEqual(expectedLines);
  });
});

test("the bill after bill 41 and a shift close is bill 42", () => {
  for (let billCount = 0; billCount < 41; billCount += 1) restaurant.sellForCash(10_000);
  restaurant.closeShift();

  expect(restaurant.sellForCash(10_000).invoiceNumber).toBe("26-27/000042");
});
