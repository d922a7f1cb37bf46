import { useCallback, useSyncExternalStore } from "react";
import { MINUTE_MS, SECOND_MS } from "@/core/common/time";
import { useSyncClient } from "@/presentation/sync/context/app-context";

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** One timer serves all subscribers, so their updates render together. */
function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0)
    tickTimer = setInterval(() => tickListeners.forEach((tickListener) => tickListener()), SECOND_MS);
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Derives a value from the server's time each second. The component renders only when the value changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
): Value {
  const { clock } = useSyncClient();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getTime()));
}

/** The server's time, rounded down to `precisionMs`. */
export function useNow(precisionMs: number = MINUTE_MS): number {
  return useClockValue(useCallback((now) => now - (now % precisionMs), [precisionMs]));
}
