import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DeliveryOrder } from "@/core/delivery/models/delivery-order.model";
import { calculateOrderTotal } from "@/core/delivery/models/platform-order.model";
import { recentDeliveryOrdersQuery } from "@/core/delivery/queries/delivery.queries";
import { formatOrderLabel } from "@/core/delivery/rules/order-label";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { StatusPill, type StatusPillProps } from "@/presentation/theme/components/status-pill";

const STATUS_STYLES: Record<DeliveryOrder["status"], Omit<StatusPillProps, "label">> = {
  waiting: { icon: "time-outline", tone: "warning" },
  accepted: { icon: "checkmark-circle-outline", tone: "success" },
  declined: { icon: "hand-left-outline", tone: "neutral" },
  dismissed: { icon: "open-outline", tone: "neutral" },
  cancelled: { icon: "close-circle-outline", tone: "danger" },
};

export function RecentOrders(): ReactElement | null {
  const { t } = useTranslation("delivery");
  const { timezone } = useRestaurant();
  const formatMoney = useFormatMoney();
  const orders = useDocuments(recentDeliveryOrdersQuery);
  if (orders.length === 0) return null;

  const renderOrder = (order: DeliveryOrder): ReactElement => {
    const { id, details, status } = order;
    const total = details && formatMoney(calculateOrderTotal(details));
    return (
      <ListRow
        key={id}
        title={formatOrderLabel(order)}
        subtitle={compact([total, formatDateTime(order.receivedAt, timezone)]).join(" · ")}
        trailing={<StatusPill {...STATUS_STYLES[status]} label={t(`orderStatus.${status}`)} />}
        onPress={status === "accepted" ? () => router.navigate(`/tab/${id}`) : undefined}
      />
    );
  };
  return (
    <Section title={t("recent.title")}>
      <ListGroup>{orders.map(renderOrder)}</ListGroup>
    </Section>
  );
}
