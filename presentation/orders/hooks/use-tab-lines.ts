import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import type { LiveResult } from "@/core/sync/live-queries";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";

/** The lines of a tab, by course and then in the order that they were sent. */
export function useTabLines(tabId: string): LiveResult<OrderLine> {
  const result = useLiveQuery(getTabLinesQuery(tabId));
  return useMemo(
    () => ({
      ...result,
      documents: sortBy(result.documents, ["course", "createdAt", "sortIndex", "voided", "comped"]),
    }),
    [result],
  );
}
