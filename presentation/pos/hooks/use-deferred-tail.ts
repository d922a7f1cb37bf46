import { useMemo } from "react";
import { useValueAfterFrame } from "@/presentation/theme/hooks/use-value-after-frame";

/** Returns `items`. After a change, those past `headLength` keep their previous values until a deferred render. */
export function useDeferredTail<Item>(items: readonly Item[], headLength: number): readonly Item[] {
  const deferredItems = useValueAfterFrame(items);
  return useMemo(
    () =>
      deferredItems === items
        ? items
        : [...items.slice(0, headLength), ...deferredItems.slice(headLength, items.length)],
    [deferredItems, headLength, items],
  );
}
