import type { Clock } from "@/core/common/time";

/**
 * Returns a getter for the time of this call on `clock`. It subtracts the elapsed device time on each read,
 * because the first heartbeat may correct `clock` after the call. `performance.now()` stops while a phone sleeps.
 */
export function captureStartTime(clock: Clock): () => number {
  const deviceStartTime = Date.now();
  return () => clock.getTime() - (Date.now() - deviceStartTime);
}
