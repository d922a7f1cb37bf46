import { useEffect, useEffectEvent } from "react";
import type { LineChange } from "@/core/kitchen/rules/line-events";
import { useSessionLinesQuery } from "@/presentation/orders/hooks/use-session-lines-query";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { observeLineChanges } from "../lib/observe-line-changes";

/** Calls `listener` for changes to the live order lines after mount. It causes no render. */
export function useLineChanges(listener: (changes: LineChange[]) => void): void {
  const { clock } = useSyncClient();
  const { liveQueries } = useRestaurantClient();
  const linesQuery = useSessionLinesQuery();
  const handleChanges = useEffectEvent(listener);
  useEffect(
    () => observeLineChanges(liveQueries, linesQuery, clock, (changes) => handleChanges(changes)),
    [clock, linesQuery, liveQueries],
  );
}
