import { useState } from "react";
import type { Entity } from "@/core/common/collection";
import { getNextCursor, getPageQueries, type HistoryQuery } from "@/core/common/paging";
import { getQueryKey } from "@/core/common/query";
import type { LiveResult } from "@/core/sync/live-queries";
import { useLiveQueries } from "./use-live-queries";

export interface HistoryResult<T extends Entity = Entity> extends Pick<
  LiveResult<T>,
  "status" | "documents" | "pendingIds"
> {
  /** Undefined while a page is loading, and after the last page. */
  loadNextPage: (() => void) | undefined;
}

/** Reads a history one page at a time. Loaded pages stay live. A different `query` starts at its first page. */
export function useHistoryQuery<T extends Entity>(query: HistoryQuery<T>): HistoryResult<T> {
  const queryKey = getQueryKey(query);
  const [paging, setPaging] = useState<{ queryKey: string; cursors: number[] } | null>(null);
  const cursors = paging?.queryKey === queryKey ? paging.cursors : [];
  const pages = useLiveQueries(getPageQueries(query, cursors));

  const status = pages.find((page) => page.status !== "ready")?.status ?? "ready";
  const nextCursor = status === "ready" ? getNextCursor(query, pages.at(-1)?.documents ?? []) : null;
  return {
    status,
    documents: pages.flatMap(({ documents }) => documents),
    pendingIds: new Set(pages.flatMap(({ pendingIds }) => [...pendingIds])),
    loadNextPage:
      nextCursor === null ? undefined : () => setPaging({ queryKey, cursors: [...cursors, nextCursor] }),
  };
}
