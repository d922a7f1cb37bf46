import { isEqual, omit, throttle } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  accountSchema,
  getCurrentMembership,
  type Account,
  type Membership,
} from "@/core/auth/models/account.model";
import { syncAccountProcedure } from "@/core/auth/procedures/auth.procedures";
import type { Unsubscribe } from "./backend";
import { callProcedure } from "./call-procedure";
import { Connection } from "./connection";
import { readStoredValue, writeStoredValue } from "./device-storage";
import { Outbox } from "./outbox";
import { OutboxSender } from "./outbox-sender";
import { restartListenersOnReconnect } from "./restart-on-reconnect";
import { RestaurantClient } from "./restaurant-client";
import { deleteSavedDrafts } from "./saved-drafts";
import { deleteSavedQueries } from "./saved-queries";
import type { ServerClock } from "./server-clock";
import { logBackgroundError, type SyncEnvironment } from "./sync-environment";
import { TaskQueue } from "./task-queue";

const CLAIMS_REPAIR_INTERVAL_MS = 5000;

export interface UserSessionState {
  /** `null` until the account has loaded for the first time on this device. */
  account: Account | null;
  /** `null` when the user has no current restaurant. */
  restaurantClient: RestaurantClient | null;
}

/** The part of the account that a `RestaurantClient` depends on. */
function getClientIdentity(account: Account): Omit<Membership, "restaurantName"> | null {
  const membership = getCurrentMembership(account);
  return membership && omit(membership, ["restaurantName"]);
}

/** A signed-in user. The outbox belongs here, so it keeps sending after access to a restaurant ends. */
export class UserSession {
  readonly store: StoreApi<UserSessionState> = createStore<UserSessionState>(() => ({
    account: null,
    restaurantClient: null,
  }));
  readonly outbox: Outbox;
  readonly connection: Connection;
  private readonly sender: OutboxSender;
  private readonly accountStorageKey: string;
  private readonly accountUpdates = new TaskQueue();
  private unsubscribers: Unsubscribe[] = [];
  private stopRestaurantSync: Unsubscribe | undefined;
  private isStopped = false;

  /** A listener fails when the token's claims disagree with the Staff record. This recomputes both. */
  private readonly repairClaims = throttle(() => {
    const { backend } = this.environment;
    callProcedure(backend, syncAccountProcedure, { restaurantId: null })
      .then(() => backend.getClaims(true))
      .catch(logBackgroundError);
  }, CLAIMS_REPAIR_INTERVAL_MS);

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly clock: ServerClock,
    private readonly deviceId: string,
    readonly userId: string,
  ) {
    this.outbox = new Outbox(environment.storage, userId);
    this.connection = new Connection(environment, clock, userId);
    this.sender = new OutboxSender(
      this.outbox,
      this.connection,
      (entry) => this.store.getState().restaurantClient?.preparePayload(entry) ?? entry.payload,
    );
    this.accountStorageKey = `${userId}/account`;
  }

  async startSync(): Promise<void> {
    const { backend, storage } = this.environment;
    const [savedAccount] = await Promise.all([
      readStoredValue<unknown>(storage, "AppState", this.accountStorageKey),
      this.outbox.loadEntries(),
    ]);
    if (savedAccount) await this.applyAccount(accountSchema.parse(savedAccount));

    this.unsubscribers = [
      this.connection.startHeartbeat(),
      this.sender.startSending(),
      restartListenersOnReconnect(backend, this.connection, this.outbox),
      storage.subscribeToOutbox(() => this.outbox.loadEntries().catch(logBackgroundError)),
      backend.subscribeToAccount(this.userId, (account) => {
        this.accountUpdates.runTask(() => this.handleAccountSnapshot(account)).catch(logBackgroundError);
      }),
    ];
  }

  stopSync(): void {
    this.isStopped = true;
    this.repairClaims.cancel();
    this.stopRestaurantSync?.();
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }

  /** Deletes what the user has read. The outbox and drafts stay for their next sign-in. */
  async deleteSavedReads(): Promise<void> {
    await deleteSavedQueries(this.environment.storage, this.userId);
    await this.environment.storage.deleteItems("AppState", this.accountStorageKey);
  }

  /** The user cannot sign in again, so their drafts are deleted too. */
  async signOutDeletedAccount(): Promise<void> {
    await this.environment.backend.signOut();
    await deleteSavedDrafts(this.environment.storage, this.userId);
  }

  private async handleAccountSnapshot(account: Account | null): Promise<void> {
    const { storage } = this.environment;
    if (!account) return this.signOutDeletedAccount();
    await this.refreshStaleClaims(account).catch(logBackgroundError);
    if (this.isStopped) return;

    const previousMemberships = this.store.getState().account?.memberships ?? [];
    await this.applyAccount(account);
    const restaurantIds = account.memberships.map(({ restaurantId }) => restaurantId);
    for (const { restaurantId } of previousMemberships) {
      if (!restaurantIds.includes(restaurantId)) await deleteSavedQueries(storage, this.userId, restaurantId);
    }
    // Drafts survive a sign-out, so they can belong to a restaurant that `previousMemberships` does not list.
    await deleteSavedDrafts(storage, this.userId, restaurantIds);
    await writeStoredValue(storage, "AppState", this.accountStorageKey, account);
  }

  private async refreshStaleClaims(account: Account): Promise<void> {
    const membership = getCurrentMembership(account);
    const claims = await this.environment.backend.getClaims(false);
    if (claims.restaurantId !== membership?.restaurantId || claims.role !== membership?.role) {
      await this.environment.backend.getClaims(true);
    }
  }

  private async applyAccount(account: Account): Promise<void> {
    const previousAccount = this.store.getState().account;
    if (isEqual(account, previousAccount)) return;
    const membership = getCurrentMembership(account);
    if (previousAccount && isEqual(getClientIdentity(account), getClientIdentity(previousAccount))) {
      this.store.setState({ account });
      return;
    }
    const { environment, clock, connection, outbox, userId, deviceId, repairClaims: onListenerError } = this;
    const restaurantClient =
      membership &&
      new RestaurantClient({
        environment,
        clock,
        connection,
        outbox,
        userId,
        deviceId,
        membership,
        flushOutbox: () => this.sender.flushOutbox(),
        onListenerError,
      });
    this.stopRestaurantSync?.();
    this.stopRestaurantSync = await restaurantClient?.startSync();
    if (this.isStopped) this.stopRestaurantSync?.();
    else this.store.setState({ account, restaurantClient });
  }
}
