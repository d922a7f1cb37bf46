import { MINUTE_MS } from "@/core/common/time";
import { formatDuration } from "../lib/format-time";
import { useClockValue } from "./use-now";

/** The time since `startedAt`, as text that changes once a minute. */
export function useElapsedTime(startedAt: number): string {
  const minuteCount = useClockValue((now) => Math.floor((now - startedAt) / MINUTE_MS));
  return formatDuration(minuteCount * MINUTE_MS);
}
