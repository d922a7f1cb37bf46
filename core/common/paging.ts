import type { Entity } from "./collection";
import type { Filter, Query } from "./query";

export const HISTORY_PAGE_SIZE = 30;

/** The first page of a history that is ordered by a timestamp field, newest first. */
export interface HistoryQuery<T extends Entity> extends Query<T> {
  where: readonly Filter<keyof T & string>[];
  orderBy: readonly [keyof T & string, "desc"];
  limit: number;
}

/**
 * Returns one query per page. `cursors` holds the oldest timestamp of each page but the last. Those pages are
 * bounded by their cursors instead of `limit`, so a new document or a tie cannot fall between two pages.
 */
export function getPageQueries<T extends Entity>(
  query: HistoryQuery<T>,
  cursors: readonly number[],
): Query<T>[] {
  if (cursors.length === 0) return [query];
  const { collection, orderBy, limit } = query;
  const [field] = orderBy;
  return [...cursors, undefined].map((lowerBound, pageIndex) => {
    const upperBound = cursors[pageIndex - 1];
    const where = [...query.where];
    if (upperBound !== undefined) where.push([field, "<", upperBound]);
    if (lowerBound === undefined) return { collection, where, orderBy, limit };
    return { collection, where: [...where, [field, ">=", lowerBound]], orderBy };
  });
}

/** Returns the cursor that follows `lastPage`, or `null` if it ends the history. */
export function getNextCursor<T extends Entity>(
  query: HistoryQuery<T>,
  lastPage: readonly T[],
): number | null {
  const lastDocument = lastPage[query.limit - 1];
  return lastDocument ? Number(lastDocument[query.orderBy[0]]) : null;
}
