import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HOUR_MS } from "@/core/common/time";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { formatDuration } from "@/presentation/shared/lib/format-time";
import { StatusPill, type StatusPillProps } from "@/presentation/theme/components/status-pill";

const STATUS_APPEARANCE: Record<Reservation["status"], Omit<StatusPillProps, "label">> = {
  booked: { icon: "calendar-outline", tone: "info" },
  seated: { icon: "checkmark-circle-outline", tone: "success" },
  noShow: { icon: "person-remove-outline", tone: "danger" },
  cancelled: { icon: "close-circle-outline", tone: "neutral" },
};

export function ReservationStatusPill({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation("reservations");
  const delayMs = useNow() - reservation.at;
  if (reservation.status !== "booked" || delayMs <= 0) {
    return (
      <StatusPill {...STATUS_APPEARANCE[reservation.status]} label={t(`status.${reservation.status}`)} />
    );
  }
  const label =
    delayMs < HOUR_MS ? t("status.late", { duration: formatDuration(delayMs) }) : t("status.notArrived");
  return <StatusPill icon="time-outline" tone="warning" label={label} />;
}
