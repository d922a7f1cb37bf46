import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDecimalAmount } from "@/core/common/money";
import { listQuickAmounts } from "@/core/payments/rules/quick-amounts";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { Chip } from "@/presentation/theme/components/chip";
import { tw } from "@/presentation/theme/lib/tw";
import { useTypedAmount } from "../hooks/use-typed-amount";
import type { PaymentForm } from "../lib/payment-form";

const ZERO_DECIMALS_PATTERN = /\.0+$/;

export function CashFields({ form, amountDue }: { form: PaymentForm; amountDue: number }): ReactElement {
  const { t } = useTranslation("payments");
  const { currency } = useRestaurant();
  const formatMoney = useFormatMoney();
  const tendered = useTypedAmount(form);
  return (
    <>
      <FormTextField
        form={form}
        name="amount"
        label={t("cash.tendered")}
        inputMode="decimal"
        selectTextOnFocus
      />
      <View role="radiogroup" aria-label={t("cash.quickAmounts")} style={tw`flex-row flex-wrap gap-2`}>
        {[amountDue, ...listQuickAmounts(amountDue, currency)].map((amount) => (
          <Chip
            key={amount}
            label={
              amount === amountDue ? t("cash.exact") : formatMoney(amount).replace(ZERO_DECIMALS_PATTERN, "")
            }
            isSelected={amount === tendered}
            onPress={() =>
              form.setValue("amount", formatDecimalAmount(amount, currency), { shouldValidate: true })
            }
            style={tw`grow px-2`}
          />
        ))}
      </View>
    </>
  );
}
