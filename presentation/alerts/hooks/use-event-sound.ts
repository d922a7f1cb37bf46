import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { playSoundForEvents } from "../lib/play-alert-sound";
import { captureStartTime } from "../lib/start-time";

export interface AlertEvent {
  eventId: string;
  occurredAt: number;
}

/** Plays the device's sound once for each event that newly appears on the focused screen. */
export function useEventSound(events: readonly AlertEvent[]): void {
  const { clock } = useSyncClient();
  const isFocused = useIsFocused();
  const [getMountTime] = useState(() => captureStartTime(clock));
  const previousIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const newEvents = events.filter(
      ({ eventId, occurredAt }) => !previousIdsRef.current.has(eventId) && occurredAt >= getMountTime(),
    );
    previousIdsRef.current = new Set(events.map(({ eventId }) => eventId));
    if (isFocused) playSoundForEvents(newEvents.map(({ eventId }) => eventId));
  }, [events, getMountTime, isFocused]);
}
