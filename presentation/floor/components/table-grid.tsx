import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { groupBy, sumBy } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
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
import { useValueAfterFrame } from "@/presentation/theme/hooks/use-value-after-frame";
import { tw } from "@/presentation/theme/lib/tw";
import { TableCard } from "./table-card";

const MIN_CARD_WIDTH = 168;
const DRAW_DISTANCE = 250;
/** Enough rows to fill a phone, which then takes one layout pass. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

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

export const TableGrid = memo(function TableGrid({ tables, area, onPress }: TableGridProps): ReactElement {
  const actor = useActor();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const { documents: tabs, pendingIds } = useLiveQuery(openTabsQuery);
  const lines = useDocuments(liveLinesQuery);
  // The rows beyond the viewport mount after the first frame.
  const drawDistance = useValueAfterFrame(DRAW_DISTANCE, 0);
  const tabsById = new Map(tabs.map((tab) => [tab.id, tab]));
  const readyLines = lines.filter(isLineReady);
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
      drawDistance={drawDistance}
      overrideProps={FIRST_BATCH}
      numColumns={columnCount}
      ListHeaderComponent={FloorNotices}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`bg-canvas px-2.5 pb-3`}
    />
  );
});
