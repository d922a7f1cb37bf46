import { unionBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getEndedTabsQuery } from "@/core/orders/queries/order.queries";
import {
  createInboxOrder,
  EMPTY_INBOX_FILTER,
  filterOrders,
  type InboxFilter,
} from "@/core/orders/rules/inbox";
import { EndDateChip } from "@/presentation/shared/components/end-date-chip";
import { HistoryFooter } from "@/presentation/shared/components/history-footer";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useHistoryQuery } from "@/presentation/sync/hooks/use-history-query";
import { CardList } from "@/presentation/theme/components/card-list";
import { ChipBar } from "@/presentation/theme/components/chip";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { useInvoiceSearch } from "../hooks/use-invoice-search";
import { OrderCard } from "./order-card";

export function OrderHistory({
  channel,
  searchText,
}: Pick<InboxFilter, "channel" | "searchText">): ReactElement {
  const { t } = useTranslation("orders");
  const [endTime, setEndTime] = useState<number | null>(null);
  const history = useHistoryQuery(getEndedTabsQuery(endTime));
  const invoiceMatches = useInvoiceSearch(searchText).map((tab) => createInboxOrder(tab));
  const loadedMatches = filterOrders(
    history.documents.map((tab) => createInboxOrder(tab)),
    { ...EMPTY_INBOX_FILTER, channel, searchText },
    formatTabTitle,
  );
  const isFiltered = channel !== null || searchText !== "";
  const emptyState = isFiltered ? (
    <EmptyState icon="search-outline" title={t("inbox.noMatchTitle")} message={t("history.noMatchMessage")} />
  ) : (
    <EmptyState icon="time-outline" title={t("history.emptyTitle")} message={t("history.emptyMessage")} />
  );
  return (
    <>
      <ChipBar>
        <EndDateChip endTime={endTime} onChange={setEndTime} />
      </ChipBar>
      <CardList
        key={endTime}
        items={unionBy(invoiceMatches, loadedMatches, ({ id }) => id)}
        renderItem={(order) => <OrderCard order={order} isPending={history.pendingIds.has(order.id)} />}
        emptyState={history.status === "ready" ? emptyState : undefined}
        footer={<HistoryFooter history={history} />}
        // A filtered list can stay short, so loading at its end would read the whole history.
        onEndReached={isFiltered ? undefined : history.loadNextPage}
      />
    </>
  );
}
