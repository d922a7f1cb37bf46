import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { groupBy, sumBy } from "es-toolkit";
import type { ReactElement } from "react";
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

export function TableGrid({
  tables,
  onPress,
}: {
  tables: Table[];
  onPress: (table: Table) => void;
}): ReactElement {
  const actor = useActor();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const { documents: tabs, pendingIds } = useLiveQuery(openTabsQuery);
  const tabsById = new Map(tabs.map((tab) => [tab.id, tab]));
  const readyLines = useDocuments(liveLinesQuery).filter(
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
  const header = (
    <View style={tw`gap-2 px-1.5`}>
      <ReturnedLineNotices />
      <GuestRequests />
      <DeliveryRequests />
    </View>
  );
  return (
    <FlashList
      data={tables}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-2.5 pb-3`}
    />
  );
}
