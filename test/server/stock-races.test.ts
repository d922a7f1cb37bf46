import { range, sortBy } from "es-toolkit";
import { expect, test } from "vitest";
import { adjustStockCommand } from "@/core/menu/commands/adjust-stock.command";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { stockMovementCollection } from "@/core/menu/models/stock-movement.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildLine, buildTakeawayOrder, linkStock } from "../support/sample-data";

async function createRestaurantWithTikkas(portionCount: number) {
  const restaurant = await EmulatorRestaurant.createWithSampleData();
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", portionCount));
  return restaurant;
}

/** Returns `applied` or the rejection code. */
async function trySendTikka(restaurant: EmulatorRestaurant, deviceIndex: number, sequence = 1) {
  const envelope = restaurant.buildEnvelope(
    sendOrderCommand,
    buildTakeawayOrder(`tab-${deviceIndex}`, [buildLine("tikka")]),
  );
  const outcome = await restaurant.sendEnvelope("waiter", {
    ...envelope,
    deviceId: `device-${deviceIndex}`,
    sequence,
  });
  return outcome.status === "applied" ? outcome.status : outcome.rejection.code;
}

test("of two simultaneous sends for the last portion, one is applied and the other is sold out", async () => {
  const restaurant = await createRestaurantWithTikkas(1);

  const results = await Promise.all(range(2).map((deviceIndex) => trySendTikka(restaurant, deviceIndex)));

  expect(results.sort()).toEqual(["applied", "pos.soldOut"]);
});

test("twenty devices that race for 30 portions sell exactly 30", async () => {
  const restaurant = await createRestaurantWithTikkas(30);

  const results = await Promise.all(
    range(20).map(async (deviceIndex) => [
      await trySendTikka(restaurant, deviceIndex, 1),
      await trySendTikka(restaurant, deviceIndex, 2),
    ]),
  );

  expect(results.flat().sort()).toEqual([...Array(30).fill("applied"), ...Array(10).fill("pos.soldOut")]);
  expect(await restaurant.listDocuments(orderLineCollection)).toHaveLength(30);
  expect(await restaurant.getDocument(menuItemCollection, "tikka")).toMatchObject({ available: false });
  const movements = sortBy(await restaurant.listDocuments(stockMovementCollection), ["sequence"]);
  expect(movements.map(({ qtyMilli }) => qtyMilli)).toEqual(range(29_000, -1, -1000));
});

test("an adjustment that races with sends loses no deduction", async () => {
  const restaurant = await createRestaurantWithTikkas(5);

  await Promise.all([
    ...range(5).map((deviceIndex) => trySendTikka(restaurant, deviceIndex)),
    restaurant.runCommand("manager", adjustStockCommand, {
      id: "tikka-stock",
      deltaMilli: 3000,
      reason: "Delivery",
    }),
  ]);

  expect(await restaurant.listDocuments(stockItemCollection)).toMatchObject([{ qtyMilli: 3000 }]);
  expect(await restaurant.getDocument(menuItemCollection, "tikka")).toMatchObject({ available: true });
});
