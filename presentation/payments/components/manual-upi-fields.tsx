import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { buildUpiLink } from "@/core/payments/rules/upi-link";
import { createId } from "@/helpers/adapters/create-id";
import { useBillSettings } from "@/presentation/bill/hooks/use-bill-settings";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import type { PaymentForm } from "../lib/payment-form";
import { UpiQrView } from "./upi-qr-view";

export function ManualUpiFields({ form, amount }: { form: PaymentForm; amount: number }): ReactElement {
  const { t } = useTranslation("payments");
  const { name: payeeName } = useRestaurant();
  const { upiId } = useBillSettings();
  const [reference] = useState(createId);
  return (
    <>
      <UpiQrView kind="text" value={buildUpiLink({ upiId, payeeName, reference, amount })} />
      <FormTextField
        form={form}
        name="reference"
        label={t("upi.reference")}
        hint={t("upi.referenceHint", { upiId })}
        inputMode="numeric"
      />
    </>
  );
}
