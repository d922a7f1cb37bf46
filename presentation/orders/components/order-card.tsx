import { compact, without } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listOrderChannels, listOrderStatuses, type InboxOrder } from "@/core/orders/rules/inbox";
import { isLineHeld, isLineReady, needsManagerReview } from "@/core/orders/rules/line-progress";
import { getOrderChannel, type OrderChannel } from "@/core/orders/rules/order-channel";
import { getTabStatus } from "@/core/orders/rules/tab-status";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime, formatDuration } from "@/presentation/shared/lib/format-time";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import type { IconName } from "@/presentation/theme/components/icon";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";
import { formatLineList } from "../lib/line-text";
import { ServeReadyBar } from "./serve-ready-bar";

const CHANNEL_ICONS: Record<OrderChannel, IconName> = {
  dineIn: "restaurant-outline",
  takeaway: "bag-handle-outline",
  qr: "qr-code-outline",
  deliveryA: "bicycle-outline",
  deliveryB: "bicycle-outline",
};

interface OrderCardProps {
  order: InboxOrder;
  isPending: boolean;
}

/** The age of an active order, or when an order in the history ended. */
function OrderTime({ order: { tab, lines, openedAt } }: { order: InboxOrder }): ReactElement {
  const { timezone } = useRestaurant();
  const label = useClockValue((now) =>
    tab?.closedAt && lines.length === 0
      ? formatDateTime(tab.closedAt, timezone)
      : formatDuration(now - openedAt),
  );
  return (
    <AppText variant="secondary" color="muted">
      {label}
    </AppText>
  );
}

function OrderHeading({ order }: { order: InboxOrder }): ReactElement {
  const { t } = useTranslation("orders");
  const formatMoney = useFormatMoney();
  const channelNames = listOrderChannels(order).map((channel) => t(`channels.${channel}`));
  const personName = order.type === "delivery" ? order.tab?.customerName : order.waiterName;
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconTile icon={CHANNEL_ICONS[getOrderChannel(order)]} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap gap-x-3`}>
          <AppText variant="heading" numberOfLines={2} style={tw`shrink grow`}>
            {order.type === "dineIn" ? formatTableTitle(order.label) : order.label}
          </AppText>
          {order.tab && (
            <AppText variant="heading" weight="bold">
              {formatMoney(order.tab.total)}
            </AppText>
          )}
        </View>
        <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
          <AppText variant="secondary" color="muted" numberOfLines={2} style={tw`shrink`}>
            {compact([...channelNames, personName]).join(" · ")}
          </AppText>
          <OrderTime order={order} />
        </View>
      </View>
    </View>
  );
}

export function OrderCard({ order, isPending }: OrderCardProps): ReactElement {
  const { t } = useTranslation("orders");
  const { id, tab, lines } = order;
  const readyLines = lines.filter(isLineReady);
  // Held lines have a badge of their own, and ready lines have the bar.
  const badgeStatuses = without(listOrderStatuses(lines.filter(({ held }) => !held)), "ready");
  const invoiceLabel = tab?.invoiceNumber ? t("inbox.invoice", { number: tab.invoiceNumber }) : "";
  const summary = lines.length > 0 ? formatLineList(lines) : invoiceLabel;
  return (
    <Card testID="order-card" style={tw`gap-0 p-0`}>
      <Touchable onPress={() => router.push(`/tab/${id}`)} style={tw`gap-3 p-4`}>
        <OrderHeading order={order} />
        {summary !== "" && (
          <AppText variant="secondary" numberOfLines={2}>
            {summary}
          </AppText>
        )}
        <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
          {badgeStatuses.map((status) => (
            <StatusBadge key={status} status={status} />
          ))}
          {lines.some(isLineHeld) && <StatusBadge status="held" />}
          <StatusBadge status={tab ? getTabStatus(tab) : "paid"} />
          {needsManagerReview(tab, lines) && <StatusBadge status="needsReview" />}
          {isPending && <PendingBadge />}
        </View>
      </Touchable>
      {readyLines.length > 0 && (
        <View style={tw`px-2 pb-2`}>
          <ServeReadyBar readyLines={readyLines} />
        </View>
      )}
    </Card>
  );
}
