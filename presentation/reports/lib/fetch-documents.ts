import type { Entity } from "@/core/common/collection";
import type { Query } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { SECOND_MS } from "@/core/common/time";
import type { Backend } from "@/core/sync/backend";

const FETCH_TIMEOUT_MS = 60 * SECOND_MS;

/** Reads `query` from the server once. It bypasses the live-query cache, which would retain every result. */
export function fetchDocuments<T extends Entity>(
  backend: Backend,
  restaurantId: string,
  query: Query<T>,
): Promise<T[]> {
  return new Promise((resolve, reject) => {
    const stopListening = (): void => {
      clearTimeout(timer);
      unsubscribe();
    };
    const handleFailure = (): void => {
      stopListening();
      reject(new RejectionError("common.unreachable"));
    };
    const timer = setTimeout(handleFailure, FETCH_TIMEOUT_MS);
    const unsubscribe = backend.subscribeToQuery(restaurantId, query, {
      onSnapshot: (documents) => {
        stopListening();
        resolve(documents.map(({ data }) => data as T));
      },
      onDisconnect: handleFailure,
      onError: handleFailure,
    });
  });
}
