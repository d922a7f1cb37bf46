import { beforeEach, expect, test, vi } from "vitest";
import { fireCourseCommand } from "@/core/kitchen/commands/fire-course.command";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { liveLinesQuery } from "@/core/orders/queries/order.queries";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { selectQueuedTicketLines } from "@/presentation/orders/lib/queued-tickets";
import { describeEntry } from "@/presentation/sync/lib/describe-entry";
import { countQueuedEntries, listUnsentEntries } from "@/presentation/sync/lib/unsent-entries";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";
import { MemoryDevice } from "./memory-device";

vi.mock("expo-localization", () => ({ getLocales: () => [] }));

let device: MemoryDevice;

beforeEach(async () => {
  const restaurant = new MemoryRestaurant();
  const lines = [buildLine("tikka", { id: "tikka" }), buildLine("naan", { id: "naan", course: 2 })];
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", lines));
  device = await MemoryDevice.startDevice(restaurant, "waiter");
  device.setConnected(false);
});

function listEntries() {
  return device.session!.outbox.store.getState().entries;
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
  expect(listEntries().map(describeEntry)).toMatchObject([{ details: "1 × Paneer Tikka" }]);
});

test("a queued payment names its method", async () => {
  await device.client.enqueueCommand(takePaymentCommand, buildCashPayment("tab", 26_250));
  expect(listEntries().map(describeEntry)).toMatchObject([{ amount: 26_250, details: "Cash" }]);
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
