import { onTestFinished } from "vitest";
import type { Entity } from "@/core/common/collection";
import type { Query } from "@/core/common/query";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import type { DeviceStorage } from "@/core/sync/device-storage";
import { SyncClient } from "@/core/sync/sync-client";
import { createSqliteStorage } from "@/helpers/adapters/storage/sqlite-storage";
import { MemoryBackend } from "../../support/memory-backend";
import type { MemoryRestaurant } from "../../support/memory-restaurant";
import { createTestId } from "../../support/sample-data";
import { openSqliteDatabase } from "../../support/sqlite-database";
import { waitUntil } from "../../support/wait-until";

/** The real sync client on a real SQLite database, connected to a `MemoryBackend`. */
export class MemoryDevice {
  syncClient!: SyncClient;
  clockErrorMs = 0;
  hardwareId: string | null = "first-phone";
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();

  private constructor(
    private readonly restaurant: MemoryRestaurant,
    readonly backend: MemoryBackend,
    readonly storage: DeviceStorage,
  ) {}

  /** Resolves when the session's queries have loaded and been saved. */
  static async startDevice(restaurant: MemoryRestaurant, userId: string) {
    const storage = await createSqliteStorage(openSqliteDatabase());
    const device = new MemoryDevice(restaurant, new MemoryBackend(restaurant, userId), storage);
    await device.launchApp();
    await waitUntil("the restaurant has loaded", () => device.session && device.client);
    device.client.liveQueries.observeQuery(menuItemsQuery, () => undefined);
    await waitUntil("queries are saved", async () => (await storage.listItems("SavedQuery", "")).length);
    return device;
  }

  /** Starts the app, with no connection, on the database that `sql` creates. */
  static async restoreOfflineDevice(restaurant: MemoryRestaurant, userId: string, sql: string) {
    const database = openSqliteDatabase();
    await database.execAsync(sql);
    const device = new MemoryDevice(
      restaurant,
      new MemoryBackend(restaurant, userId),
      await createSqliteStorage(database),
    );
    device.setConnected(false);
    await device.launchApp();
    return device;
  }

  get session() {
    return this.syncClient.store.getState().session!;
  }

  get client() {
    return this.session.store.getState().restaurantClient!;
  }

  /** Starts an instance of the app. A second call is a second browser tab. */
  async launchApp() {
    const syncClient = await SyncClient.startClient({
      backend: this.backend,
      storage: this.storage,
      deviceClock: { getTime: () => this.restaurant.now + this.clockErrorMs },
      createId: createTestId,
      getHardwareId: async () => this.hardwareId,
      subscribeToNetwork: (listener) => {
        this.networkListeners.add(listener);
        return () => this.networkListeners.delete(listener);
      },
    });
    onTestFinished(() => syncClient.stopClient());
    this.syncClient = syncClient;
  }

  async restartApp() {
    await this.syncClient.stopClient();
    await this.launchApp();
  }

  setConnected(isConnected: boolean) {
    this.backend.isReachable = isConnected;
    for (const listener of this.networkListeners) listener(isConnected);
    this.backend.emitSnapshots();
  }

  readQuery<T extends Entity>(query: Query<T>) {
    return this.client.liveQueries.computeResult(query);
  }

  waitForAnswers() {
    return waitUntil("every command is answered", () =>
      this.session.outbox.getEntries().every(({ outcome }) => outcome),
    );
  }
}
