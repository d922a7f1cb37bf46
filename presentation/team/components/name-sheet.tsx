import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { renameStaffCommand } from "@/core/staff/commands/rename-staff.command";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import type { MemberSheetProps } from "./member-sheet.types";

const formSchema = z.object({ name: nameSchema });

export function NameSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("team");
  const client = useRestaurantClient();
  const form = useZodForm(formSchema, { name: member.name });
  return (
    <FormSheet
      form={form}
      title={t("member.rename")}
      onSubmit={({ name }) => client.executeCommand(renameStaffCommand, { staffId: member.id, name })}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
    </FormSheet>
  );
}
