import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import type { PaymentForm } from "../lib/payment-form";

export function CardFields({
  form,
  canEditAmount,
}: {
  form: PaymentForm;
  canEditAmount: boolean;
}): ReactElement {
  const { t } = useTranslation("payments");
  return (
    <>
      {canEditAmount && (
        <FormTextField
          form={form}
          name="amount"
          label={t("card.amount")}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <FormTextField
        form={form}
        name="reference"
        label={t("card.reference")}
        hint={t("card.referenceHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
