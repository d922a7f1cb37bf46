import type { Backend, Unsubscribe } from "./backend";
import type { Connection } from "./connection";
import { isUnanswered, type Outbox } from "./outbox";
import { logBackgroundError } from "./sync-environment";

const MAX_RESTART_DELAY_MS = 2000;

/**
 * Restarts Firestore's stream when the connection returns, because its own backoff can take over 30 seconds.
 * Queued commands go first, so that they do not share a weak link with the reloading listeners.
 */
export function restartListenersOnReconnect(
  backend: Backend,
  connection: Connection,
  outbox: Outbox,
): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  const cancelRestart = (): void => {
    clearTimeout(restartTimer);
    restartTimer = undefined;
  };
  const restartListeners = (): void => {
    cancelRestart();
    backend.restartListeners().catch(logBackgroundError);
  };
  const restartIfOutboxIsSent = (): void => {
    if (restartTimer !== undefined && !outbox.getEntries().some(isUnanswered)) restartListeners();
  };

  const unsubscribeFromOutbox = outbox.store.subscribe(restartIfOutboxIsSent);
  const unsubscribeFromConnection = connection.store.subscribe(({ isOnline }) => {
    cancelRestart();
    if (isOnline) restartTimer = setTimeout(restartListeners, MAX_RESTART_DELAY_MS);
    restartIfOutboxIsSent();
  });
  return () => {
    cancelRestart();
    unsubscribeFromOutbox();
    unsubscribeFromConnection();
  };
}
