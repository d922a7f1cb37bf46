import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { RejectionError } from "@/core/common/rejection";
import { invitationSchema, inviteStaffProcedure } from "@/core/staff/procedures/team.procedures";
import { createId } from "@/helpers/adapters/create-id";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { showErrorToast, showSuccessToast } from "@/presentation/shared/lib/toast";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { RoleField } from "./role-field";

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("team");
  const [invitationId] = useState(createId);
  const callInviteStaff = useProcedure(inviteStaffProcedure);
  const form = useZodForm(invitationSchema, { email: "", name: "", role: "waiter" });

  const sendInvitation = async (invitation: z.output<typeof invitationSchema>): Promise<void> => {
    const { isMailed } = await callInviteStaff({ ...invitation, invitationId });
    const { email } = invitation;
    if (isMailed) showSuccessToast(t("invite.sent", { email }));
    else showErrorToast(new RejectionError("team.invitationNotMailed", { email }));
  };
  return (
    <FormSheet
      form={form}
      title={t("invite.action")}
      submitLabel={t("invite.submit")}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="email"
        label={t("fields.email")}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="name"
        label={t("fields.name")}
        hint={t("invite.nameHint")}
        autoCapitalize="words"
      />
      <FormField form={form} name="role">
        {(binding) => <RoleField {...binding} />}
      </FormField>
    </FormSheet>
  );
}
