import type { Tab } from "@/core/orders/models/tab.model";
import { openTabsQuery } from "@/core/orders/queries/order.queries";
import type { Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { usePosState, type OrderTarget } from "../store/pos.store";

export interface ResolvedTarget {
  target: OrderTarget;
  table: Table | undefined;
  /** The open tab that a send would join. */
  tab: Tab | undefined;
}

export function useOrderTarget(): ResolvedTarget {
  const target = usePosState((state) => state.target);
  const tableId = target.kind === "table" ? target.id : null;
  const table = useLiveValue(tablesQuery, ({ documents }) => documents.find(({ id }) => id === tableId));
  const tabId = target.kind === "tab" ? target.id : table?.currentTabId;
  const tab = useLiveValue(openTabsQuery, ({ documents }) => documents.find(({ id }) => id === tabId));
  return { target, table, tab };
}
