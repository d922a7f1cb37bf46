const MAX_CLAIMED_EVENTS = 5000;

const claimedEventIds = new Set<string>();

/** Returns true only the first time that it is called with `eventId`. */
export function claimEvent(eventId: string): boolean {
  if (claimedEventIds.has(eventId)) return false;
  claimedEventIds.add(eventId);
  const [oldestEventId] = claimedEventIds;
  if (oldestEventId && claimedEventIds.size > MAX_CLAIMED_EVENTS) claimedEventIds.delete(oldestEventId);
  return true;
}
