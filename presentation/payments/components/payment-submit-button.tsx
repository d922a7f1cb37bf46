import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StaffMethod } from "@/core/payments/models/payment.model";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { Button } from "@/presentation/theme/components/button";
import { useTypedAmount } from "../hooks/use-typed-amount";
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
  const formatMoney = useFormatMoney();
  const typedAmount = useTypedAmount(form);
  const label = t(`${method}.submit`, { amount: formatMoney(Math.min(typedAmount, amountDue)) });
  const SubmitButton = method === "upi" ? OnlineButton : Button;
  return <SubmitButton size="large" label={label} onPress={onPress} />;
}
