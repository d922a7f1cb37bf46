import { range } from "es-toolkit";
import { beforeAll, expect, test } from "vitest";
import { mergeTabsCommand } from "@/core/adjustments/commands/merge-tabs.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import type { Command } from "@/core/common/command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { deleteRestaurantProcedure } from "@/core/restaurant/procedures/restaurant.procedures";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { removeTableCommand } from "@/core/tables/commands/remove-table.command";
import { executeDeviceCommands } from "@/functions/commands/execute-device-commands";
import { EmulatorRestaurant, runProcedure } from "../support/emulator-restaurant";
import { addTable, buildCashPayment, buildLine, buildTableOrder } from "../support/sample-data";
import { createOwnedRestaurant } from "../support/test-users";

/** A rejected command writes only its receipt and its sender's cursor. */
const BOOKKEEPING_COLLECTIONS = ["receipts", "senderCursors"];

let restaurant: EmulatorRestaurant;
let otherRestaurant: EmulatorRestaurant;
let initialDocuments: unknown;

async function readAllDocuments({ services, id }: EmulatorRestaurant) {
  const reference = services.firestore.doc(`restaurants/${id}`);
  const collections = (await reference.listCollections()).filter(
    (collection) => !BOOKKEEPING_COLLECTIONS.includes(collection.id),
  );
  const results = await Promise.all(collections.map((collection) => collection.get()));
  const snapshots = [await reference.get(), ...results.flatMap(({ docs }) => docs)];
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

function readBothRestaurants() {
  return Promise.all([restaurant, otherRestaurant].map(readAllDocuments));
}

beforeAll(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
  await restaurant.runCommand("owner", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
  otherRestaurant = await EmulatorRestaurant.createWithSampleData();
  await otherRestaurant.writeDocuments((transaction) => addTable(transaction, 7, { id: "other-table" }));
  await otherRestaurant.runCommand(
    "owner",
    sendOrderCommand,
    buildTableOrder("other-tab", [buildLine("tikka", { id: "other-line" })]),
  );
  initialDocuments = await readBothRestaurants();
});

const payment = buildCashPayment("tab", 100);

test.each<[string, Command, unknown, string]>([
  ["an id with a slash", takePaymentCommand, { ...payment, tabId: "tab/payments/other" }, "tabId"],
  ["an unknown field", takePaymentCommand, { ...payment, status: "paid" }, "payload"],
  ["a negative amount", takePaymentCommand, { ...payment, amount: -100 }, "amount"],
  ["a fractional amount", takePaymentCommand, { ...payment, amount: 99.5 }, "amount"],
  [
    "a negative quantity",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("naan", { qty: -1 })]),
    "lines.0.qty",
  ],
  [
    "a price from the device",
    sendOrderCommand,
    { ...buildTableOrder("tab", []), lines: [{ ...buildLine("naan"), unitPrice: 1 }] },
    "lines.0",
  ],
  [
    "101 lines",
    sendOrderCommand,
    buildTableOrder(
      "tab",
      range(101).map(() => buildLine("naan")),
    ),
    "lines",
  ],
])("a payload with %s is rejected by field and changes nothing", async (_fault, command, payload, field) => {
  const outcome = await restaurant.tryCommand("owner", command, payload);

  expect(outcome).toMatchObject({ rejection: { code: "common.invalidInput", params: { field } } });
  expect(await readBothRestaurants()).toEqual(initialDocuments);
});

test("an oversize payload is rejected and changes nothing", async () => {
  const order = buildTableOrder("tab", [buildLine("naan", { note: "x".repeat(2_000_000) })]);

  await expect(restaurant.runCommand("owner", sendOrderCommand, order)).rejects.toThrow(
    "common.payloadTooLarge",
  );
  expect(await readBothRestaurants()).toEqual(initialDocuments);
});

test.each<[string, Command, () => unknown]>([
  ["table", removeTableCommand, () => ({ id: "other-table" })],
  ["line", voidLineCommand, () => ({ lineId: "other-line", qty: 1, reason: "Mistake" })],
  ["tab", mergeTabsCommand, () => ({ sourceTabId: "other-tab", targetTabId: "tab" })],
  ["waiter", deactivateStaffCommand, () => ({ staffId: otherRestaurant.userIds.waiter })],
])("another restaurant's %s is not found and nothing changes", async (_entity, command, buildPayload) => {
  await expect(restaurant.runCommand("owner", command, buildPayload())).rejects.toThrow("common.notFound");
  expect(await readBothRestaurants()).toEqual(initialDocuments);
});

test("creating a restaurant with another's id is rejected and changes nothing", async () => {
  await expect(createOwnedRestaurant(restaurant.userIds.waiter, otherRestaurant.id)).rejects.toThrow(
    "common.alreadyExists",
  );
  expect(await readBothRestaurants()).toEqual(initialDocuments);
});

test.each(["id", "restaurantId", "deviceId"])(
  "an envelope with a slash in %s fails the call",
  async (field) => {
    const userId = restaurant.userIds.owner;
    const envelope = { ...restaurant.buildEnvelope(takePaymentCommand, payment), [field]: "a/b/c" };

    await expect(
      executeDeviceCommands(restaurant.services, userId, { userId, commands: [envelope] }),
    ).rejects.toMatchObject({
      code: "invalid-argument",
      message: expect.stringContaining(field),
    });
  },
);

test("a procedure call with a slash in restaurantId is rejected", async () => {
  const input = { confirmationName: "Demo Restaurant" };

  await expect(
    runProcedure(restaurant.userIds.owner, deleteRestaurantProcedure, input, `${restaurant.id}/tabs/tab`),
  ).rejects.toThrow("common.invalidInput");
});
