import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { formatDecimalAmount } from "@/core/common/money";
import { parseMoney } from "@/core/common/parse-number";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { listQuickAmounts } from "@/core/payments/rules/quick-amounts";
import { createId } from "@/helpers/adapters/create-id";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { createMoneyTextSchema } from "@/presentation/shared/forms/text-schemas";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { ChoiceField } from "@/presentation/theme/components/choice-field";
import { ValueRow } from "@/presentation/theme/components/value-row";
import { HeroAmount } from "./hero-amount";

export function PaymentSheet({
  tabId,
  amountDue,
  onClose,
}: {
  tabId: string;
  amountDue: number;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("payments");
  const { currency } = useRestaurant();
  const formatMoney = useFormatMoney();
  const client = useRestaurantClient();
  const [paymentId] = useState(createId);
  const form = useZodForm(z.object({ tendered: createMoneyTextSchema(currency) }), {
    tendered: formatDecimalAmount(amountDue, currency),
  });
  const typedAmount = parseMoney(useWatch({ control: form.control, name: "tendered" }), currency) ?? 0;
  const options = [amountDue, ...listQuickAmounts(amountDue, currency)].map((amount) => ({
    value: formatDecimalAmount(amount, currency),
    label: formatMoney(amount),
  }));
  return (
    <FormSheet
      form={form}
      title={t("commands.takePayment")}
      submitLabel={t("cash.submit", { amount: formatMoney(Math.min(typedAmount, amountDue)) })}
      onSubmit={({ tendered }) =>
        client.enqueueCommand(takePaymentCommand, {
          paymentId,
          tabId,
          amount: Math.min(tendered, amountDue),
          tender: { method: "cash", tendered },
        })
      }
      onClose={onClose}
    >
      <HeroAmount label={t("tab.toPay")} amount={amountDue} />
      <FormTextField form={form} name="tendered" label={t("cash.tendered")} inputMode="decimal" />
      <FormField form={form} name="tendered">
        {({ value, onChange }) => (
          <ChoiceField label={t("cash.quickAmounts")} options={options} value={value} onChange={onChange} />
        )}
      </FormField>
      <ValueRow
        isEmphasized
        testID="cash-change"
        label={t("cash.change")}
        value={formatMoney(Math.max(0, typedAmount - amountDue))}
      />
    </FormSheet>
  );
}
