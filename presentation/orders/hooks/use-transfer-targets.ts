import { sortBy } from "es-toolkit";
import { getNaturalSortKey } from "@/core/common/text";
import type { Tab } from "@/core/orders/models/tab.model";
import { openTabsQuery } from "@/core/orders/queries/order.queries";
import { canEditTab } from "@/core/orders/rules/tab-access";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { canServeTable } from "@/core/tables/rules/table-access";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import type { Table } from "@/core/tables/models/table.model";
import { sortTables } from "@/core/tables/rules/table-labels";

interface TransferTargets {
  freeTables: Table[];
  otherTabs: Tab[];
}

/** Where the current user may move `tab` or its lines. */
export function useTransferTargets(tab: Tab): TransferTargets {
  const actor = useActor();
  const tables = useDocuments(tablesQuery);
  const findTable = ({ tableId }: Tab): Table | null => tables.find(({ id }) => id === tableId) ?? null;
  const otherTabs = useDocuments(openTabsQuery)
    .filter(({ id, type }) => id !== tab.id && type !== "delivery")
    .filter((otherTab) => canEditTab(actor, otherTab, findTable(otherTab)));
  return {
    freeTables: sortTables(
      tables.filter((table) => table.currentTabId === null && canServeTable(actor, table)),
    ),
    otherTabs: sortBy(otherTabs, ["type", ({ label }) => getNaturalSortKey(label)]),
  };
}
