import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { idSchema } from "@/core/common/fields";
import { transferOwnershipCommand } from "@/core/staff/commands/transfer-ownership.command";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import type { TeamMember } from "@/presentation/team/hooks/use-team";
import { Notice } from "@/presentation/theme/components/notice";
import { SelectField } from "@/presentation/theme/components/select-field";
import { useConfirmationField } from "../hooks/use-confirmation-field";

interface TransferOwnershipSheetProps {
  candidates: TeamMember[];
  onClose: () => void;
}

export function TransferOwnershipSheet({ candidates, onClose }: TransferOwnershipSheetProps): ReactElement {
  const { t } = useTranslation("restaurant");
  const client = useRestaurantClient();
  const confirmation = useConfirmationField();
  const form = useZodForm(z.object({ staffId: idSchema, confirmationName: confirmation.schema }), {
    staffId: "",
    confirmationName: "",
  });
  const options = candidates.map(({ id, name, email }) => ({ value: id, label: name, description: email }));
  return (
    <FormSheet
      form={form}
      title={t("transfer.action")}
      submitLabel={t("transfer.action")}
      submitVariant="destructive"
      onSubmit={(values) => client.executeCommand(transferOwnershipCommand, values)}
      onClose={onClose}
    >
      <Notice tone="warning" message={t("transfer.message")} />
      <FormField form={form} name="staffId">
        {(binding) => <SelectField {...binding} label={t("transfer.newOwner")} options={options} />}
      </FormField>
      <FormTextField form={form} name="confirmationName" {...confirmation.inputProps} />
    </FormSheet>
  );
}
