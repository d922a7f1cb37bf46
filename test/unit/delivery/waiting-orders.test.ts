import { beforeEach, expect, test } from "vitest";
import { SINGLETON_ID } from "@/core/common/collection";
import { HOUR_MS } from "@/core/common/time";
import { acceptDeliveryOrderCommand } from "@/core/delivery/commands/accept-delivery-order.command";
import { declineDeliveryOrderCommand } from "@/core/delivery/commands/decline-delivery-order.command";
import { dismissDeliveryOrderCommand } from "@/core/delivery/commands/dismiss-delivery-order.command";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { hoursCollection } from "@/core/offers/models/hours.model";
import { buildPlatformItem, DeliveryRestaurant, ORDER_ID } from "../../support/delivery-restaurant";
import { linkStock } from "../../support/sample-data";

const payload = { id: ORDER_ID };

let restaurant: DeliveryRestaurant;
beforeEach(() => {
  restaurant = new DeliveryRestaurant();
});

function importWhileClosed() {
  restaurant.writeDocuments((transaction) =>
    transaction.set(hoursCollection, { id: SINGLETON_ID, spans: [], closedDates: ["2027-01-08"] }),
  );
  restaurant.importOrder();
}

test("an order outside opening hours waits and does not reach the kitchen", () => {
  importWhileClosed();
  expect(restaurant.getOrder()).toMatchObject({ status: "waiting", holdCause: "closed" });
  expect(restaurant.listLines()).toEqual([]);
});

test("an order with a sold-out dish waits and names the dish", () => {
  restaurant.writeDocuments((transaction) =>
    transaction.update(menuItemCollection, "tikka", { available: false }),
  );
  restaurant.importOrder({ items: [buildPlatformItem(), buildPlatformItem({ name: "Cola" })] });
  expect(restaurant.getOrder()).toMatchObject({ holdCause: "soldOut", soldOutNames: ["Paneer Tikka"] });
});

test("an order waits if its lines together exceed the stock", () => {
  restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 1));
  restaurant.importOrder({ items: [buildPlatformItem(), buildPlatformItem()] });
  expect(restaurant.getOrder().holdCause).toBe("soldOut");
});

test("a scheduled order waits", () => {
  restaurant.importOrder({ scheduledAt: restaurant.now + HOUR_MS });
  expect(restaurant.getOrder().holdCause).toBe("scheduled");
});

test("two people who accept one order send it once", () => {
  importWhileClosed();
  restaurant.runCommand("waiter", acceptDeliveryOrderCommand, payload);
  restaurant.runCommand("captain", acceptDeliveryOrderCommand, payload);
  expect(restaurant.listLines()).toHaveLength(1);
});

test("a declined order cannot be accepted", () => {
  importWhileClosed();
  restaurant.runCommand("waiter", declineDeliveryOrderCommand, payload);
  expect(() => restaurant.runCommand("captain", acceptDeliveryOrderCommand, payload)).toThrow(
    "delivery.alreadyDecided",
  );
});

test("an order cancelled while it waits cannot be accepted", () => {
  importWhileClosed();
  restaurant.cancelOrder();
  expect(() => restaurant.runCommand("waiter", acceptDeliveryOrderCommand, payload)).toThrow(
    "delivery.orderCancelled",
  );
});

test("an unreadable order cannot be accepted", () => {
  restaurant.importOrder(null);
  expect(() => restaurant.runCommand("waiter", acceptDeliveryOrderCommand, payload)).toThrow(
    "delivery.orderUnreadable",
  );
});

test("an unreadable order is dismissed without a report to the platform", () => {
  restaurant.importOrder(null);
  restaurant.runCommand("waiter", dismissDeliveryOrderCommand, payload);
  expect(restaurant.getOrder()).toMatchObject({ status: "dismissed", hasOpenReports: false });
});

test("a readable order cannot be dismissed", () => {
  importWhileClosed();
  expect(() => restaurant.runCommand("waiter", dismissDeliveryOrderCommand, payload)).toThrow(
    "delivery.decisionRequired",
  );
});
