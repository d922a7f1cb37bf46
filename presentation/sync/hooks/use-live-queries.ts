import { useQueries } from "@tanstack/react-query";
import type { Entity } from "@/core/common/collection";
import type { Query } from "@/core/common/query";
import type { LiveResult } from "@/core/sync/live-queries";
import { useRestaurantClient } from "../context/restaurant-context";

/** Like `useLiveQuery`, for a varying number of queries. */
export function useLiveQueries<T extends Entity>(queries: readonly Query<T>[]): LiveResult<T>[] {
  const { liveQueries } = useRestaurantClient();
  const results = useQueries(
    { queries: queries.map((query) => liveQueries.getQueryOptions(query)) },
    liveQueries.queryClient,
  );
  // `initialData` guarantees a value, but the typings lose that when `queryFn` is `skipToken`.
  return results.map(({ data }) => data as LiveResult<T>);
}
