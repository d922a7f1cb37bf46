import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { reactivateStaffCommand } from "@/core/staff/commands/reactivate-staff.command";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import type { MemberSheetProps } from "./member-sheet.types";

export function DeactivateSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("team");
  const client = useRestaurantClient();
  return (
    <ConfirmSheet
      isDestructive
      title={t("deactivate.title", { name: member.name })}
      message={member.id === client.actor.id ? t("deactivate.selfMessage") : t("deactivate.message")}
      confirmLabel={t("deactivate.action")}
      onConfirm={() => client.executeCommand(deactivateStaffCommand, { staffId: member.id })}
      onClose={onClose}
    />
  );
}

export function ReactivateSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("team");
  const client = useRestaurantClient();
  return (
    <ConfirmSheet
      title={t("reactivate.title", { name: member.name })}
      message={t("reactivate.message", { role: t(`roles.${member.role}.name`) })}
      confirmLabel={t("reactivate.action")}
      onConfirm={() => client.executeCommand(reactivateStaffCommand, { staffId: member.id })}
      onClose={onClose}
    />
  );
}
