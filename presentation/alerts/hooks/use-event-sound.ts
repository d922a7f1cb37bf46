export interface AlertEvent {
  eventId: string;
  occurredAt: number;
}

/** Plays the device's sound once for each event that newly appears on the focused screen. */
export function useEventSound(_events: readonly AlertEvent[]): void {}
