import { createQuery, type Query } from "@/core/common/query";
import { MINUTE_MS } from "@/core/common/time";
import { tombstoneCollection, type Tombstone } from "@/core/common/tombstone";
import type { Backend, ConfirmedDocument, QueryListener, Unsubscribe } from "./backend";
import type { SavedResult } from "./saved-queries";

/** Concurrent commits can become visible out of `updatedAt` order, so recent changes are read again. */
const OVERLAP_MS = MINUTE_MS;

/** Listens only to what changed after `saved`, because Firestore bills each document of a new listener. */
export function subscribeIncrementally(
  backend: Pick<Backend, "subscribeToQuery">,
  restaurantId: string,
  query: Query,
  saved: SavedResult,
  listener: QueryListener,
): Unsubscribe {
  const newestUpdateAt = Math.max(0, ...saved.documents.map(({ updatedAt }) => updatedAt));
  const updatedAfter = Math.min(newestUpdateAt, saved.receivedAt - OVERLAP_MS);
  const results: { changes?: ConfirmedDocument[]; tombstones?: ConfirmedDocument[] } = {};

  const emitMergedResult = (): void => {
    if (!results.changes || !results.tombstones) return;
    const documents = new Map(
      [...saved.documents, ...results.changes].map((document) => [document.data.id, document]),
    );
    for (const { data, updatedAt: deletedAt } of results.tombstones) {
      const { collectionName, documentId } = data as Tombstone;
      const isRecreated = (documents.get(documentId)?.updatedAt ?? 0) > deletedAt;
      if (collectionName === query.collection.name && !isRecreated) documents.delete(documentId);
    }
    listener.onSnapshot([...documents.values()]);
  };
  const subscribeToPart = (part: keyof typeof results, partQuery: Query): Unsubscribe =>
    backend.subscribeToQuery(
      restaurantId,
      { ...partQuery, updatedAfter },
      {
        onSnapshot: (documents) => {
          results[part] = documents;
          emitMergedResult();
        },
        onDisconnect: listener.onDisconnect,
        onError: (error) => {
          unsubscribeFromParts();
          listener.onError(error);
        },
      },
    );

  const unsubscribers = [
    subscribeToPart("changes", query),
    subscribeToPart("tombstones", createQuery(tombstoneCollection)),
  ];
  const unsubscribeFromParts = (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());
  return unsubscribeFromParts;
}
