import { beforeEach, expect, test } from "vitest";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { DAY_MS } from "@/core/common/time";
import { Transaction } from "@/core/common/transaction";
import { expireReports, listDueReports } from "@/core/delivery/rules/progress-reports";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { buildPlatformItem, DeliveryRestaurant } from "../../support/delivery-restaurant";

let restaurant: DeliveryRestaurant;
beforeEach(() => {
  restaurant = new DeliveryRestaurant();
  restaurant.importOrder({
    items: [buildPlatformItem(), buildPlatformItem({ name: "Cola" })],
    fees: [{ name: "Delivery", amount: 3000 }],
    amountToCollect: 49_100,
  });
});

function getLineId(name: string) {
  return restaurant.listLines().find(({ nameSnapshot }) => nameSnapshot === name)!.id;
}

function markReady(...names: string[]) {
  restaurant.runCommand("kitchen", advanceLinesCommand, { lineIds: names.map(getLineId), status: "ready" });
}

function voidLines(...names: string[]) {
  for (const lineId of names.map(getLineId))
    restaurant.runCommand("manager", voidLineCommand, { lineId, qty: 1, reason: "Burnt" });
}

function getDueReports() {
  return listDueReports(new Transaction(restaurant), restaurant.getOrder());
}

test("an order is not ready while one station still cooks", () => {
  markReady("Cola");
  expect(getDueReports()).toEqual(["accepted"]);
});

test("an unsent acceptance precedes ready", () => {
  markReady("Cola", "Paneer Tikka");
  expect(getDueReports()).toEqual(["accepted", "ready"]);
});

test("voiding every dish asks the platform to cancel", () => {
  voidLines("Cola", "Paneer Tikka");
  expect(getDueReports()).toEqual(["declined"]);
});

test("voiding one of two dishes does not ask the platform to cancel", () => {
  voidLines("Cola");
  expect(getDueReports()).toEqual(["accepted"]);
});

test("a refusal to cancel an order whose dishes were all voided flags its tab", () => {
  voidLines("Cola", "Paneer Tikka");
  restaurant.refuseDecline();
  expect(restaurant.getTab().needsReview).toBe(true);
});

test("a refusal to cancel an order that is still being cooked flags nothing", () => {
  restaurant.refuseDecline();
  expect(restaurant.getTab().needsReview).toBe(false);
});

test("a refusal that arrives after the cancellation flags nothing", () => {
  restaurant.cancelOrder();
  restaurant.refuseDecline();
  expect(restaurant.getTab().needsReview).toBe(false);
});

test("reports are not retried after a day", () => {
  restaurant.writeDocuments((transaction) =>
    expireReports(transaction, restaurant.getOrder(), restaurant.now + DAY_MS),
  );
  expect(getDueReports()).toEqual([]);
});
