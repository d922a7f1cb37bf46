import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { groupBy, sumBy } from "es-toolkit";
import { memo, useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { Tab } from "@/core/orders/models/tab.model";
import { liveLinesQuery, openTabsQuery } from "@/core/orders/queries/order.queries";
import type { LiveResult } from "@/core/sync/live-queries";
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

interface TableGridProps {
  tables: Table[];
  /** `null` shows every area. */
  area: string | null;
  onPress: (table: Table) => void;
}

interface TableListProps extends TableGridProps {
  openTabs: LiveResult<Tab>;
  lines: OrderLine[];
}

const TableList = memo(function TableList({
  tables,
  area,
  openTabs,
  lines,
  onPress,
}: TableListProps): ReactElement {
  const actor = useActor();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const { documents: tabs, pendingIds } = openTabs;
  const tabsById = new Map(tabs.map((tab) => [tab.id, tab]));
  const readyLines = lines.filter(({ status, voided }) => status === "ready" && !voided);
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

/** Its data is deferred, because the Floor stays mounted behind POS and the tab, whose updates come first. */
export function TableGrid(props: TableGridProps): ReactElement {
  const openTabs = useDeferredValue(useLiveQuery(openTabsQuery));
  const lines = useDeferredValue(useDocuments(liveLinesQuery));
  return <TableList {...props} openTabs={openTabs} lines={lines} />;
}
