import { debounce } from "es-toolkit";
import { revokePushTokenProcedure } from "@/core/auth/procedures/auth.procedures";
import { getSenderId } from "@/core/common/sender";
import type { Clock } from "@/core/common/time";
import { deviceCollection, type Device } from "@/core/kitchen/models/device.model";
import type { Unsubscribe } from "./backend";
import { callProcedure } from "./call-procedure";
import { parseStoredValue, writeStoredValue } from "./device-storage";
import { logBackgroundError, type SyncEnvironment } from "./sync-environment";
import { TaskQueue } from "./task-queue";
import type { UserSession } from "./user-session";

const STORAGE_KEY_PREFIX = "pushRegistration/";
const RETRY_DELAY_MS = 30_000;

interface SavedRegistration {
  restaurantId: string;
  userId: string;
  pushToken: string;
}

/** The trailing slash keeps one key from being a prefix of another. */
function getStorageKey({ restaurantId, userId, pushToken }: SavedRegistration): string {
  return `${STORAGE_KEY_PREFIX}${restaurantId}/${userId}/${pushToken}/`;
}

/**
 * Records each push registration of this device in storage, and revokes it once its user or restaurant is no
 * longer the current one. The record outlives an offline sign-out and a restart.
 */
export class PushRegistrations {
  private readonly storageTasks = new TaskQueue();
  private readonly scheduleRetry = debounce(() => this.requestRevocation(), RETRY_DELAY_MS);
  private session: UserSession | null = null;
  private unsubscribeFromSession: Unsubscribe | undefined;
  private unsubscribeFromNetwork: Unsubscribe | undefined;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly clock: Clock,
    private readonly deviceId: string,
  ) {}

  startWatching(session: UserSession | null): void {
    this.stopWatching();
    this.session = session;
    this.unsubscribeFromSession = session?.store.subscribe(() => this.requestRevocation());
    this.unsubscribeFromNetwork = this.environment.subscribeToNetwork((isConnected) => {
      if (isConnected) this.requestRevocation();
    });
    this.requestRevocation();
  }

  stopWatching(): void {
    this.scheduleRetry.cancel();
    this.unsubscribeFromSession?.();
    this.unsubscribeFromNetwork?.();
  }

  /** Writes the signed-in user's registration of this device in their current restaurant. */
  async saveRegistration({ pushToken, sound }: Pick<Device, "pushToken" | "sound">): Promise<void> {
    const client = this.session?.store.getState().restaurantClient;
    if (!client) return;
    const { backend, storage } = this.environment;
    const { restaurantId } = client;
    const userId = client.actor.id;
    const registration: SavedRegistration = { restaurantId, userId, pushToken };
    await this.storageTasks.runTask(() =>
      writeStoredValue(storage, "AppState", getStorageKey(registration), registration),
    );
    const id = getSenderId(userId, this.deviceId);
    const device: Device = { id, userId, pushToken, sound, registeredAt: this.clock.getTime() };
    await backend.writeOwnDocument(restaurantId, deviceCollection, device);
  }

  private requestRevocation(): void {
    this.storageTasks
      .runTask(() => this.revokeStaleRegistrations())
      .catch((error: unknown) => {
        logBackgroundError(error);
        this.scheduleRetry();
      });
  }

  private async revokeStaleRegistrations(): Promise<void> {
    const { backend, storage } = this.environment;
    for (const { key, value } of await storage.listItems("AppState", STORAGE_KEY_PREFIX)) {
      const registration = parseStoredValue<SavedRegistration>(value);
      if (this.isCurrent(registration)) continue;
      const input = { ...registration, deviceId: this.deviceId, requestedAt: this.clock.getTime() };
      await callProcedure(backend, revokePushTokenProcedure, input);
      await storage.deleteItems("AppState", key);
    }
  }

  /** Until the account has loaded, every registration of the signed-in user counts as current. */
  private isCurrent({ userId, restaurantId }: SavedRegistration): boolean {
    if (userId !== this.session?.userId) return false;
    const { account } = this.session.store.getState();
    return account === null || account.currentRestaurantId === restaurantId;
  }
}
