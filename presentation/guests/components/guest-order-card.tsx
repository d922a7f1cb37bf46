import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { acceptGuestOrderCommand } from "@/core/guests/commands/accept-guest-order.command";
import { declineGuestOrderCommand } from "@/core/guests/commands/decline-guest-order.command";
import type { GuestOrder } from "@/core/guests/models/guest-order.model";
import type { Table } from "@/core/tables/models/table.model";
import { CoversSheet } from "@/presentation/floor/components/covers-sheet";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { useElapsedTime } from "@/presentation/shared/hooks/use-elapsed-time";

function OrderHeader({ order }: { order: GuestOrder }): ReactElement {
  const { t } = useTranslation("guests");
  const formatMoney = useFormatMoney();
  const waitingTime = useElapsedTime(order.createdAt);
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconTile icon="qr-code-outline" tone="warning" />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-3`}>
        <View style={tw`shrink grow`}>
          <AppText weight="bold">{formatTableTitle(order.tableLabel)}</AppText>
          <AppText variant="secondary" color="muted">
            {t("orders.title")} · {waitingTime}
          </AppText>
        </View>
        <AppText variant="heading" weight="bold">
          {formatMoney(order.subtotal)}
        </AppText>
      </View>
    </View>
  );
}

function OrderLineRow({ line }: { line: GuestOrder["lines"][number] }): ReactElement {
  const optionNames = line.selections.map(({ optionName }) => optionName).join(", ");
  return (
    <View>
      <AppText>
        {line.qty} × {line.name}
      </AppText>
      {optionNames ? (
        <AppText variant="secondary" color="muted">
          {optionNames}
        </AppText>
      ) : null}
      {line.note ? (
        <AppText variant="secondary" weight="medium" color="warning">
          {line.note}
        </AppText>
      ) : null}
    </View>
  );
}

/** `table` is undefined if it was removed after the order was placed. */
export function GuestOrderCard({
  order,
  table,
}: {
  order: GuestOrder;
  table: Table | undefined;
}): ReactElement {
  const { t } = useTranslation("guests");
  const client = useRestaurantClient();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<"covers" | "decline" | null>(null);
  const opensTab = order.tabId === null && table?.currentTabId === null;
  const hasPartyLeft = order.tabId !== null && order.tabId !== table?.currentTabId;

  // The optimistic update unmounts this card, so a rejection is shown in a toast.
  const acceptOrder = (covers?: number): Promise<unknown> =>
    client.executeCommand(acceptGuestOrderCommand, { id: order.id, covers }).catch(showErrorToast);
  const declineOrder = (): Promise<unknown> =>
    client.executeCommand(declineGuestOrderCommand, { id: order.id }).catch(showErrorToast);

  return (
    <Card testID="guest-order" style={tw`border-warning`}>
      <OrderHeader order={order} />
      <View style={tw`gap-1.5`}>
        {order.lines.map((line) => (
          <OrderLineRow key={line.id} line={line} />
        ))}
      </View>
      {opensTab && <Notice tone="neutral" message={t("orders.freeTable")} />}
      {hasPartyLeft && <Notice tone="warning" message={t("orders.partyLeft")} />}
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={t("orders.offline")} />}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          label={t("orders.decline")}
          disabled={!isOnline}
          onPress={() => setOpenSheet("decline")}
          style={tw`grow`}
        />
        <Button
          label={t("orders.accept")}
          disabled={!isOnline}
          onPress={() => (opensTab ? setOpenSheet("covers") : acceptOrder())}
          style={tw`grow`}
        />
      </View>
      {table && openSheet === "covers" && (
        <CoversSheet table={table} onSelect={acceptOrder} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "decline" && (
        <ConfirmSheet
          isDestructive
          title={t("orders.declineTitle", { table: formatTableTitle(order.tableLabel) })}
          message={t("orders.declineMessage")}
          confirmLabel={t("orders.decline")}
          onConfirm={declineOrder}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}
