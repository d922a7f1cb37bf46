import type { Tab } from "@/core/orders/models/tab.model";
import { canEditTab } from "@/core/orders/rules/tab-access";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";

export function useCanEditTab(tab: Tab): boolean {
  const actor = useActor();
  return useLiveValue(tablesQuery, ({ documents: tables }) =>
    canEditTab(actor, tab, tables.find(({ id }) => id === tab.tableId) ?? null),
  );
}
