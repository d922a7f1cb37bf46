import { useLayoutEffect, useRef } from "react";
import type { GestureResponderEvent } from "react-native";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isRepeatedTap, TAP_GUARD_MS } from "../lib/repeated-tap";

/**
 * Returns a predicate that is false for a tap which the cook cannot have meant for `ticket` as it is now:
 * the second half of a double tap, or a tap just after another cook changed its status.
 */
export function useTapGuard({ id, status }: Ticket): (event: GestureResponderEvent) => boolean {
  const lastChangeRef = useRef({ id, status, changedAt: -Infinity });

  useLayoutEffect(() => {
    // The list recycles a card for other tickets, which is not a status change.
    const hasStatusChanged = lastChangeRef.current.id === id && lastChangeRef.current.status !== status;
    lastChangeRef.current = { id, status, changedAt: hasStatusChanged ? performance.now() : -Infinity };
  }, [id, status]);

  return (event) =>
    performance.now() - lastChangeRef.current.changedAt >= TAP_GUARD_MS && !isRepeatedTap(event);
}
