import type { Clock } from "@/core/common/time";

/**
 * Returns a getter for the time of this call on `clock`. It subtracts the elapsed monotonic time on each read,
 * because the first heartbeat may correct `clock` after the call.
 */
export function captureStartTime(clock: Clock): () => number {
  const monotonicStart = performance.now();
  return () => clock.getTime() - (performance.now() - monotonicStart);
}
