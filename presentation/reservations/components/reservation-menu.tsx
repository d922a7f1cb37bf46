import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { cancelReservationCommand } from "@/core/reservations/commands/cancel-reservation.command";
import { restoreReservationCommand } from "@/core/reservations/commands/restore-reservation.command";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { ActionSheet, type SheetAction } from "@/presentation/theme/components/action-sheet";
import { dialPhoneNumber } from "../lib/dial-phone-number";

interface ReservationMenuProps {
  reservation: Reservation;
  /** `null` until the contacts have loaded. Editing is disabled then, because a save would erase the number. */
  phone: string | null;
  onEdit: (reservation: Reservation, phone: string) => void;
  onClose: () => void;
}

export function ReservationMenu({ reservation, phone, onEdit, onClose }: ReservationMenuProps): ReactElement {
  const { t } = useTranslation(["reservations", "common"]);
  const cancelReservation = useEnqueueCommand(cancelReservationCommand);
  const restoreReservation = useEnqueueCommand(restoreReservationCommand);
  const { id, name, status } = reservation;

  const actions: SheetAction[] = [];
  if (phone) {
    actions.push({
      icon: "call-outline",
      title: t("actions.call", { name }),
      subtitle: phone,
      onPress: () => dialPhoneNumber(phone),
    });
  }
  if (status === "booked") {
    actions.push(
      {
        icon: "create-outline",
        title: t("actions.edit"),
        subtitle: phone === null ? t("common:rejections.offline") : undefined,
        disabled: phone === null,
        onPress: () => onEdit(reservation, phone ?? ""),
      },
      {
        icon: "close-circle-outline",
        title: t("commands.cancel"),
        isDestructive: true,
        onPress: () => cancelReservation({ id }),
      },
    );
  }
  if (status === "cancelled" || status === "noShow") {
    actions.push({
      icon: "arrow-undo-outline",
      title: t("commands.restore"),
      onPress: () => restoreReservation({ id }),
    });
  }
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
