import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { ValueRow } from "@/presentation/theme/components/value-row";
import { tw } from "@/presentation/theme/lib/tw";
import { useTypedAmount } from "../hooks/use-typed-amount";
import type { PaymentForm } from "../lib/payment-form";

/** The change to return, or the amount that remains due after the tendered cash. */
export function CashChangeRow({ form, amountDue }: { form: PaymentForm; amountDue: number }): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const tendered = useTypedAmount(form);
  const isShort = tendered < amountDue;
  return (
    <View aria-live="polite" style={tw`px-1`}>
      <ValueRow
        isEmphasized
        testID="cash-change"
        label={t(isShort ? "cash.stillDue" : "cash.change")}
        value={formatMoney(Math.abs(tendered - amountDue))}
        valueColor={isShort ? "warning" : "success"}
      />
    </View>
  );
}
