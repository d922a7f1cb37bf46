import { beforeEach, expect, test } from "vitest";
import { mergeTabsCommand } from "@/core/adjustments/commands/merge-tabs.command";
import { LIMITS } from "@/core/common/limits";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { splitTabCommand } from "@/core/payments/commands/split-tab.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { tableCollection } from "@/core/tables/models/table.model";
import { ServiceRestaurant } from "./service-restaurant";

let restaurant: ServiceRestaurant;

const mergeTabs = (sourceTabId = "tab-1", targetTabId = "tab-2") =>
  restaurant.runCommand("waiter", mergeTabsCommand, { sourceTabId, targetTabId });

beforeEach(() => {
  restaurant = new ServiceRestaurant({ taxPct: 0 });
  restaurant.sendDish(1, "tikka");
  restaurant.sendDish(2, "dal", { qty: 2 });
});

test("tabs of ₹200 and ₹500 become one bill of ₹700 with one number", () => {
  mergeTabs();
  restaurant.payCash("tab-2");

  expect(restaurant.listDocuments(tabCollection)).toMatchObject([
    { state: "merged", mergedIntoId: "tab-2", total: 0, invoiceNumber: null },
    { state: "closed", total: 70_000, covers: 4, invoiceNumber: "26-27/000001" },
  ]);
});

test("the source's table becomes free", () => {
  mergeTabs();

  expect(restaurant.getDocument(tableCollection, "table-1")).toMatchObject({
    state: "free",
    currentTabId: null,
  });
});

test("a part payment moves to the surviving tab", () => {
  restaurant.payCash("tab-1", 5000);
  mergeTabs();

  expect(restaurant.getTab("tab-2")).toMatchObject({ paid: 5000, balance: 65_000 });
  expect(restaurant.listDocuments(paymentCollection)).toMatchObject([{ tabId: "tab-2", tabLabel: "2" }]);
});

test("a send that was queued for the source reaches the surviving tab", () => {
  mergeTabs();
  restaurant.sendDish(1, "naan");

  expect(restaurant.getLine("naan").tabId).toBe("tab-2");
});

test("one tab's percentage keeps its amount and does not spread to the other's lines", () => {
  restaurant.applyDiscount("tab-2", "percent", 50);
  mergeTabs();

  expect(restaurant.getTab("tab-2")).toMatchObject({ discount: 25_000, total: 45_000 });
});

test("a percentage that both tabs have stays a percentage", () => {
  restaurant.applyDiscount("tab-1", "percent", 10);
  restaurant.applyDiscount("tab-2", "percent", 10);
  mergeTabs();

  expect(restaurant.getTab("tab-2").discountRule).toMatchObject({ kind: "percent", value: 10 });
});

test("a merge drops the split", () => {
  restaurant.runCommand("waiter", splitTabCommand, { tabId: "tab-2", parts: [{ lines: [] }, { lines: [] }] });
  mergeTabs();

  expect(restaurant.getTab("tab-2").split).toBeNull();
});

test("the opposite merge from a stale screen changes nothing", () => {
  mergeTabs("tab-1", "tab-2");
  mergeTabs("tab-2", "tab-1");

  expect(restaurant.getTab("tab-2")).toMatchObject({ state: "open", total: 70_000 });
});

test.each<[string, Partial<Tab>, string]>([
  ["has another tax rate", { taxPct: 18 }, "orders.taxRatesDiffer"],
  ["is full", { lineCount: LIMITS.linesPerTab }, "orders.tooManyLines"],
  ["is a delivery order", { type: "delivery" }, "orders.deliveryTransfer"],
  ["has closed", { state: "closed" }, "orders.tabClosed"],
])("a merge is rejected when the target %s", (_condition, targetFields, expectedCode) => {
  restaurant.writeDocuments((transaction) => transaction.update(tabCollection, "tab-2", targetFields));

  expect(() => mergeTabs()).toThrow(expectedCode);
});

test.each(["table-1", "table-2"])("a waiter cannot merge when %s is another waiter's", (tableId) => {
  restaurant.writeDocuments((transaction) =>
    transaction.update(tableCollection, tableId, { waiterIds: ["other"] }),
  );
  const { currentTabId } = restaurant.getDocument(tableCollection, tableId);
  restaurant.writeDocuments((transaction) =>
    transaction.update(tabCollection, currentTabId!, { waiterId: "other" }),
  );

  expect(() => mergeTabs()).toThrow("tables.notAssigned");
});
