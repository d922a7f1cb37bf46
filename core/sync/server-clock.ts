import { SECOND_MS, type Clock } from "@/core/common/time";
import { readStoredValue, writeStoredValue } from "./device-storage";
import { logBackgroundError, type SyncEnvironment } from "./sync-environment";

const OFFSET_STORAGE_KEY = "clockOffsetMs";

/** The device's clock, corrected by its last measured offset from the server's. */
export class ServerClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly environment: SyncEnvironment) {}

  async loadOffset(): Promise<void> {
    this.offsetMs =
      (await readStoredValue<number>(this.environment.storage, "AppState", OFFSET_STORAGE_KEY)) ?? 0;
  }

  getTime(): number {
    return this.environment.deviceClock.getTime() + this.offsetMs;
  }

  /** Ignores a difference that the request's duration could explain, so timers do not jitter. */
  recordServerTime(serverTime: number, roundTripMs: number): void {
    const errorMs = Math.round(serverTime + roundTripMs / 2 - this.getTime());
    if (Math.abs(errorMs) <= roundTripMs / 2 + SECOND_MS) return;
    this.offsetMs += errorMs;
    writeStoredValue(this.environment.storage, "AppState", OFFSET_STORAGE_KEY, this.offsetMs).catch(
      logBackgroundError,
    );
  }
}
