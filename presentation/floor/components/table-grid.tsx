import { chunk, groupBy, sumBy } from "es-toolkit";
import { memo, useEffect, useRef, type ReactElement } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { liveLinesQuery, openTabsQuery } from "@/core/orders/queries/order.queries";
import { isLineReady } from "@/core/orders/rules/line-progress";
import type { Table } from "@/core/tables/models/table.model";
import { canServeTable } from "@/core/tables/rules/table-access";
import { DeliveryRequests } from "@/presentation/delivery/components/delivery-requests";
import { GuestRequests } from "@/presentation/guests/components/guest-requests";
import { ReturnedLineNotices } from "@/presentation/pos/components/returned-line-notices";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments, useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { DeferredMount } from "@/presentation/theme/components/deferred-mount";
import { useColumnCount } from "@/presentation/theme/hooks/use-column-count";
import { tw } from "@/presentation/theme/lib/tw";
import { TableCard } from "./table-card";

const MIN_CARD_WIDTH = 168;
const MIN_ROW_HEIGHT = 132;
/** The rows beyond the viewport mount after the first frame, in batches short enough not to delay a tap. */
const ROWS_PER_BATCH = 3;
/** The height that stays mounted, in viewports. */
const WINDOW_SIZE = 5;

function FloorNotices(): ReactElement {
  return (
    <View style={tw`gap-2 px-1.5`}>
      <DeferredMount>
        <ReturnedLineNotices />
        <GuestRequests />
        <DeliveryRequests />
      </DeferredMount>
    </View>
  );
}

interface TableGridProps {
  tables: Table[];
  /** `null` shows every area. */
  area: string | null;
  onPress: (table: Table) => void;
}

/** This is a waiter's first screen, and a FlatList mounts faster than a FlashList. */
export const TableGrid = memo(function TableGrid({ tables, area, onPress }: TableGridProps): ReactElement {
  const actor = useActor();
  const { height } = useWindowDimensions();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const { documents: tabs, pendingIds } = useLiveQuery(openTabsQuery);
  const lines = useDocuments(liveLinesQuery);
  const tabsById = new Map(tabs.map((tab) => [tab.id, tab]));
  const readyLines = lines.filter(isLineReady);
  const readyLinesByTabId = groupBy(readyLines, ({ tabId }) => tabId);
  const areaTables = area === null ? tables : tables.filter((table) => table.area === area);
  const listRef = useRef<FlatList<Table[]>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [area]);

  const renderTable = (table: Table): ReactElement => {
    const tabId = table.currentTabId ?? "";
    return (
      <View key={table.id} style={tw`w-1/${columnCount}`}>
        <TableCard
          table={table}
          tab={tabsById.get(tabId)}
          readyCount={sumBy(readyLinesByTabId[tabId] ?? [], ({ qty }) => qty)}
          isPending={pendingIds.has(tabId)}
          canServe={canServeTable(actor, table)}
          onPress={onPress}
        />
      </View>
    );
  };
  return (
    <FlatList
      ref={listRef}
      // A change of `numColumns` would need a remount, which loses the scroll position.
      data={chunk(areaTables, columnCount)}
      keyExtractor={(_rowTables, rowIndex) => String(rowIndex)}
      renderItem={({ item: rowTables }) => <View style={tw`flex-row`}>{rowTables.map(renderTable)}</View>}
      initialNumToRender={Math.floor(height / MIN_ROW_HEIGHT)}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={FloorNotices}
      contentContainerStyle={tw`bg-canvas px-2.5 pb-3`}
    />
  );
});
