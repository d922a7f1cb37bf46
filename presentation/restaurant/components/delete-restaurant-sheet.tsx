import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { deleteRestaurantProcedure } from "@/core/restaurant/procedures/restaurant.procedures";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { Notice } from "@/presentation/theme/components/notice";
import { useConfirmationField } from "../hooks/use-confirmation-field";

export function DeleteRestaurantSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("restaurant");
  const deleteRestaurant = useProcedure(deleteRestaurantProcedure);
  const confirmation = useConfirmationField();
  const form = useZodForm(z.object({ confirmationName: confirmation.schema }), { confirmationName: "" });
  return (
    <FormSheet
      form={form}
      title={t("delete.action")}
      submitLabel={t("delete.action")}
      submitVariant="destructive"
      onSubmit={deleteRestaurant}
      onClose={onClose}
    >
      <Notice tone="warning" message={t("delete.message")} />
      <FormTextField form={form} name="confirmationName" {...confirmation.inputProps} />
    </FormSheet>
  );
}
