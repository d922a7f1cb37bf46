import { beforeEach, expect, test } from "vitest";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine, buildTableOrder } from "../../support/sample-data";
import { waitUntil } from "../../support/wait-until";
import { MemoryDevice } from "./memory-device";

let restaurant: MemoryRestaurant;
let device: MemoryDevice;

beforeEach(async () => {
  restaurant = new MemoryRestaurant();
  device = await MemoryDevice.startDevice(restaurant, "waiter");
});

test.each([
  ["first-phone", true],
  [null, true],
  ["second-phone", false],
])("with hardware id %s, a restart keeps the device id: %s", async (hardwareId, isKept) => {
  const previousDeviceId = device.syncClient.deviceId;
  device.hardwareId = hardwareId;
  await device.restartApp();
  expect(device.syncClient.deviceId === previousDeviceId).toBe(isKept);
});

test("a command restored from another device's backup is applied once and leaves the outbox", async () => {
  device.setConnected(false);
  await device.client.enqueueCommand(sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));
  device.hardwareId = "second-phone";
  await device.restartApp();

  device.setConnected(true);

  await waitUntil("the outbox is empty", () => device.session.outbox.getEntries().length === 0);
  expect(restaurant.listDocuments(orderLineCollection)).toHaveLength(1);
});
