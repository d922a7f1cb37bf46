import { beforeEach, describe, expect, test, vi } from "vitest";
import { revokePushTokenProcedure } from "@/core/auth/procedures/auth.procedures";
import { getCollectionPath } from "@/core/common/collection";
import type { Role } from "@/core/common/permissions";
import { getSenderId } from "@/core/common/sender";
import { deviceCollection } from "@/core/kitchen/models/device.model";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { executeDeviceCommand } from "@/functions/commands/execute-device-commands";
import type { PushSender } from "@/functions/push/push-sender";
import { EmulatorRestaurant, runProcedure } from "../support/emulator-restaurant";
import { buildLine, buildTableOrder } from "../support/sample-data";

const ORDER = buildTableOrder("tab", [buildLine("naan", { id: "line", qty: 2 })]);

let restaurant: EmulatorRestaurant;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
});

test("two cooks who tap a ticket at once move it one step", async () => {
  await restaurant.runCommand("waiter", sendOrderCommand, ORDER);
  const startTicket = () =>
    restaurant.runCommand("kitchen", advanceLinesCommand, { lineIds: ["line"], status: "preparing" });

  await Promise.all([startTicket(), startTicket()]);

  expect(await restaurant.getDocument(orderLineCollection, "line")).toMatchObject({ status: "preparing" });
});

describe("push alerts", () => {
  const sendMessages = vi.fn<PushSender["sendMessages"]>();

  beforeEach(() => {
    sendMessages.mockReset();
  });

  function registerDevice(role: Role, pushToken: string, registeredAt = 0) {
    const userId = restaurant.userIds[role];
    const device = { id: getSenderId(userId, "device"), userId, pushToken, sound: "pager", registeredAt };
    const collectionPath = getCollectionPath(restaurant.id, deviceCollection.name);
    return restaurant.services.firestore.collection(collectionPath).doc(device.id).set(device);
  }

  /** Every call sends the same command from the waiter's device. */
  function sendOrder() {
    const envelope = {
      ...restaurant.buildEnvelope(sendOrderCommand, ORDER),
      id: "command",
      deviceId: "device",
    };
    return executeDeviceCommand(
      { ...restaurant.services, pushSender: { sendMessages } },
      restaurant.userIds.waiter,
      envelope,
    );
  }

  test("a send alerts a cook's device with its own sound", async () => {
    await registerDevice("kitchen", "cook-token");
    await sendOrder();

    expect(sendMessages.mock.lastCall?.[0]).toMatchObject([
      { pushToken: "cook-token", sound: "pager", alert: { tabId: "tab", summary: "2 × Butter Naan" } },
    ]);
  });

  test("a send repeated after a lost reply alerts once", async () => {
    await registerDevice("kitchen", "cook-token");
    await sendOrder();
    await sendOrder();

    expect(sendMessages).toHaveBeenCalledOnce();
  });

  test("the sending device is not alerted, even if another user registered it earlier", async () => {
    await registerDevice("manager", "shared-token", 1);
    await registerDevice("waiter", "shared-token", 2);
    await registerDevice("kitchen", "cook-token");
    await sendOrder();

    expect(sendMessages.mock.lastCall?.[0]).toMatchObject([{ pushToken: "cook-token" }]);
  });

  test("a signed-out device is not alerted", async () => {
    await registerDevice("manager", "");
    await registerDevice("kitchen", "cook-token");
    await sendOrder();

    expect(sendMessages.mock.lastCall?.[0]).toMatchObject([{ pushToken: "cook-token" }]);
  });

  test.each([
    ["with the device's token stops its alerts", "cook-token", 10, 0],
    ["with another token changes nothing", "other-token", 10, 1],
    ["that is older than the registration changes nothing", "cook-token", 9, 1],
  ])("a signed-out revocation %s", async (_name, pushToken, requestedAt, expectedCallCount) => {
    await registerDevice("kitchen", "cook-token", 10);
    const registration = {
      restaurantId: restaurant.id,
      userId: restaurant.userIds.kitchen,
      deviceId: "device",
    };

    await runProcedure(undefined, revokePushTokenProcedure, { ...registration, pushToken, requestedAt });
    await sendOrder();

    expect(sendMessages).toHaveBeenCalledTimes(expectedCallCount);
  });

  test.each([
    ["fails", () => Promise.reject(new Error("The push service is unavailable"))],
    ["never answers", () => new Promise<void>(() => undefined)],
  ])("an order is applied when the push service %s", async (_name, implementation) => {
    await registerDevice("kitchen", "cook-token");
    sendMessages.mockImplementation(implementation);

    expect(await sendOrder()).toMatchObject({ status: "applied" });
  });
});
