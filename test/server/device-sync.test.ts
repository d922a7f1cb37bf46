import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { getCollectionPath } from "@/core/common/collection";
import { recordTombstones } from "@/core/common/tombstone";
import { HOUR_MS } from "@/core/common/time";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { EmulatorDevice } from "../support/emulator-device";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { FaultProxy, REQUEST_FAULTS } from "../support/fault-proxy";
import { buildLine, buildTableOrder } from "../support/sample-data";
import { waitUntil } from "../support/wait-until";

const POLL_OPTIONS = { timeout: 60_000 };

let restaurant: EmulatorRestaurant;
let proxy: FaultProxy;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
  proxy = new FaultProxy();
});

async function startWaiterDevice() {
  const device = await EmulatorDevice.startDevice(restaurant.userIds.waiter, await proxy.startProxy());
  onTestFinished(async () => {
    await device.stopDevice();
    proxy.stopProxy();
  });
  return device;
}

function sendTwoNaan(device: EmulatorDevice) {
  return device.client.enqueueCommand(
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("naan", { qty: 2 })]),
  );
}

function waitForEmptyOutbox(device: EmulatorDevice) {
  return waitUntil(
    "the outbox is empty",
    () => device.session.outbox.getEntries().length === 0,
    POLL_OPTIONS.timeout,
  );
}

test.each(REQUEST_FAULTS)("a send that meets the fault %s is stored once", async (fault) => {
  const device = await startWaiterDevice();
  proxy.chooseRequestFault = () => (proxy.faultCount === 0 ? fault : null);
  await sendTwoNaan(device);
  await waitForEmptyOutbox(device);
  expect(await restaurant.listDocuments(orderLineCollection)).toMatchObject([{ qty: 2 }]);
});

test.each(["cut", "stalled"] as const)(
  "a %s link is detected, and the queue replays when it returns",
  async (linkState) => {
    const device = await startWaiterDevice();
    proxy.setLinkState(linkState);
    await sendTwoNaan(device);
    await expect.poll(() => device.session.connection.isOnline(), POLL_OPTIONS).toBe(false);
    proxy.setLinkState("up");
    await waitForEmptyOutbox(device);
    expect(await restaurant.listDocuments(orderLineCollection)).toMatchObject([{ qty: 2 }]);
  },
);

test("a token that expires during an outage is refreshed, and the queue replays", async () => {
  const device = await startWaiterDevice();
  proxy.setLinkState("cut");
  await sendTwoNaan(device);
  const claims = { restaurantId: restaurant.id, role: "waiter", isRefreshed: true };
  await restaurant.services.auth.setCustomUserClaims(restaurant.userIds.waiter, claims);
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 2 * HOUR_MS, shouldAdvanceTime: true });
  onTestFinished(() => {
    vi.useRealTimers();
  });

  proxy.setLinkState("up");
  await waitForEmptyOutbox(device);
  vi.useRealTimers();

  expect(await device.environment.backend.getClaims(false)).toMatchObject(claims);
  expect(await restaurant.listDocuments(orderLineCollection)).toHaveLength(1);
});

describe("after a restart with a saved menu", () => {
  let device: EmulatorDevice;
  let menuReadCounts: number[];

  beforeEach(async () => {
    // Changes from the minute before a save are read again, so the menu must be older than that.
    restaurant.services.clock.setTime(Date.now() + HOUR_MS);
    device = await EmulatorDevice.startDevice(restaurant.userIds.waiter, undefined, HOUR_MS);
    onTestFinished(() => device.stopDevice());
    const { backend, storage } = device.environment;
    await waitUntil("the menu is saved", async () =>
      (await storage.listItems("SavedQuery", "")).some(({ key }) => key.endsWith("/menuItems")),
    );
    await device.syncClient.stopClient();

    menuReadCounts = [];
    const { subscribeToQuery } = backend;
    vi.spyOn(backend, "subscribeToQuery").mockImplementation((restaurantId, query, listener) =>
      subscribeToQuery(restaurantId, query, {
        ...listener,
        onSnapshot: (documents) => {
          if (query.collection === menuItemCollection) menuReadCounts.push(documents.length);
          listener.onSnapshot(documents);
        },
      }),
    );
  });

  const findDish = (itemId: string) => device.readDocuments(menuItemsQuery).find(({ id }) => id === itemId);

  test("an unchanged menu is not read again", async () => {
    await device.restartApp();
    await expect.poll(() => menuReadCounts[0], POLL_OPTIONS).toBe(0);
    expect(device.readDocuments(menuItemsQuery)).toHaveLength(6);
  });

  test("a dish edited meanwhile is updated", async () => {
    await restaurant.writeDocuments((transaction) =>
      transaction.update(menuItemCollection, "naan", { basePrice: 5500 }),
    );
    await device.restartApp();
    await expect.poll(() => findDish("naan")?.basePrice, POLL_OPTIONS).toBe(5500);
  });

  test("a dish deleted meanwhile disappears", async () => {
    await restaurant.writeDocuments((transaction) => {
      transaction.delete(menuItemCollection, "naan");
      recordTombstones(transaction, "deletion");
    });
    await device.restartApp();
    await expect.poll(() => findDish("naan"), POLL_OPTIONS).toBeUndefined();
  });
});

test("a document that fails its schema does not hide the others in its snapshot", async () => {
  const device = await startWaiterDevice();
  vi.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const { firestore } = restaurant.services;
  const getItemReference = (id: string) =>
    firestore.collection(getCollectionPath(restaurant.id, menuItemCollection.name)).doc(id);

  await firestore
    .batch()
    .update(getItemReference("cola"), { diet: "unknown-to-this-release" })
    .update(getItemReference("dal"), { name: "Dal Tadka" })
    .commit();

  await expect
    .poll(() => device.readDocuments(menuItemsQuery).map(({ name }) => name), POLL_OPTIONS)
    .toContain("Dal Tadka");
});
