import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parseMoney } from "@/core/common/parse-number";
import type { StaffMethod } from "@/core/payments/models/payment.model";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { Button } from "@/presentation/theme/components/button";
import type { PaymentForm } from "../lib/payment-form";

interface PaymentSubmitButtonProps {
  form: PaymentForm;
  method: StaffMethod;
  amountDue: number;
  onPress: () => void;
}

/** Its label names the amount that will be recorded. */
export function PaymentSubmitButton({
  form,
  method,
  amountDue,
  onPress,
}: PaymentSubmitButtonProps): ReactElement {
  const { t } = useTranslation("payments");
  const { currency } = useRestaurant();
  const formatMoney = useFormatMoney();
  const typedAmount = parseMoney(useWatch({ control: form.control, name: "amount" }), currency) ?? 0;
  const label = t(`${method}.submit`, { amount: formatMoney(Math.min(typedAmount, amountDue)) });
  const SubmitButton = method === "upi" ? OnlineButton : Button;
  return <SubmitButton size="large" label={label} onPress={onPress} />;
}
