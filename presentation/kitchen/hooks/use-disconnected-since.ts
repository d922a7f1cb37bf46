import { useEffect, useState } from "react";
import { useSessionLinesQuery } from "@/presentation/orders/hooks/use-session-lines-query";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";

/** A listener is briefly stale at start-up, which is not an outage. */
const STALE_GRACE_PERIOD_MS = 8000;

/** Returns when the heartbeat or the listener on order lines failed, or `null` while both work. */
export function useDisconnectedSince(): number | null {
  const { clock } = useSyncClient();
  const isOnline = useIsOnline();
  const isStale = useLiveValue(useSessionLinesQuery(), (result) => result.isStale);
  const isConnected = isOnline && !isStale;
  const [disconnectedSince, setDisconnectedSince] = useState<number | null>(null);
  if (isConnected && disconnectedSince !== null) setDisconnectedSince(null);

  useEffect(() => {
    if (isConnected) return;
    const failedAt = clock.getTime();
    const delayMs = isOnline ? STALE_GRACE_PERIOD_MS : 0;
    const timer = setTimeout(() => setDisconnectedSince((previous) => previous ?? failedAt), delayMs);
    return () => clearTimeout(timer);
  }, [clock, isConnected, isOnline]);

  return disconnectedSince;
}
