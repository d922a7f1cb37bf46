import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { waitingDeliveryOrdersQuery } from "@/core/delivery/queries/delivery.queries";
import { LINE_STATUSES } from "@/core/orders/models/order-line.model";
import { liveLinesQuery, openTabsQuery, recentlyEndedTabsQuery } from "@/core/orders/queries/order.queries";
import {
  EMPTY_INBOX_FILTER,
  filterOrders,
  listActiveOrders,
  type InboxFilter,
  type InboxOrder,
} from "@/core/orders/rules/inbox";
import { DeliveryRequests } from "@/presentation/delivery/components/delivery-requests";
import { GuestRequests } from "@/presentation/guests/components/guest-requests";
import { useGuestRequests } from "@/presentation/guests/hooks/use-guest-requests";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { STATUS_APPEARANCE } from "@/presentation/shared/components/status-badge";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useDocuments, useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { Button } from "@/presentation/theme/components/button";
import { CardList } from "@/presentation/theme/components/card-list";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { tw } from "@/presentation/theme/lib/tw";
import { OrderCard } from "./order-card";

interface ActiveOrdersProps {
  filter: InboxFilter;
  onFilterChange: (filter: InboxFilter) => void;
}

function FilterChips({
  orders,
  filter,
  onFilterChange,
}: ActiveOrdersProps & { orders: InboxOrder[] }): ReactElement {
  const { t } = useTranslation();
  const countMatches = (fields: Partial<InboxFilter>): number =>
    filterOrders(orders, { ...filter, ...fields }, formatTabTitle).length;
  return (
    <ChipBar>
      <Chip
        role="switch"
        icon={STATUS_APPEARANCE.unpaid.icon}
        label={t("status.unpaid")}
        count={countMatches({ isUnpaidOnly: true })}
        isSelected={filter.isUnpaidOnly}
        onPress={() => onFilterChange({ ...filter, isUnpaidOnly: !filter.isUnpaidOnly })}
      />
      <View style={tw`my-2 w-px bg-outline`} />
      {LINE_STATUSES.map((status) => (
        <Chip
          key={status}
          role="checkbox"
          label={t(`status.${status}`)}
          count={countMatches({ status })}
          isSelected={filter.status === status}
          onPress={() => onFilterChange({ ...filter, status: filter.status === status ? null : status })}
        />
      ))}
    </ChipBar>
  );
}

/** Renders nothing beneath an order that waits for an answer, which it would contradict. */
function NoOrdersState(): ReactElement | null {
  const { t } = useTranslation("orders");
  const deliveryOrders = useDocuments(waitingDeliveryOrdersQuery);
  const { tableOrders } = useGuestRequests();
  if (deliveryOrders.length > 0 || tableOrders.length > 0) return null;
  return (
    <EmptyState icon="receipt-outline" title={t("inbox.emptyTitle")} message={t("inbox.emptyMessage")}>
      <Button icon="add" label={t("inbox.takeOrder")} onPress={() => router.navigate("/pos")} />
    </EmptyState>
  );
}

export function ActiveOrders({ filter, onFilterChange }: ActiveOrdersProps): ReactElement {
  const { t } = useTranslation("orders");
  const openTabs = useLiveQuery(openTabsQuery);
  const endedTabs = useLiveQuery(recentlyEndedTabsQuery);
  const lines = useLiveQuery(liveLinesQuery);
  const orders = useMemo(
    () => listActiveOrders([...openTabs.documents, ...endedTabs.documents], lines.documents),
    [openTabs.documents, endedTabs.documents, lines.documents],
  );
  const waitingResult = [openTabs, lines].find(({ status }) => status !== "ready");
  if (waitingResult) return <QueryFallback status={waitingResult.status} itemHeight={140} />;

  const isOrderPending = (order: InboxOrder): boolean =>
    openTabs.pendingIds.has(order.id) ||
    endedTabs.pendingIds.has(order.id) ||
    order.lines.some(({ id }) => lines.pendingIds.has(id));
  const emptyState =
    orders.length === 0 ? (
      <NoOrdersState />
    ) : (
      <EmptyState icon="search-outline" title={t("inbox.noMatchTitle")} message={t("inbox.noMatchMessage")}>
        <Button
          variant="outline"
          label={t("inbox.clearFilters")}
          onPress={() => onFilterChange(EMPTY_INBOX_FILTER)}
        />
      </EmptyState>
    );
  return (
    <>
      <FilterChips orders={orders} filter={filter} onFilterChange={onFilterChange} />
      <CardList
        items={filterOrders(orders, filter, formatTabTitle)}
        renderItem={(order) => <OrderCard order={order} isPending={isOrderPending(order)} />}
        header={
          <View style={tw`-mt-2 gap-2 pb-2`}>
            <GuestRequests />
            <DeliveryRequests />
          </View>
        }
        emptyState={emptyState}
      />
    </>
  );
}
