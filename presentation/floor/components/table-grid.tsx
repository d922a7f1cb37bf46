import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { groupBy, sumBy } from "es-toolkit";
import { memo, useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";
import { liveLinesQuery, openTabsQuery } from "@/core/orders/queries/order.queries";
import type { Table } from "@/core/tables/models/table.model";
import { canServeTable } from "@/core/tables/rules/table-access";
import { DeliveryRequests } from "@/presentation/delivery/components/delivery-requests";
import { GuestRequests } from "@/presentation/guests/components/guest-requests";
import { ReturnedLineNotices } from "@/presentation/pos/components/returned-line-notices";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments, useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { useColumnCount } from "@/presentation/theme/hooks/use-column-count";
import { tw } from "@/presentation/theme/lib/tw";
import { TableCard } from "./table-card";

const MIN_CARD_WIDTH = 168;

function FloorNotices(): ReactElement {
  return (
    <View style={tw`gap-2 px-1.5`}>
      <ReturnedLineNotices />
      <GuestRequests />
      <DeliveryRequests />
    </View>
  );
}

/** Its data is deferred, because the Floor stays mounted behind POS and the tab, whose updates come first. */
export const TableGrid = memo(function TableGrid({
  tables,
  area,
  onPress,
}: {
  tables: Table[];
  /** `null` shows every area. */
  area: string | null;
  onPress: (table: Table) => void;
}): ReactElement {
  const actor = useActor();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const { documents: tabs, pendingIds } = useDeferredValue(useLiveQuery(openTabsQuery));
  const tabsById = new Map(tabs.map((tab) => [tab.id, tab]));
  const readyLines = useDeferredValue(useDocuments(liveLinesQuery)).filter(
    ({ status, voided }) => status === "ready" && !voided,
  );
  const readyLinesByTabId = groupBy(readyLines, ({ tabId }) => tabId);

  const renderItem: ListRenderItem<Table> = ({ item: table }) => {
    const tabId = table.currentTabId ?? "";
    return (
      <TableCard
        table={table}
        tab={tabsById.get(tabId)}
        readyCount={sumBy(readyLinesByTabId[tabId] ?? [], ({ qty }) => qty)}
        isPending={pendingIds.has(tabId)}
        canServe={canServeTable(actor, table)}
        onPress={onPress}
      />
    );
  };
  return (
    <FlashList
      data={area === null ? tables : tables.filter((table) => table.area === area)}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      ListHeaderComponent={FloorNotices}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-2.5 pb-3`}
    />
  );
});
