import { noop, range } from "es-toolkit";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { MINUTE_MS } from "@/core/common/time";
import { declineDeliveryOrderCommand } from "@/core/delivery/commands/decline-delivery-order.command";
import { setLinkEnabledCommand } from "@/core/delivery/commands/set-link-enabled.command";
import { deliveryOrderCollection } from "@/core/delivery/models/delivery-order.model";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { ORDER_PRESETS } from "@/dev/fakes/fake-delivery-orders";
import type { DeliveryPlatform } from "@/functions/delivery/delivery-platform";
import { createOpenDeliveryPlatform } from "@/functions/delivery/open-delivery-platform";
import { pollDeliveryLinks } from "@/functions/delivery/poll-delivery-links";
import { POLL_LEASE_MS } from "@/functions/delivery/poll-link";
import { preparePollingRound, TestStore } from "../support/fake-delivery";
import { devServerUrl, getTestServices } from "../support/test-stack";
import { waitUntil } from "../support/wait-until";

const services = getTestServices();
const platform = services.deliveryPlatforms.A!;

let store: TestStore;
beforeEach(async () => {
  store = await TestStore.createLinked();
});
afterEach(() => store.removeLink());

const listTabs = () => store.restaurant.listDocuments(tabCollection);
const listOrders = () => store.restaurant.listDocuments(deliveryOrderCollection);
const listLines = () => store.restaurant.listDocuments(orderLineCollection);
const advanceClock = (durationMs: number) => services.clock.setTime(services.clock.getTime() + durationMs);

function overridePlatform(methods: Partial<DeliveryPlatform>) {
  return {
    ...services,
    deliveryPlatforms: { ...services.deliveryPlatforms, A: { ...platform, ...methods } },
  };
}

/** Services whose `getOrder` blocks for `store` until `resume` is called. */
function blockOrderFetches() {
  let resume = noop;
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  let blockedCount = 0;
  const blockedServices = overridePlatform({
    async getOrder(credentials, externalId, currency) {
      if (credentials.storeId === store.id) {
        blockedCount += 1;
        await resumption;
      }
      return platform.getOrder(credentials, externalId, currency);
    },
  });
  const waitUntilBlocked = (count: number) =>
    waitUntil(`${count} fetches are blocked`, () => blockedCount === count);
  return { blockedServices, waitUntilBlocked, resume };
}

async function importOrder(options = ORDER_PRESETS.Prepaid) {
  const orderId = await store.placeOrder(options);
  await store.runPoll();
  return orderId;
}

test("an empty poll records its time and no error", async () => {
  await store.runPoll();
  expect(await store.getLink()).toMatchObject({ lastPolledAt: expect.any(Number), lastError: null });
});

describe("a round", () => {
  test("imports and confirms the orders of every link", async () => {
    const round = await preparePollingRound(3);
    const orderIds = await round.placeOrders();
    await round.runRound();
    await round.removeLinks();
    const histories = await Promise.all(
      round.stores.map((linked, index) => linked.getHistory(orderIds[index]!)),
    );
    expect(histories).toEqual(range(3).map(() => ["CREATED", "CONFIRMED"]));
  });

  test("skips a disabled link", async () => {
    await store.restaurant.runCommand("manager", setLinkEnabledCommand, { platform: "A", enabled: false });
    await store.placeOrder();
    await pollDeliveryLinks(services);
    expect(await listOrders()).toEqual([]);
  });

  test("serves other stores while one is slow", async () => {
    const otherStore = await TestStore.createLinked();
    await Promise.all([store.placeOrder(), otherStore.placeOrder()]);
    const { blockedServices, resume } = blockOrderFetches();
    const round = pollDeliveryLinks(blockedServices);
    await waitUntil("the other store is polled", async () => (await otherStore.getLink()).lastPolledAt);
    expect(await otherStore.restaurant.listDocuments(tabCollection)).toHaveLength(1);
    resume();
    await round;
    await otherStore.removeLink();
  });
});

describe("de-duplication", () => {
  test("a poll skips a link that another poll holds", async () => {
    await store.placeOrder();
    const { blockedServices, waitUntilBlocked, resume } = blockOrderFetches();
    const firstPoll = store.runPoll(blockedServices);
    await waitUntilBlocked(1);
    expect(await store.runPoll()).toBe(false);
    resume();
    await firstPoll;
  });

  test("two polls that race past an expired lease create one tab", async () => {
    await store.placeOrder();
    const { blockedServices, waitUntilBlocked, resume } = blockOrderFetches();
    const firstPoll = store.runPoll(blockedServices);
    await waitUntilBlocked(1);
    advanceClock(POLL_LEASE_MS);
    const secondPoll = store.runPoll(blockedServices);
    await waitUntilBlocked(2);
    resume();
    await Promise.all([firstPoll, secondPoll]);
    expect(await listTabs()).toMatchObject([{ lineCount: 2, paid: 74_100 }]);
    expect((await store.getLink()).lastError).toBeNull();
  });

  test("a poll that fails between storing and acknowledging leaves one tab", async () => {
    await store.placeOrder();
    await store.runPoll(
      overridePlatform({ acknowledgeEvents: () => Promise.reject(new Error("Terminated")) }),
    );
    expect(await store.listUnacknowledgedTypes()).toContain("CREATED");
    await store.runPoll();
    expect(await listTabs()).toHaveLength(1);
    expect(await store.listUnacknowledgedTypes()).toEqual([]);
  });

  test("two platforms that use one order id get a tab each", async () => {
    const otherStore = await TestStore.createLinked(store.restaurant, "B");
    await otherStore.placeOrder({ overrides: { id: await importOrder() } });
    await otherStore.runPoll();
    await otherStore.removeLink();
    expect(await listTabs()).toMatchObject([{ source: "deliveryA" }, { source: "deliveryB" }]);
  });
});

