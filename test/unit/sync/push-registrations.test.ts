import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import type { Outcome } from "@/core/common/command";
import type { Backend } from "@/core/sync/backend";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { waitUntil } from "../../support/wait-until";
import { MemoryDevice } from "./memory-device";

let restaurant: MemoryRestaurant;
let device: MemoryDevice;
let revocations: unknown[];
let failureCount: number;

beforeEach(async () => {
  restaurant = new MemoryRestaurant();
  device = await MemoryDevice.startDevice(restaurant, "waiter");
  revocations = [];
  failureCount = 0;
  vi.spyOn(device.backend as Backend, "callProcedure").mockImplementation(
    async ({ input }): Promise<Outcome> => {
      if (!device.backend.isReachable) {
        failureCount += 1;
        throw new Error("The request did not reach the server");
      }
      revocations.push(input);
      return { status: "applied", result: null };
    },
  );
  await device.syncClient.pushRegistrations.saveRegistration({ pushToken: "token", sound: "pager" });
});

async function signOutOffline() {
  device.setConnected(false);
  await device.backend.signOut();
  await waitUntil("a revocation has failed", () => failureCount > 0);
}

function expectOneRevocation() {
  const { deviceId } = device.syncClient;
  return expect
    .poll(() => revocations)
    .toMatchObject([{ restaurantId: restaurant.id, userId: "waiter", deviceId, pushToken: "token" }]);
}

test("a sign-out revokes the registration", async () => {
  await device.backend.signOut();

  await expectOneRevocation();
});

test("an offline sign-out revokes the registration on reconnecting", async () => {
  await signOutOffline();

  device.setConnected(true);

  await expectOneRevocation();
});

test("an offline sign-out revokes the registration after a restart", async () => {
  await signOutOffline();
  device.backend.isReachable = true;

  await device.restartApp();

  await expectOneRevocation();
});

test("a failed revocation is retried without a network event", async () => {
  vi.useFakeTimers({ shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  await signOutOffline();
  device.backend.isReachable = true;

  await vi.advanceTimersByTimeAsync(30_000);

  await expectOneRevocation();
});

test("a switch to another restaurant revokes the registration", async () => {
  const { store } = device.session;

  store.setState({ account: { ...store.getState().account!, currentRestaurantId: "other" } });

  await expectOneRevocation();
});

test("a restart keeps the signed-in user's registration", async () => {
  await device.restartApp();

  // A save is queued behind the start-up check.
  await device.syncClient.pushRegistrations.saveRegistration({ pushToken: "token", sound: "pager" });
  expect(revocations).toEqual([]);
});
