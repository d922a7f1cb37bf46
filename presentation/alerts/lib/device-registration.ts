import { withTimeout } from "es-toolkit";
import { getSenderId } from "@/core/common/sender";
import { deviceCollection, type Device } from "@/core/kitchen/models/device.model";
import type { SyncClient } from "@/core/sync/sync-client";
import { logBackgroundError } from "@/core/sync/sync-environment";

const CLEAR_TIMEOUT_MS = 1500;

type Registration = Pick<Device, "pushToken" | "sound">;

const latestRegistrations = new WeakMap<SyncClient, Registration>();

/** Writes the signed-in user's registration of this device in their current restaurant. */
export async function saveRegistration(syncClient: SyncClient, registration: Registration): Promise<void> {
  const { store, environment, deviceId, clock } = syncClient;
  const client = store.getState().session?.store.getState().restaurantClient;
  if (!client) return;
  latestRegistrations.set(syncClient, registration);
  const userId = client.actor.id;
  const device: Device = {
    ...registration,
    id: getSenderId(userId, deviceId),
    userId,
    registeredAt: clock.getTime(),
  };
  await environment.backend.writeOwnDocument(client.restaurantId, deviceCollection, device);
}

/** Stops push alerts to this device. It never throws. Offline, it resolves after `CLEAR_TIMEOUT_MS`. */
export function clearRegistration(syncClient: SyncClient): Promise<void> {
  const clearToken = (): Promise<void> => saveRegistration(syncClient, { pushToken: "", sound: "silent" });
  return withTimeout(clearToken, CLEAR_TIMEOUT_MS).catch(logBackgroundError);
}

/**
 * Clears the registration before `switchRestaurant` runs, because the rules allow the write only in the current
 * restaurant. Restores it if `switchRestaurant` throws.
 */
export async function clearRegistrationForSwitch(
  syncClient: SyncClient,
  switchRestaurant: () => Promise<unknown>,
): Promise<void> {
  const registration = latestRegistrations.get(syncClient);
  if (registration) await clearRegistration(syncClient);
  try {
    await switchRestaurant();
  } catch (error) {
    if (registration) saveRegistration(syncClient, registration).catch(logBackgroundError);
    throw error;
  }
}
