import { compact } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Command } from "@/core/common/command";
import { acceptDeliveryOrderCommand } from "@/core/delivery/commands/accept-delivery-order.command";
import { declineDeliveryOrderCommand } from "@/core/delivery/commands/decline-delivery-order.command";
import { dismissDeliveryOrderCommand } from "@/core/delivery/commands/dismiss-delivery-order.command";
import type { DeliveryOrder } from "@/core/delivery/models/delivery-order.model";
import { calculateOrderTotal, type PlatformItem } from "@/core/delivery/models/platform-order.model";
import { formatOrderLabel } from "@/core/delivery/rules/order-label";
import { useElapsedTime } from "@/presentation/shared/hooks/use-elapsed-time";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { DeliveryCardHeader } from "./delivery-card-header";

function ItemRow({ item }: { item: PlatformItem }): ReactElement {
  const extras = compact([...item.options.map(({ name }) => name), item.note]).join(", ");
  return (
    <AppText>
      {item.qty} × {item.name}
      {extras ? <AppText variant="secondary" color="muted">{` · ${extras}`}</AppText> : null}
    </AppText>
  );
}

function HoldNotice({ order }: { order: DeliveryOrder }): ReactElement | null {
  const { t } = useTranslation("delivery");
  const { timezone } = useRestaurant();
  if (!order.holdCause) return null;
  const message = t(`holdCauses.${order.holdCause}`, {
    name: order.platformName,
    orderId: order.externalId,
    dishes: order.soldOutNames.join(", "),
    time: formatDateTime(order.details?.scheduledAt ?? order.receivedAt, timezone),
  });
  return <Notice tone="warning" message={message} />;
}

export function WaitingOrderCard({ order }: { order: DeliveryOrder }): ReactElement {
  const { t } = useTranslation(["delivery", "common"]);
  const client = useRestaurantClient();
  const formatMoney = useFormatMoney();
  const duration = useElapsedTime(order.receivedAt);
  const isOffline = !useIsOnline();
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, details } = order;
  const label = formatOrderLabel(order);

  // The optimistic update unmounts this card, so a rejection is shown in a toast.
  const decideOrder = (command: Command<{ id: string }, void>): Promise<unknown> =>
    client.executeCommand(command, { id }).catch(showErrorToast);

  return (
    <Card testID="delivery-request" style={tw`border-warning`}>
      <DeliveryCardHeader title={label} subtitle={t("request.waiting", { duration })} tone="warning">
        {details && (
          <AppText variant="heading" weight="bold">
            {formatMoney(calculateOrderTotal(details))}
          </AppText>
        )}
      </DeliveryCardHeader>
      {details && (
        <View style={tw`gap-1.5`}>
          {details.items.map((item, index) => (
            <ItemRow key={index} item={item} />
          ))}
          {details.note ? (
            <AppText variant="secondary" color="muted">
              {details.note}
            </AppText>
          ) : null}
          {details.amountToCollect > 0 && (
            <AppText weight="medium">
              {t("request.collect", { amount: formatMoney(details.amountToCollect) })}
            </AppText>
          )}
        </View>
      )}
      <HoldNotice order={order} />
      {isOffline && (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t("common:rejections.offline")} />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          label={t("request.decline")}
          disabled={isOffline}
          onPress={() => setIsDeclining(true)}
          style={tw`grow`}
        />
        <Button
          label={t(details ? "request.accept" : "request.dismiss")}
          disabled={isOffline}
          onPress={() => decideOrder(details ? acceptDeliveryOrderCommand : dismissDeliveryOrderCommand)}
          style={tw`grow`}
        />
      </View>
      {isDeclining && (
        <ConfirmSheet
          isDestructive
          title={t("request.declineTitle", { label })}
          message={t("request.declineMessage", { name: order.platformName })}
          confirmLabel={t("request.decline")}
          onConfirm={() => decideOrder(declineDeliveryOrderCommand)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}
