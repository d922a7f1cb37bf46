import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { markNoShowCommand } from "@/core/reservations/commands/mark-no-show.command";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import { getNoShowTime } from "@/core/reservations/rules/reservation-status";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button, IconButton } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { tw } from "@/presentation/theme/lib/tw";
import { dialPhoneNumber } from "../lib/dial-phone-number";
import { ReservationStatusPill } from "./reservation-status-pill";

interface ArrivalActionsProps {
  reservation: Reservation;
  phone: string | null;
  onSeat: () => void;
}

function ArrivalActions({ reservation, phone, onSeat }: ArrivalActionsProps): ReactElement {
  const { t } = useTranslation("reservations");
  const { timezone } = useRestaurant();
  const now = useNow();
  const markNoShow = useEnqueueCommand(markNoShowCommand);
  const noShowTime = getNoShowTime(reservation);
  const isInGracePeriod = reservation.at <= now && now < noShowTime;
  return (
    <>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        {phone ? (
          <IconButton
            icon="call-outline"
            label={t("actions.call", { name: reservation.name })}
            onPress={() => dialPhoneNumber(phone)}
            style={tw`h-12 w-12`}
          />
        ) : null}
        <Button
          variant="outline"
          label={t("actions.noShow")}
          disabled={now < noShowTime}
          onPress={() => markNoShow({ id: reservation.id })}
          style={tw`grow`}
        />
        <Button label={t("actions.seat")} onPress={onSeat} style={tw`grow`} />
      </View>
      {isInGracePeriod && (
        <AppText variant="small" color="muted" style={tw`text-center`}>
          {t("actions.noShowHint", { time: formatClockTime(noShowTime, timezone) })}
        </AppText>
      )}
    </>
  );
}

interface ReservationCardProps extends ArrivalActionsProps {
  isFutureDay: boolean;
  isPending: boolean;
  onOpenMenu: () => void;
}

export function ReservationCard({
  isFutureDay,
  isPending,
  onOpenMenu,
  ...arrivalProps
}: ReservationCardProps): ReactElement {
  const { t } = useTranslation(["reservations", "floor"]);
  const { timezone } = useRestaurant();
  const { reservation } = arrivalProps;
  const { name, partySize, at, status, tableId, note } = reservation;
  const tableLabel = useLiveValue(
    tablesQuery,
    ({ documents }) => documents.find(({ id }) => id === tableId)?.label ?? null,
  );
  const details = [t("floor:covers.count", { count: partySize }), tableLabel && formatTableTitle(tableLabel)];
  const titleColor = status === "booked" ? "default" : "muted";
  return (
    <Card testID="reservation">
      <View style={tw`flex-row gap-1`}>
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap gap-x-3`}>
            <AppText variant="heading" weight="bold" color={titleColor}>
              {formatClockTime(at, timezone)}
            </AppText>
            <AppText variant="heading" color={titleColor} style={tw`max-w-full`}>
              {name}
            </AppText>
          </View>
          <AppText variant="secondary" color="muted">
            {details.filter(Boolean).join(" · ")}
          </AppText>
          {note ? <AppText variant="secondary">{note}</AppText> : null}
          <View style={tw`mt-2 flex-row flex-wrap gap-2`}>
            <ReservationStatusPill reservation={reservation} />
            {isPending && <PendingBadge />}
          </View>
        </View>
        {(status !== "seated" || Boolean(arrivalProps.phone)) && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="text"
            label={t("actions.more", { name })}
            onPress={onOpenMenu}
            style={tw`-mr-2 -mt-2`}
          />
        )}
      </View>
      {status === "booked" && !isFutureDay && <ArrivalActions {...arrivalProps} />}
    </Card>
  );
}
