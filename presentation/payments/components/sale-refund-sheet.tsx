import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDecimalAmount } from "@/core/common/money";
import { refundSaleCommand } from "@/core/payments/commands/refund-sale.command";
import { refundDetailsSchema } from "@/core/payments/models/refund.model";
import { getRefundableAmount } from "@/core/payments/rules/payment-amounts";
import { createId } from "@/helpers/adapters/create-id";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Notice } from "@/presentation/theme/components/notice";
import type { PaymentActionProps } from "../lib/payment-action-props";
import { createAmountRangeSchema } from "../lib/payment-form";
import { getDefaultMethod } from "../lib/payment-methods";
import { MethodPicker } from "./method-picker";

export function SaleRefundSheet({ payment, onClose }: PaymentActionProps): ReactElement {
  const { t } = useTranslation("payments");
  const { currency } = useRestaurant();
  const formatMoney = useFormatMoney();
  const client = useRestaurantClient();
  const [refundId] = useState(createId);
  const maxAmount = getRefundableAmount(payment);
  const form = useZodForm(
    refundDetailsSchema.extend({ amount: createAmountRangeSchema(currency, 1, maxAmount) }),
    {
      amount: formatDecimalAmount(maxAmount, currency),
      method: getDefaultMethod(payment),
      reason: "",
    },
  );
  return (
    <FormSheet
      form={form}
      title={t("commands.refundSale")}
      submitLabel={t("refund.submit")}
      submitVariant="destructive"
      onSubmit={(values) =>
        client.executeCommand(refundSaleCommand, { ...values, refundId, paymentId: payment.id })
      }
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="amount"
        label={t("refund.amount")}
        hint={t("refund.amountHint", { amount: formatMoney(maxAmount) })}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormField form={form} name="method">
        {(binding) => <MethodPicker {...binding} label={t("refund.method")} />}
      </FormField>
      <FormTextField form={form} name="reason" label={t("reason")} />
      <Notice tone="neutral" message={t("refund.recordOnly")} />
    </FormSheet>
  );
}
