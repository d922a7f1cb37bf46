import { identity, noop } from "es-toolkit";
import { useEffect, useMemo, useRef } from "react";
import type { Collection, Entity } from "@/core/common/collection";
import { createDocumentQuery, getQueryKey, type Query } from "@/core/common/query";
import type { LiveResult } from "@/core/sync/live-queries";
import { useRestaurantClient } from "../context/restaurant-context";
import { useScheduleRender } from "./use-schedule-render";

/**
 * The component renders when the selected value changes identity. Keep `selectValue` stable if it allocates.
 * `useQuery` is not used because it renders synchronously, even on a covered screen, and in a separate commit
 * from the state that a command's caller sets.
 */
export function useLiveValue<T extends Entity, Value>(
  query: Query<T>,
  selectValue: (result: LiveResult<T>) => Value,
): Value {
  const { liveQueries } = useRestaurantClient();
  const scheduleRender = useScheduleRender();
  const result = liveQueries.getResult(query);
  const value = useMemo(() => selectValue(result), [result, selectValue]);

  const renderIfChangedRef = useRef(noop);
  useEffect(() => {
    renderIfChangedRef.current = () => {
      const latestResult = liveQueries.getResult(query);
      if (latestResult !== result && !Object.is(selectValue(latestResult), value)) scheduleRender();
    };
    // The result can change between a render and its commit.
    renderIfChangedRef.current();
  });
  const queryKey = getQueryKey(query);
  useEffect(
    () => liveQueries.observeQuery(query, () => renderIfChangedRef.current()),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Queries with one key are equal.
    [liveQueries, queryKey],
  );
  return value;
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