describe("events", () => {
  test("a later poll's cancellation of an imported order reaches the kitchen", async () => {
    await store.publishEvents(await importOrder(), "CREATED", "CANCELLED");
    await store.runPoll();
    const expectedLine = { voided: true, isVoidUnacknowledged: true, isLive: true };
    expect(await listLines()).toMatchObject([expectedLine, expectedLine]);
  });

  test("events out of order import the order", async () => {
    await store.publishEvents(await store.addOrder(), "PICKUP_AREA_ASSIGNED", "CREATED");
    await store.runPoll();
    expect(await listTabs()).toHaveLength(1);
  });

  test("an order whose cancellation came in an earlier poll is never cooked", async () => {
    const orderId = await store.addOrder();
    for (const eventType of ["CANCELLED", "CREATED"]) {
      await store.publishEvents(orderId, eventType);
      await store.runPoll();
    }
    expect(await listOrders()).toMatchObject([{ status: "cancelled" }]);
    expect(await listLines()).toEqual([]);
  });

  test("250 events in one poll are all stored and acknowledged", async () => {
    const eventTypes = ["CREATED", "PREPARING", "CREATED", "A_FUTURE_TYPE", "CONFIRMED"];
    await Promise.all(range(50).map(async () => store.publishEvents(await store.addOrder(), ...eventTypes)));
    await store.runPoll();
    expect(await listTabs()).toHaveLength(50);
    expect(await store.listUnacknowledgedTypes()).toEqual([]);
  });

  test("a malformed order waits as unreadable and does not block the next", async () => {
    await store.placeOrder(ORDER_PRESETS.Malformed);
    await importOrder();
    expect(await listTabs()).toHaveLength(1);
    expect(await listOrders()).toContainEqual(
      expect.objectContaining({ status: "waiting", holdCause: "unreadable" }),
    );
  });

  test("an order that the platform does not serve is retried, then waits as unreadable", async () => {
    await store.publishEvents("missing-order", "CREATED");
    await store.runPoll();
    expect(await store.listUnacknowledgedTypes()).toEqual(["CREATED"]);
    advanceClock(4 * MINUTE_MS);
    await store.runPoll();
    expect(await listOrders()).toMatchObject([{ holdCause: "unreadable" }]);
  });
});

describe("failures", () => {
  test.each([
    ["429", "rateLimited", undefined],
    ["503", "unavailable", undefined],
    ["revoked", "invalidCredentials", undefined],
    ["timeout", "timeout", 100],
  ] as const)(
    "after %s the link shows %s, and a later poll imports the order",
    async (mode, lastError, timeoutMs) => {
      await store.placeOrder();
      await store.setFailureMode(mode);
      await store.runPoll(
        overridePlatform(createOpenDeliveryPlatform(`${devServerUrl}/delivery/A`, timeoutMs)),
      );
      expect(await store.getLink()).toMatchObject({ lastError });

      await store.setFailureMode("none");
      advanceClock(MINUTE_MS);
      await store.runPoll();
      expect(await store.getLink()).toMatchObject({ lastError: null });
      expect(await listTabs()).toHaveLength(1);
    },
  );

  test("no poll runs before Retry-After has passed", async () => {
    await store.setFailureMode("429");
    await store.runPoll();
    expect(await store.runPoll()).toBe(false);
  });

  test("an expired token is renewed within the poll", async () => {
    await store.expireTokens();
    await importOrder();
    expect(await listTabs()).toHaveLength(1);
  });
});

describe("reports", () => {
  async function markEveryLineReady() {
    const lineIds = (await listLines()).map(({ id }) => id);
    await store.restaurant.runCommand("kitchen", advanceLinesCommand, { lineIds, status: "ready" });
  }

  function waitForEvent(orderId: string, eventType: string) {
    return waitUntil(`the platform has ${eventType}`, async () =>
      (await store.getHistory(orderId))?.includes(eventType),
    );
  }

  test("ready reaches the platform without a poll", async () => {
    const orderId = await importOrder();
    await markEveryLineReady();
    await waitForEvent(orderId, "READY_FOR_PICKUP");
  });

  test.each(["503", "timeout"] as const)(
    "a cook's tap succeeds despite a %s, and the next poll reports it",
    async (mode) => {
      const orderId = await importOrder();
      await store.setFailureMode(mode);
      await markEveryLineReady();
      await store.setFailureMode("none");
      await store.runPoll();
      expect(await store.getHistory(orderId)).toEqual(["CREATED", "CONFIRMED", "READY_FOR_PICKUP"]);
    },
  );

  test.each([
    ["CANCELLED", { status: "cancelled" }],
    ["CANCELLATION_REQUEST_DENIED", { status: "waiting", holdCause: "declineRefused" }],
  ])("a decline that is answered with %s leaves the order %o", async (eventType, expected) => {
    const orderId = await importOrder(ORDER_PRESETS.Scheduled);
    const [order] = await listOrders();
    await store.restaurant.runCommand("waiter", declineDeliveryOrderCommand, { id: order!.id });
    await waitForEvent(orderId, "CANCELLATION_REQUESTED");
    await store.publishEvents(orderId, eventType);
    await store.runPoll();
    expect(await listOrders()).toMatchObject([expected]);
  });
});
