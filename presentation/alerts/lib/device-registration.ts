import { withTimeout } from "es-toolkit";
import { getSenderId } from "@/core/common/sender";
import { deviceCollection, type Device } from "@/core/kitchen/models/device.model";
import type { SyncClient } from "@/core/sync/sync-client";
import { logBackgroundError } from "@/core/sync/sync-environment";

const CLEAR_TIMEOUT_MS = 1500;

/** Writes the signed-in user's registration of this device in their current restaurant. */
export async function saveRegistration(
  { store, environment, deviceId, clock }: SyncClient,
  fields: Pick<Device, "pushToken" | "sound">,
): Promise<void> {
  const client = store.getState().session?.store.getState().restaurantClient;
  if (!client) return;
  const userId = client.actor.id;
  const device: Device = {
    ...fields,
    id: getSenderId(userId, deviceId),
    userId,
    registeredAt: clock.getTime(),
  };
  await environment.backend.writeOwnDocument(client.restaurantId, deviceCollection, device);
}

/** Stops push alerts to this device. Best effort: it never throws, and it gives up when offline. */
export function clearRegistration(syncClient: SyncClient): Promise<void> {
  const clearToken = (): Promise<void> => saveRegistration(syncClient, { pushToken: "", sound: "silent" });
  return withTimeout(clearToken, CLEAR_TIMEOUT_MS).catch(logBackgroundError);
}
