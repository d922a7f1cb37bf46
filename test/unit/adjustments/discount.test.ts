import { beforeEach, expect, test } from "vitest";
import { mergeTabsCommand } from "@/core/adjustments/commands/merge-tabs.command";
import { removeDiscountCommand } from "@/core/adjustments/commands/remove-discount.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { ServiceRestaurant } from "./service-restaurant";

let restaurant: ServiceRestaurant;

beforeEach(() => {
  restaurant = new ServiceRestaurant();
  restaurant.sendDish(1, "tikka", { qty: 5 });
});

test.each([
  ["percent", 10, { discount: 10_000, tax: 4500, total: 94_500 }],
  ["percent", 12.57, { discount: 12_570, tax: 4372, total: 91_802 }],
  ["percent", 100, { discount: 100_000, tax: 0, total: 0 }],
  ["amount", 15_000, { discount: 15_000, tax: 4250, total: 89_250 }],
] as const)("a discount of %s %d is deducted before tax", (kind, value, expectedTotals) => {
  restaurant.applyDiscount("tab-1", kind, value);

  expect(restaurant.getTab("tab-1")).toMatchObject(expectedTotals);
});

test.each([0, -5, 100.01, 1.234])("a percentage of %d is rejected", (value) => {
  expect(() => restaurant.applyDiscount("tab-1", "percent", value)).toThrow("common.invalidInput");
});

test("an amount above the subtotal is rejected", () => {
  expect(() => restaurant.applyDiscount("tab-1", "amount", 100_001)).toThrow("orders.discountTooLarge");
});

test("a second discount replaces the first", () => {
  restaurant.applyDiscount("tab-1", "percent", 10);
  restaurant.applyDiscount("tab-1", "amount", 500);

  expect(restaurant.getTab("tab-1").discount).toBe(500);
});

test("an amount discount never makes the total negative after a void", () => {
  restaurant.applyDiscount("tab-1", "amount", 50_000);
  restaurant.runCommand("manager", voidLineCommand, { lineId: "tikka", qty: 4, reason: "Mistake" });

  expect(restaurant.getTab("tab-1")).toMatchObject({ discount: 20_000, total: 0 });
});

test("a discount and its removal are both logged", () => {
  restaurant.applyDiscount("tab-1", "percent", 10);
  restaurant.runCommand("manager", removeDiscountCommand, { tabId: "tab-1" });

  expect(restaurant.listAuditedReceipts()).toMatchObject([
    { type: "orders.applyDiscount", audit: { subject: "1 · 10%", amount: 10_000, reason: "Regular" } },
    { type: "orders.removeDiscount", audit: { amount: 10_000 } },
  ]);
});

test("a queued discount does not follow its tab into a merged bill", () => {
  restaurant.sendDish(2, "dal");
  restaurant.runCommand("waiter", mergeTabsCommand, { sourceTabId: "tab-1", targetTabId: "tab-2" });

  expect(() => restaurant.applyDiscount("tab-1", "percent", 50)).toThrow("orders.tabMerged");
});

test("a queued removal does not follow its tab into a merged bill", () => {
  restaurant.sendDish(2, "dal");
  restaurant.applyDiscount("tab-2", "amount", 5000);
  restaurant.runCommand("waiter", mergeTabsCommand, { sourceTabId: "tab-1", targetTabId: "tab-2" });

  expect(() => restaurant.runCommand("manager", removeDiscountCommand, { tabId: "tab-1" })).toThrow(
    "orders.tabMerged",
  );
});

test("a closed tab cannot be discounted", () => {
  restaurant.payCash("tab-1");

  expect(() => restaurant.applyDiscount("tab-1", "percent", 10)).toThrow("orders.tabClosed");
});
