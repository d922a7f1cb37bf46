import { notifyManager, useQuery } from "@tanstack/react-query";
import { identity } from "es-toolkit";
import type { Collection, Entity } from "@/core/common/collection";
import { createDocumentQuery, type Query } from "@/core/common/query";
import type { LiveResult } from "@/core/sync/live-queries";
import { useRestaurantClient } from "../context/restaurant-context";

// The default scheduler is a timer, which can delay an optimistic update by a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** The component renders when the selected value changes identity. Keep `selectValue` stable if it allocates. */
export function useLiveValue<T extends Entity, Value>(
  query: Query<T>,
  selectValue: (result: LiveResult<T>) => Value,
): Value {
  const { liveQueries } = useRestaurantClient();
  const { data } = useQuery(
    { ...liveQueries.getQueryOptions(query), select: selectValue },
    liveQueries.queryClient,
  );
  // `initialData` guarantees a value, but the typings lose that when `queryFn` is `skipToken`.
  return data as Value;
}

/** Confirmed documents plus this device's queued changes. Equal queries share one listener. */
export function useLiveQuery<T extends Entity>(query: Query<T>): LiveResult<T> {
  return useLiveValue(query, identity);
}

export function useDocuments<T extends Entity>(query: Query<T>): T[] {
  return useLiveValue(query, ({ documents }) => documents);
}

interface LiveDocument<T> {
  document: T | null;
  status: LiveResult["status"];
  isPending: boolean;
}

export function useLiveDocument<T extends Entity>(collection: Collection<T>, id: string): LiveDocument<T> {
  const { documents, status, pendingIds } = useLiveQuery(createDocumentQuery(collection, id));
  return { document: documents[0] ?? null, status, isPending: pendingIds.has(id) };
}
