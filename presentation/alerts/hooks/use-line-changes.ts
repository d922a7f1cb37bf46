import { useEffect, useEffectEvent } from "react";
import type { LineChange } from "@/core/kitchen/rules/line-events";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { observeLineChanges } from "../lib/observe-line-changes";

/** Calls `listener` for changes to the live order lines after mount. It causes no render. */
export function useLineChanges(listener: (changes: LineChange[]) => void): void {
  const { clock } = useSyncClient();
  const { liveQueries } = useRestaurantClient();
  const handleChanges = useEffectEvent(listener);
  useEffect(
    () => observeLineChanges(liveQueries, clock, (changes) => handleChanges(changes)),
    [clock, liveQueries],
  );
}
