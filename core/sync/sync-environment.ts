import type { Clock } from "@/core/common/time";
import type { Backend, Unsubscribe } from "./backend";
import type { DeviceStorage } from "./device-storage";

/** The dependencies of the sync layer, which itself imports no React Native or browser API. */
export interface SyncEnvironment {
  backend: Backend;
  storage: DeviceStorage;
  deviceClock: Clock;
  createId(): string;
  /** An id that a backup does not carry to another device, or `null` if the platform gives none now. */
  getHardwareId(): Promise<string | null>;
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** For background work that is retried later and has no caller to report to. */
export function logBackgroundError(error: unknown): void {
  console.warn("Background task failed", error);
}
