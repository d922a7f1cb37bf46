import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EMPTY_INBOX_FILTER, type InboxFilter } from "@/core/orders/rules/inbox";
import { ReadyFoodSound } from "@/presentation/alerts/components/ready-food-sound";
import { RequestSound } from "@/presentation/alerts/components/request-sound";
import { Screen } from "@/presentation/shared/components/screen";
import { SearchField } from "@/presentation/theme/components/search-field";
import { Segments } from "@/presentation/theme/components/segments";
import { tw } from "@/presentation/theme/lib/tw";
import { ActiveOrders } from "../components/active-orders";
import { ChannelChip } from "../components/channel-chip";
import { OrderHistory } from "../components/order-history";

const ORDERS_VIEWS = ["active", "history"] as const;

/** Both are route parameters, so that a link also takes effect when the screen is already mounted. */
interface OrdersScreenProps {
  view: (typeof ORDERS_VIEWS)[number];
  isUnpaidOnly: boolean;
}

export function OrdersScreen({ view, isUnpaidOnly }: OrdersScreenProps): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const [localFilter, setLocalFilter] = useState(EMPTY_INBOX_FILTER);
  const filter = { ...localFilter, isUnpaidOnly };
  const setFilter = (nextFilter: InboxFilter): void => {
    setLocalFilter(nextFilter);
    if (nextFilter.isUnpaidOnly !== isUnpaidOnly)
      router.setParams({ unpaid: nextFilter.isUnpaidOnly ? "1" : undefined });
  };

  return (
    <Screen isTab layout="list" title={t("common:navigation.orders")}>
      <View style={tw`gap-2 px-4 pt-1`}>
        <Segments
          options={ORDERS_VIEWS.map((value) => ({ value, label: t(`inbox.views.${value}`) }))}
          value={view}
          onChange={(nextView) => router.setParams({ view: nextView })}
        />
        <View style={tw`flex-row gap-2`}>
          <View style={tw`flex-1`}>
            <SearchField
              label={t("inbox.search")}
              value={filter.searchText}
              onChange={(searchText) => setFilter({ ...filter, searchText })}
            />
          </View>
          <ChannelChip channel={filter.channel} onChange={(channel) => setFilter({ ...filter, channel })} />
        </View>
      </View>
      {view === "active" ? (
        <ActiveOrders filter={filter} onFilterChange={setFilter} />
      ) : (
        <OrderHistory channel={filter.channel} searchText={filter.searchText} />
      )}
      <ReadyFoodSound />
      <RequestSound />
    </Screen>
  );
}
