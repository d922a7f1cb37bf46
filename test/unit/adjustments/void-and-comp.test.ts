import { beforeEach, describe, expect, test } from "vitest";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { dayTotalsCollection } from "@/core/ledger/models/sales-totals.model";
import { endTabCommand } from "@/core/payments/commands/end-tab.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { tableCollection } from "@/core/tables/models/table.model";
import { linkStock } from "../../support/sample-data";
import { ServiceRestaurant } from "./service-restaurant";

const ALL_NAAN = { lineId: "naan", qty: 3, reason: "Burnt" };
const ONE_NAAN = { ...ALL_NAAN, qty: 1 };
let restaurant: ServiceRestaurant;

const getStockMilli = () => restaurant.getDocument(stockItemCollection, "naan-stock").qtyMilli;
const getDayTotals = () => restaurant.getDocument(dayTotalsCollection, "2027-01-08").totals;
const serveNaan = () =>
  restaurant.runCommand("waiter", advanceLinesCommand, { lineIds: ["naan"], status: "served" });

beforeEach(() => {
  restaurant = new ServiceRestaurant();
  restaurant.writeDocuments((transaction) => linkStock(transaction, "naan", 3));
  restaurant.sendDish(1, "naan", { qty: 3 });
});

describe.each([voidLineCommand, compLineCommand])("$type", (command) => {
  test("removes the chosen quantity from the total and its tax", () => {
    restaurant.runCommand("manager", command, ONE_NAAN);

    expect(restaurant.getTab("tab-1")).toMatchObject({ subtotal: 10_000, tax: 500, total: 10_500 });
  });

  test("logs the actor, the line, the amount and the reason", () => {
    restaurant.runCommand("manager", command, ONE_NAAN);

    expect(restaurant.listAuditedReceipts()).toMatchObject([
      { actorId: "manager", audit: { subject: "1 · 1 × Butter Naan", amount: 5000, reason: "Burnt" } },
    ]);
  });

  test.each(["captain", "waiter", "kitchen"])("is rejected for the %s role", (role) => {
    expect(() => restaurant.runCommand(role, command, ALL_NAAN)).toThrow("common.forbidden");
  });

  test("rejects a blank reason", () => {
    expect(() => restaurant.runCommand("manager", command, { ...ALL_NAAN, reason: "  " })).toThrow(
      "common.invalidInput",
    );
  });

  test("rejects a quantity above the line's", () => {
    expect(() => restaurant.runCommand("manager", command, { ...ALL_NAAN, qty: 4 })).toThrow(
      "orders.lineChanged",
    );
  });

  test("applies once when two managers choose the same line", () => {
    restaurant.runCommand("manager", command, ALL_NAAN);
    restaurant.runCommand("owner", command, ALL_NAAN);

    expect(restaurant.getTab("tab-1").subtotal).toBe(0);
    expect(restaurant.listAuditedReceipts()).toHaveLength(1);
  });

  test("from a stale screen is rejected after the tab has closed, and revenue is unchanged", () => {
    restaurant.payCash("tab-1");

    expect(() => restaurant.runCommand("manager", command, ALL_NAAN)).toThrow("orders.tabClosed");
    expect(getDayTotals().revenue).toBe(15_750);
  });

  test("leaves the tab open at balance 0", () => {
    restaurant.runCommand("manager", command, ALL_NAAN);

    expect(restaurant.getTab("tab-1")).toMatchObject({ state: "open", balance: 0 });
  });

  test("below the paid amount flags the difference as excess when the tab ends", () => {
    restaurant.payCash("tab-1", 12_000);
    restaurant.runCommand("manager", command, ONE_NAAN);
    restaurant.runCommand("waiter", endTabCommand, { tabId: "tab-1" });

    expect(restaurant.listDocuments(paymentCollection)).toMatchObject([
      { amount: 12_000, excess: 1500, needsReview: true },
    ]);
  });
});

test("a replacement dish uses what was overpaid for a voided one", () => {
  restaurant.payCash("tab-1", 12_000);
  restaurant.runCommand("manager", voidLineCommand, ALL_NAAN);
  restaurant.sendDish(1, "tikka");

  expect(restaurant.getTab("tab-1")).toMatchObject({ total: 21_000, balance: 9000 });
});

test("a void restores the stock of the voided quantity and makes the dish available", () => {
  restaurant.runCommand("manager", voidLineCommand, ONE_NAAN);

  expect(getStockMilli()).toBe(1000);
  expect(restaurant.getDocument(menuItemCollection, "naan").available).toBe(true);
});

test("a partial void leaves the rest cooking and shows the kitchen the voided part on the same ticket", () => {
  restaurant.runCommand("manager", voidLineCommand, ONE_NAAN);

  const { sendId } = restaurant.getLine("naan");
  expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([
    { qty: 2, voided: false },
    { qty: 1, voided: true, isVoidUnacknowledged: true, sendId },
  ]);
});

test("a served line cannot be voided", () => {
  serveNaan();

  expect(() => restaurant.runCommand("manager", voidLineCommand, ALL_NAAN)).toThrow("orders.lineServed");
});

test("a served line can be comped, and its stock stays used", () => {
  serveNaan();
  restaurant.runCommand("manager", compLineCommand, ALL_NAAN);

  expect(restaurant.getLine("naan")).toMatchObject({ comped: true, reason: "Burnt", actorId: "manager" });
  expect(getStockMilli()).toBe(0);
});

test("voiding a comped line reports it as a void only", () => {
  restaurant.runCommand("manager", compLineCommand, ALL_NAAN);
  restaurant.runCommand("manager", voidLineCommand, ALL_NAAN);

  expect(getDayTotals()).toMatchObject({ voids: 15_000, comps: 0 });
});

test("a wholly voided tab frees its table and reports its voids but no order", () => {
  restaurant.runCommand("manager", voidLineCommand, ALL_NAAN);
  restaurant.runCommand("waiter", endTabCommand, { tabId: "tab-1" });

  expect(restaurant.getDocument(tableCollection, "table-1").state).toBe("free");
  expect(getDayTotals()).toMatchObject({ orders: 0, revenue: 0, voids: 15_000 });
});
