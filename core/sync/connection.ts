import { withTimeout } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { CommandEnvelope, CommandResponse } from "@/core/common/command";
import type { Unsubscribe } from "./backend";
import type { ServerClock } from "./server-clock";
import type { SyncEnvironment } from "./sync-environment";

const ONLINE_HEARTBEAT_INTERVAL_MS = 4000;
const OFFLINE_HEARTBEAT_INTERVAL_MS = 1500;
const REQUEST_TIMEOUT_MS = 8000;
const TIMEOUT_PER_COMMAND_MS = 500;

export interface ConnectionState {
  isOnline: boolean;
}

/** Tracks whether the server answers. A heartbeat detects a link that is up but carries no traffic. */
export class Connection {
  readonly store: StoreApi<ConnectionState> = createStore<ConnectionState>(() => ({ isOnline: true }));
  private responseCount = 0;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly clock: ServerClock,
    private readonly userId: string,
  ) {}

  startHeartbeat(): Unsubscribe {
    this.isStarted = true;
    this.sendHeartbeat();
    const unsubscribe = this.environment.subscribeToNetwork((isConnected) => {
      if (!isConnected) this.setOnline(false);
      this.sendHeartbeat();
    });
    return () => {
      this.isStarted = false;
      clearTimeout(this.heartbeatTimer);
      unsubscribe();
    };
  }

  isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  async sendCommands(commands: CommandEnvelope[]): Promise<CommandResponse> {
    // `performance.now()` stops while a phone sleeps, which would understate the round trip.
    const { deviceClock } = this.environment;
    const startedAt = deviceClock.getTime();
    const response = await withTimeout(
      () => this.environment.backend.sendCommands({ userId: this.userId, commands }),
      REQUEST_TIMEOUT_MS + commands.length * TIMEOUT_PER_COMMAND_MS,
    );
    this.responseCount += 1;
    this.clock.recordServerTime(response.serverTime, Math.max(0, deviceClock.getTime() - startedAt));
    this.setOnline(true);
    this.scheduleHeartbeat();
    return response;
  }

  /** Heartbeats may overlap: one that hangs on a dead link must not delay the one that finds it restored. */
  sendHeartbeat(): void {
    if (!this.isStarted) return;
    const responseCountAtStart = this.responseCount;
    this.scheduleHeartbeat();
    this.sendCommands([]).catch(() => {
      if (this.responseCount === responseCountAtStart) this.setOnline(false);
    });
  }

  private scheduleHeartbeat(): void {
    clearTimeout(this.heartbeatTimer);
    if (!this.isStarted) return;
    const intervalMs = this.isOnline() ? ONLINE_HEARTBEAT_INTERVAL_MS : OFFLINE_HEARTBEAT_INTERVAL_MS;
    this.heartbeatTimer = setTimeout(() => this.sendHeartbeat(), intervalMs);
  }

  private setOnline(isOnline: boolean): void {
    if (!this.isStarted || isOnline === this.isOnline()) return;
    this.store.setState({ isOnline });
    this.scheduleHeartbeat();
  }
}
