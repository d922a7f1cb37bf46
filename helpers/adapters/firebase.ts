import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { DEFAULT_FUNCTIONS_REGION } from "@/core/common/deployment";
import { createDeferredBackend, type DeferredBackend } from "@/core/sync/deferred-backend";
import { createFirebaseBackend, type FirebaseClients } from "@/core/sync/firebase-backend";
import { authPersistence } from "./auth-persistence";

interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  region: string;
}

/** Expo inlines these variables at build time. `settings` is `null` if any name is missing. */
export function readFirebaseSettings(): { settings: FirebaseSettings | null; missingNames: string[] } {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const region = process.env.EXPO_PUBLIC_FUNCTIONS_REGION || DEFAULT_FUNCTIONS_REGION;
  const missingNames = [
    ...(apiKey ? [] : ["EXPO_PUBLIC_FIREBASE_API_KEY"]),
    ...(projectId ? [] : ["EXPO_PUBLIC_FIREBASE_PROJECT_ID"]),
  ];
  return { settings: apiKey && projectId ? { apiKey, projectId, region } : null, missingNames };
}

export function createFirebaseClients({ apiKey, projectId, region }: FirebaseSettings): FirebaseClients {
  const app = initializeApp({ apiKey, projectId });
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // The default cache keeps up to 40 MB of documents that no listener needs, such as served lines.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app, region),
  };
}

export function createFirebaseServices(settings: FirebaseSettings): {
  backend: DeferredBackend;
  functionsUrl: string;
} {
  return {
    backend: createDeferredBackend(() => createFirebaseBackend(createFirebaseClients(settings))),
    functionsUrl: `https://${settings.region}-${settings.projectId}.cloudfunctions.net`,
  };
}
