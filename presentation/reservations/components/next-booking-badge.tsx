import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { AppText } from "@/presentation/theme/components/app-text";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";
import { useNextReservation } from "../hooks/use-next-reservation";

export function NextBookingBadge({ tableId }: { tableId: string }): ReactElement | null {
  const { t } = useTranslation("reservations");
  const { timezone } = useRestaurant();
  const reservation = useNextReservation(tableId);
  if (!reservation) return null;
  return (
    <View style={tw`gap-0.5`}>
      <StatusPill
        tone="neutral"
        icon="calendar-outline"
        label={t("bookedAt", { time: formatClockTime(reservation.at, timezone) })}
      />
      <AppText variant="small" color="muted" numberOfLines={1}>
        {reservation.name}
      </AppText>
    </View>
  );
}
