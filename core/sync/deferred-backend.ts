import { noop } from "es-toolkit";
import type { Backend, Unsubscribe } from "./backend";
import { logBackgroundError } from "./sync-environment";

export interface DeferredBackend extends Backend {
  /** Creates the backend and forwards the waiting calls in order. Further calls to it have no effect. */
  connect(): void;
}

/** Holds every call until `connect`, so that a screen of saved data does not wait for Firebase to load. */
export function createDeferredBackend(createBackend: () => Backend): DeferredBackend {
  let connect: () => void = noop;
  const backendPromise = new Promise<void>((resolve) => {
    connect = resolve;
  }).then(createBackend);

  const subscribeWhenConnected = (subscribe: (backend: Backend) => Unsubscribe): Unsubscribe => {
    let isCancelled = false;
    let unsubscribe: Unsubscribe | undefined;
    backendPromise
      .then((backend) => {
        if (!isCancelled) unsubscribe = subscribe(backend);
      })
      .catch(logBackgroundError);
    return () => {
      isCancelled = true;
      unsubscribe?.();
    };
  };

  return {
    connect,
    subscribeToUserId: (...args) => subscribeWhenConnected((backend) => backend.subscribeToUserId(...args)),
    subscribeToAccount: (...args) => subscribeWhenConnected((backend) => backend.subscribeToAccount(...args)),
    subscribeToQuery: (...args) => subscribeWhenConnected((backend) => backend.subscribeToQuery(...args)),
    subscribeToSnapshotsInSync: (...args) =>
      subscribeWhenConnected((backend) => backend.subscribeToSnapshotsInSync(...args)),
    signIn: async (...args) => (await backendPromise).signIn(...args),
    signOut: async () => (await backendPromise).signOut(),
    getClaims: async (...args) => (await backendPromise).getClaims(...args),
    restartListeners: async () => (await backendPromise).restartListeners(),
    writeOwnDocument: async (...args) => (await backendPromise).writeOwnDocument(...args),
    sendCommands: async (...args) => (await backendPromise).sendCommands(...args),
    callProcedure: async (...args) => (await backendPromise).callProcedure(...args),
  };
}
