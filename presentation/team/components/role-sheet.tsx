import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { roleSchema } from "@/core/common/permissions";
import { changeRoleCommand } from "@/core/staff/commands/change-role.command";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import type { MemberSheetProps } from "./member-sheet.types";
import { RoleField } from "./role-field";

const formSchema = z.object({ role: roleSchema });

export function RoleSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("team");
  const client = useRestaurantClient();
  const form = useZodForm(formSchema, { role: member.role });
  return (
    <FormSheet
      form={form}
      title={t("member.changeRole")}
      onSubmit={({ role }) => client.executeCommand(changeRoleCommand, { staffId: member.id, role })}
      onClose={onClose}
    >
      <FormField form={form} name="role">
        {(binding) => <RoleField {...binding} />}
      </FormField>
    </FormSheet>
  );
}
