import type { Backend, Unsubscribe } from "./backend";
import { logBackgroundError } from "./sync-environment";

const CHECK_INTERVAL_MS = 1000;
const INITIAL_THRESHOLD_MS = 4000;
const MAX_THRESHOLD_MS = 64_000;

/**
 * Restarts Firestore's stream when `areListenersBehind` stays true and no snapshot arrives.
 * The stream can die in an outage too short for the heartbeat to notice.
 * The threshold doubles, so a slow link has time to finish loading.
 */
export function startListenerWatchdog(backend: Backend, areListenersBehind: () => boolean): Unsubscribe {
  let thresholdMs = INITIAL_THRESHOLD_MS;
  let behindMs = 0;
  const timer = setInterval(() => {
    if (!areListenersBehind()) {
      [behindMs, thresholdMs] = [0, INITIAL_THRESHOLD_MS];
      return;
    }
    behindMs += CHECK_INTERVAL_MS;
    if (behindMs < thresholdMs) return;
    [behindMs, thresholdMs] = [0, Math.min(2 * thresholdMs, MAX_THRESHOLD_MS)];
    backend.restartListeners().catch(logBackgroundError);
  }, CHECK_INTERVAL_MS);
  const unsubscribe = backend.subscribeToSnapshotsInSync(() => {
    behindMs = 0;
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
