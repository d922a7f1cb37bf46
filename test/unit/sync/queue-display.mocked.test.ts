import { beforeEach, expect, test, vi } from "vitest";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { Transaction } from "@/core/common/transaction";
import { fireCourseCommand } from "@/core/kitchen/commands/fire-course.command";
import { payOutCommand } from "@/core/ledger/commands/move-cash.command";
import { adjustStockCommand } from "@/core/menu/commands/adjust-stock.command";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { liveLinesQuery } from "@/core/orders/queries/order.queries";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { saveReservationCommand } from "@/core/reservations/commands/save-reservation.command";
import { selectQueuedTicketLines } from "@/presentation/orders/lib/queued-tickets";
import { describeEntry } from "@/presentation/sync/lib/describe-entry";
import { countQueuedEntries, listUnsentEntries } from "@/presentation/sync/lib/unsent-entries";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import {
  buildCashPayment,
  buildLine,
  buildTableOrder,
  buildTakeawayOrder,
  linkStock,
} from "../../support/sample-data";
import { buildBooking } from "../../support/sample-reservations";
import { waitUntil } from "../../support/wait-until";
import { MemoryDevice } from "./memory-device";

vi.mock("expo-localization", () => ({ getLocales: () => [] }));

let device: MemoryDevice;

beforeEach(async () => {
  const restaurant = new MemoryRestaurant();
  const lines = [buildLine("tikka", { id: "tikka" }), buildLine("naan", { id: "naan", course: 2 })];
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", lines));
  restaurant.writeDocuments((transaction) => linkStock(transaction, "cola", 2));
  device = await MemoryDevice.startDevice(restaurant, "manager");
  await waitUntil("stock has loaded", () => device.readQuery(stockItemsQuery).status === "ready");
  device.setConnected(false);
});

function listEntries() {
  return device.session!.outbox.store.getState().entries;
}

function describeEntries() {
  return listEntries().map((entry) => describeEntry(entry, new Transaction(device.client.liveQueries)));
}

function listQueuedDishes() {
  const lines = device.readQuery(liveLinesQuery).documents;
  return selectQueuedTicketLines(lines, listEntries()).map(({ itemId }) => itemId);
}

test("only the dishes of a queued send are missing from the kitchen", async () => {
  await device.client.enqueueCommand(sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
  expect(listQueuedDishes()).toEqual(["dal"]);
});

test("a course fired offline is missing from the kitchen", async () => {
  await device.client.enqueueCommand(fireCourseCommand, { lineId: "naan" });
  expect(listQueuedDishes()).toEqual(["naan"]);
});

test("a payment that closes the tab offline makes no dish missing from the kitchen", async () => {
  await device.client.enqueueCommand(takePaymentCommand, buildCashPayment("tab", 26_250));
  expect(listQueuedDishes()).toEqual([]);
});

test("a queued status change names its dishes", async () => {
  await device.client.enqueueCommand(advanceLinesCommand, { lineIds: ["tikka"], status: "served" });
  expect(describeEntries()).toMatchObject([{ details: "1 × Paneer Tikka" }]);
});

test("a queued payment names its method", async () => {
  await device.client.enqueueCommand(takePaymentCommand, buildCashPayment("tab", 26_250));
  expect(describeEntries()).toMatchObject([{ amount: 26_250, details: "Cash" }]);
});

test("a queued stock adjustment names its item, change and reason", async () => {
  await device.client.enqueueCommand(adjustStockCommand, {
    id: "cola-stock",
    deltaMilli: 24_000,
    reason: "Delivery",
  });
  expect(describeEntries()).toMatchObject([{ details: "Cola +24 portions · Delivery" }]);
});

test("a queued availability change names its dish", async () => {
  await device.client.enqueueCommand(setAvailabilityCommand, { itemId: "dal", available: false });
  expect(describeEntries()).toMatchObject([{ details: "Dal Makhani" }]);
});

test("a queued booking names its guest", async () => {
  await device.client.enqueueCommand(saveReservationCommand, buildBooking("Mehta"));
  expect(describeEntries()).toMatchObject([{ details: "Mehta" }]);
});

test("a queued pay-out names its reason", async () => {
  await device.client.enqueueCommand(payOutCommand, { id: "pay-out", amount: 50_000, reason: "Gas" });
  expect(describeEntries()).toMatchObject([{ amount: 50_000, details: "Gas" }]);
});

test.each([
  ["Table 1", buildTableOrder("tab", [buildLine("deleted-dish")])],
  ["Table 2", buildTableOrder("new-tab", [buildLine("deleted-dish")], "table-2")],
  ["Takeaway · Guest", buildTakeawayOrder("new-tab", [buildLine("deleted-dish")])],
])("a send with no optimistic writes names %s", async (tabTitle, order) => {
  const entry = await device.client.enqueueCommand(sendOrderCommand, order);
  expect(entry.optimisticWrites).toEqual([]);
  expect(describeEntries()).toMatchObject([{ tabTitle }]);
});

test("a void with no optimistic writes names its table and dish", async () => {
  const entry = await device.client.enqueueCommand(voidLineCommand, {
    lineId: "tikka",
    qty: 2,
    reason: "Mistake",
  });
  expect(entry.optimisticWrites).toEqual([]);
  expect(describeEntries()).toMatchObject([{ tabTitle: "Table 1", details: "1 × Paneer Tikka" }]);
});

function enqueueSeating(tabId: string) {
  return device.client.enqueueCommand(openTableCommand, { tabId, tableId: "table-2", covers: 2 });
}

test("a seating and its order are listed as one order", async () => {
  await enqueueSeating("new-tab");
  await device.client.enqueueCommand(sendOrderCommand, buildTableOrder("new-tab", [buildLine("dal")]));
  expect(listUnsentEntries(listEntries())).toMatchObject([{ type: sendOrderCommand.type }]);
});

test("a seating is counted separately from another tab's order", async () => {
  await enqueueSeating("new-tab");
  await device.client.enqueueCommand(sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
  expect(countQueuedEntries(listEntries())).toBe(2);
});
