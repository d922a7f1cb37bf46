import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import type { Table } from "@/core/tables/models/table.model";
import { GuestCallBadge } from "@/presentation/guests/components/guest-call-badge";
import { selectDraft, usePosState } from "@/presentation/pos/store/pos.store";
import { NextBookingBadge } from "@/presentation/reservations/components/next-booking-badge";
import { STATUS_APPEARANCE } from "@/presentation/shared/components/status-badge";
import { useElapsedTime } from "@/presentation/shared/hooks/use-elapsed-time";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { AppText } from "@/presentation/theme/components/app-text";
import { DeferredMount } from "@/presentation/theme/components/deferred-mount";
import { Icon } from "@/presentation/theme/components/icon";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";

/** A longer label uses a smaller font, so that its words fit the card's width. */
const MAX_LARGE_LABEL_LENGTH = 8;

interface TableCardProps {
  table: Table;
  tab: Tab | undefined;
  readyCount: number;
  isPending: boolean;
  canServe: boolean;
  onPress: (table: Table) => void;
}

function TabSummary({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation("floor");
  const formatMoney = useFormatMoney();
  const seatedDuration = useElapsedTime(tab.openedAt);
  return (
    <View>
      <AppText variant="heading" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(tab.total)}
      </AppText>
      {tab.paid > 0 && (
        <AppText variant="secondary" weight="bold" color="warning">
          {t("table.due", { amount: formatMoney(Math.max(0, tab.balance)) })}
        </AppText>
      )}
      <AppText variant="secondary" color="muted">
        {t("covers.count", { count: tab.covers })} · {seatedDuration}
      </AppText>
    </View>
  );
}

export const TableCard = memo(function TableCard({
  table,
  tab,
  readyCount,
  isPending,
  canServe,
  onPress,
}: TableCardProps): ReactElement {
  const { t } = useTranslation(["floor", "common"]);
  const hasDraft = usePosState((state) => selectDraft(state, { kind: "table", id: table.id }).length > 0);
  const { icon, tone } = STATUS_APPEARANCE[table.state];
  const stateStyle = table.state === "free" ? tw`border-outline` : tw`border-${tone}-fill bg-${tone}-fill`;
  return (
    <Touchable
      testID={`table-${table.label}`}
      onPress={() => onPress(table)}
      style={[tw`m-1.5 min-h-30 flex-1 justify-between gap-2 rounded-3xl border p-3.5`, stateStyle]}
    >
      <View style={tw`flex-row flex-wrap items-center gap-x-1`}>
        <AppText
          variant={table.label.length > MAX_LARGE_LABEL_LENGTH ? "heading" : "title"}
          weight="bold"
          style={tw`shrink grow`}
        >
          {table.label}
        </AppText>
        <AppText variant="small" weight="medium" color={tone}>
          <Icon name={icon} size={12} color={tone} /> {t(`common:status.${table.state}`)}
        </AppText>
      </View>
      <DeferredMount>
        <GuestCallBadge tableId={table.id} />
      </DeferredMount>
      {readyCount > 0 && (
        <StatusPill {...STATUS_APPEARANCE.ready} label={t("table.ready", { count: readyCount })} />
      )}
      {hasDraft && <StatusPill tone="warning" icon="create-outline" label={t("table.draft")} />}
      {isPending && <PendingBadge />}
      <DeferredMount>
        <NextBookingBadge tableId={table.id} />
      </DeferredMount>
      {tab ? (
        <TabSummary tab={tab} />
      ) : (
        <AppText variant="secondary" color="muted">
          {canServe ? t("table.seats", { count: table.seats }) : t("table.assignedToOthers")}
        </AppText>
      )}
    </Touchable>
  );
});
