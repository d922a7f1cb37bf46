import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { refundExcessCommand } from "@/core/payments/commands/refund-excess.command";
import { refundDetailsSchema } from "@/core/payments/models/refund.model";
import { getUnrefundedExcess } from "@/core/payments/rules/payment-amounts";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Notice } from "@/presentation/theme/components/notice";
import type { PaymentActionProps } from "../lib/payment-action-props";
import { getDefaultMethod } from "../lib/payment-methods";
import { MethodPicker } from "./method-picker";

export function ExcessRefundSheet({ payment, onClose }: PaymentActionProps): ReactElement {
  const { t } = useTranslation("payments");
  const client = useRestaurantClient();
  const form = useZodForm(refundDetailsSchema, {
    method: getDefaultMethod(payment),
    reason: t("review.defaultReason"),
  });
  return (
    <FormSheet
      form={form}
      title={t("commands.refundExcess")}
      submitLabel={t("refund.submit")}
      onSubmit={(values) => client.executeCommand(refundExcessCommand, { ...values, paymentId: payment.id })}
      onClose={onClose}
    >
      <HeroAmount label={t("refund.amount")} amount={getUnrefundedExcess(payment)} />
      <FormField form={form} name="method">
        {(binding) => <MethodPicker {...binding} label={t("refund.method")} />}
      </FormField>
      <FormTextField form={form} name="reason" label={t("reason")} />
      <Notice tone="neutral" message={t("refund.recordOnly")} />
    </FormSheet>
  );
}
