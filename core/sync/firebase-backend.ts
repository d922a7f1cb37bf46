import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from "firebase/auth";
import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  limit,
  onSnapshot,
  onSnapshotsInSync,
  orderBy,
  query as createFirestoreQuery,
  setDoc,
  Timestamp,
  where,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
} from "firebase/firestore";
import { httpsCallable, type Functions } from "firebase/functions";
import { ACCOUNTS_COLLECTION_NAME, accountSchema } from "@/core/auth/models/account.model";
import { FORMAT_VERSION, getCollectionPath, RESTAURANTS_COLLECTION_NAME } from "@/core/common/collection";
import type { CommandRequest, CommandResponse, Outcome } from "@/core/common/command";
import type { ProcedureRequest } from "@/core/common/procedure";
import type { Query } from "@/core/common/query";
import { getAppliedSequences } from "@/core/common/sender";
import type { Backend, ConfirmedDocument, QueryListener, Unsubscribe } from "./backend";
import { logBackgroundError } from "./sync-environment";

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

// Offline, Firestore reports its empty memory cache as a result. Metadata changes signal the server's first result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function parseDocument(query: Query, data: DocumentData): ConfirmedDocument {
  return {
    data: query.collection.schema.parse(data),
    appliedSequences: getAppliedSequences(data),
    updatedAt: (data.updatedAt as Timestamp | undefined)?.toMillis() ?? 0,
  };
}

function subscribeToDocument(
  firestore: Firestore,
  path: string,
  onData: (data: DocumentData | undefined) => void,
  onError?: (error: Error) => void,
): Unsubscribe {
  return onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(snapshot.data());
    },
    error: onError,
  });
}

function subscribeToCollection(
  firestore: Firestore,
  path: string,
  query: Query,
  listener: QueryListener,
): Unsubscribe {
  const constraints: QueryConstraint[] = (query.where ?? []).map(([field, operator, value]) =>
    where(field, operator, value),
  );
  if (query.documentId !== undefined) constraints.push(where(documentId(), "==", query.documentId));
  if (query.updatedAfter !== undefined)
    constraints.push(where("updatedAt", ">", Timestamp.fromMillis(query.updatedAfter)));
  if (query.orderBy) constraints.push(orderBy(...query.orderBy));
  if (query.limit) constraints.push(limit(query.limit));

  const documents = new Map<string, ConfirmedDocument>();
  let hasServerResult = false;
  return onSnapshot(createFirestoreQuery(collection(firestore, path), ...constraints), LISTEN_OPTIONS, {
    next: (snapshot) => {
      const changes = snapshot.docChanges();
      for (const change of changes) {
        // Changes are delivered once, so a document that fails its schema must not discard the others.
        try {
          if (change.type === "removed") documents.delete(change.doc.id);
          else documents.set(change.doc.id, parseDocument(query, change.doc.data()));
        } catch (error) {
          logBackgroundError(error);
        }
      }
      const { fromCache } = snapshot.metadata;
      hasServerResult ||= !fromCache;
      if (!fromCache || (hasServerResult && changes.length > 0)) listener.onSnapshot([...documents.values()]);
      if (fromCache && hasServerResult) listener.onDisconnect();
    },
    error: listener.onError,
  });
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  const executeCommands = httpsCallable<CommandRequest, CommandResponse>(functions, "executeCommands");
  const callProcedure = httpsCallable<ProcedureRequest, Outcome>(functions, "callProcedure");
  return {
    subscribeToUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    signIn: async (customToken) => {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
    getClaims: async (forceRefresh) => (await auth.currentUser?.getIdTokenResult(forceRefresh))?.claims ?? {},
    subscribeToAccount: (userId, listener) =>
      subscribeToDocument(firestore, `${ACCOUNTS_COLLECTION_NAME}/${userId}`, (data) =>
        listener(data ? accountSchema.parse(data) : null),
      ),
    subscribeToQuery: (restaurantId, query, listener) => {
      const path = getCollectionPath(restaurantId, query.collection.name);
      // The rules allow only `get` on a restaurant. Elsewhere a filter is used, because on the emulator a
      // listener on a missing document can miss its creation.
      if (path !== RESTAURANTS_COLLECTION_NAME)
        return subscribeToCollection(firestore, path, query, listener);
      return subscribeToDocument(
        firestore,
        `${path}/${query.documentId}`,
        (data) => listener.onSnapshot(data ? [parseDocument(query, data)] : []),
        listener.onError,
      );
    },
    subscribeToSnapshotsInSync: (listener) => onSnapshotsInSync(firestore, listener),
    restartListeners: async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    writeOwnDocument: (restaurantId, { name }, document) =>
      setDoc(doc(firestore, getCollectionPath(restaurantId, name), document.id), {
        ...document,
        formatVersion: FORMAT_VERSION,
      }),
    sendCommands: async (request) => (await executeCommands(request)).data,
    callProcedure: async (request) => (await callProcedure(request)).data,
  };
}
