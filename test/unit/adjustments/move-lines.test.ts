import { beforeEach, expect, test } from "vitest";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { moveLinesCommand } from "@/core/adjustments/commands/move-lines.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { ServiceRestaurant } from "./service-restaurant";

const TAB_IDS = { sourceTabId: "tab-1", targetTabId: "tab-2" };
let restaurant: ServiceRestaurant;

const moveNaan = (qty: number, userId = "waiter") =>
  restaurant.runCommand(userId, moveLinesCommand, { ...TAB_IDS, portions: [{ lineId: "naan", qty }] });
const getSubtotals = () => [restaurant.getTab("tab-1").subtotal, restaurant.getTab("tab-2").subtotal];

beforeEach(() => {
  restaurant = new ServiceRestaurant();
  restaurant.sendDish(2, "dal");
  restaurant.sendDish(1, "naan", { qty: 3 });
});

test("the amount of the moved quantity changes tabs", () => {
  moveNaan(1);

  expect(getSubtotals()).toEqual([10_000, 30_000]);
});

test("a moved portion shows the kitchen its new table and keeps its fire time", () => {
  const { firedAt } = restaurant.getLine("naan");
  restaurant.now += 60_000;
  moveNaan(1);

  expect(restaurant.listDocuments(orderLineCollection).at(-1)).toMatchObject({
    qty: 1,
    tabLabel: "2",
    firedAt,
  });
});

test("a comped line stays free on its new tab", () => {
  restaurant.runCommand("manager", compLineCommand, { lineId: "naan", qty: 3, reason: "Late" });
  moveNaan(3);

  expect(getSubtotals()).toEqual([0, 25_000]);
});

test("a move that would leave less than was paid is rejected", () => {
  restaurant.payCash("tab-1", 12_000);

  expect(() => moveNaan(1)).toThrow("orders.linesAlreadyPaid");
});

test("a line that someone else has already moved is rejected", () => {
  moveNaan(3);

  expect(() => moveNaan(3)).toThrow("orders.lineChanged");
});

test("a line listed twice is rejected", () => {
  const portion = { lineId: "naan", qty: 3 };

  expect(() =>
    restaurant.runCommand("waiter", moveLinesCommand, { ...TAB_IDS, portions: [portion, portion] }),
  ).toThrow("common.invalidInput");
});

test("only a manager can move lines into a discounted tab", () => {
  restaurant.applyDiscount("tab-2", "percent", 100);

  expect(() => moveNaan(3, "waiter")).toThrow("orders.discountedTransfer");
  expect(() => moveNaan(3, "manager")).not.toThrow();
});
