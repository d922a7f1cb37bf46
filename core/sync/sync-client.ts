import { createStore, type StoreApi } from "zustand/vanilla";
import type { Unsubscribe } from "./backend";
import { loadDeviceId } from "./device-id";
import { readStoredValue, writeStoredValue, type DeviceStorage } from "./device-storage";
import { PushRegistrations } from "./push-registrations";
import { ServerClock } from "./server-clock";
import { logBackgroundError, type SyncEnvironment } from "./sync-environment";
import { TaskQueue } from "./task-queue";
import { UserSession } from "./user-session";

const USER_ID_KEY = "signedInUserId";

export function readSavedUserId(storage: DeviceStorage): Promise<string | null> {
  return readStoredValue<string>(storage, "AppState", USER_ID_KEY);
}

export interface SyncClientState {
  /** `null` when signed out. */
  session: UserSession | null;
}

/** The root of the sync layer. It keeps one `UserSession` for whoever is signed in. */
export class SyncClient {
  readonly store: StoreApi<SyncClientState> = createStore<SyncClientState>(() => ({ session: null }));
  readonly pushRegistrations: PushRegistrations;
  private readonly userChanges = new TaskQueue();
  private unsubscribeFromUser: Unsubscribe | undefined;

  private constructor(
    readonly environment: SyncEnvironment,
    readonly clock: ServerClock,
    readonly deviceId: string,
  ) {
    this.pushRegistrations = new PushRegistrations(environment, clock, deviceId);
  }

  /** Restores the last session from storage. Firebase Auth confirms it later, since it waits for the network. */
  static async startClient(environment: SyncEnvironment): Promise<SyncClient> {
    const { backend, storage } = environment;
    const clock = new ServerClock(environment);
    const [deviceId, savedUserId] = await Promise.all([
      loadDeviceId(environment),
      readSavedUserId(storage),
      clock.loadOffset(),
    ]);

    const client = new SyncClient(environment, clock, deviceId);
    if (savedUserId) await client.switchUser(savedUserId);
    else client.pushRegistrations.startWatching(null);
    const firstAuthState = new Promise<void>((resolve) => {
      client.unsubscribeFromUser = backend.subscribeToUserId((userId) => {
        client.userChanges
          .runTask(() => client.switchUser(userId))
          .catch(logBackgroundError)
          .finally(resolve);
      });
    });
    // Without a saved session, only Firebase Auth knows whether the sign-in screen is due.
    if (!savedUserId) await firstAuthState;
    return client;
  }

  stopClient(): Promise<void> {
    this.unsubscribeFromUser?.();
    return this.userChanges.runTask(async () => {
      this.pushRegistrations.stopWatching();
      this.store.getState().session?.stopSync();
    });
  }

  private async switchUser(userId: string | null): Promise<void> {
    const previousSession = this.store.getState().session;
    if (userId === (previousSession?.userId ?? null)) return;
    previousSession?.stopSync();

    const session = userId ? new UserSession(this.environment, this.clock, this.deviceId, userId) : null;
    await session?.startSync();
    this.pushRegistrations.startWatching(session);
    this.store.setState({ session });
    writeStoredValue(this.environment.storage, "AppState", USER_ID_KEY, userId).catch(logBackgroundError);
    await previousSession?.deleteSavedReads();
  }
}
