import { beforeEach, expect, test } from "vitest";
import type { Role } from "@/core/common/permissions";
import { systemClock } from "@/core/common/time";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { getSessionLinesQuery, liveLinesQuery } from "@/core/orders/queries/order.queries";
import { SavedQueries } from "@/core/sync/saved-queries";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine, buildTableOrder } from "../../support/sample-data";
import { MemoryDevice } from "./memory-device";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
  const lines = [buildLine("cola", { id: "served" }), buildLine("naan", { id: "unserved" })];
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", lines));
  restaurant.runCommand("waiter", advanceLinesCommand, { lineIds: ["served"], status: "served" });
});

function listLineIds(device: MemoryDevice, role: Role) {
  return device.readQuery(getSessionLinesQuery(role)).documents.map(({ id }) => id);
}

test("a waiter's device holds the served lines of an open tab", async () => {
  const device = await MemoryDevice.startDevice(restaurant, "waiter");

  expect(listLineIds(device, "waiter")).toEqual(["served", "unserved"]);
});

test("a cook's device receives no served line", async () => {
  const device = await MemoryDevice.startDevice(restaurant, "kitchen");

  expect(device.readQuery(liveLinesQuery).documents).toMatchObject([{ id: "unserved" }]);
});

test("a cook's device that saved every live line shows the unserved ones offline", async () => {
  const device = await MemoryDevice.startDevice(restaurant, "kitchen");
  await device.syncClient.stopClient();
  const savedQueries = new SavedQueries(device.storage, systemClock, "kitchen", restaurant.id);
  savedQueries.setResult(
    liveLinesQuery,
    restaurant
      .listDocuments(orderLineCollection)
      .map((data) => ({ data, appliedSequences: [], updatedAt: 0 })),
  );
  await savedQueries.flushResults();
  device.setConnected(false);

  await device.launchApp();

  expect(listLineIds(device, "kitchen")).toEqual(["unserved"]);
});
