import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { correctMethodCommand } from "@/core/payments/commands/correct-method.command";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import type { PaymentActionProps } from "../lib/payment-action-props";
import { getDefaultMethod } from "../lib/payment-methods";
import { formatPaymentTitle } from "../lib/payment-text";
import { MethodPicker } from "./method-picker";

export function CorrectMethodSheet({ payment, onClose }: PaymentActionProps): ReactElement {
  const { t } = useTranslation("payments");
  const client = useRestaurantClient();
  const schema = correctMethodCommand.schema.refine(({ method }) => method !== payment.method, {
    path: ["method"],
    error: t("correction.sameMethod"),
  });
  const form = useZodForm(schema, {
    paymentId: payment.id,
    method: getDefaultMethod(payment),
    providerRef: "",
    reason: "",
  });
  const method = useWatch({ control: form.control, name: "method" });
  return (
    <FormSheet
      form={form}
      title={t("commands.correctMethod")}
      onSubmit={(values) => client.executeCommand(correctMethodCommand, values)}
      onClose={onClose}
    >
      <HeroAmount label={formatPaymentTitle(payment)} amount={payment.amount} />
      <FormField form={form} name="method">
        {(binding) => <MethodPicker {...binding} label={t("correction.method")} />}
      </FormField>
      {method !== "cash" && (
        <FormTextField form={form} name="providerRef" label={t("correction.reference")} autoCorrect={false} />
      )}
      <FormTextField form={form} name="reason" label={t("reason")} />
    </FormSheet>
  );
}
