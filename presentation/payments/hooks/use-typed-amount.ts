import { useWatch } from "react-hook-form";
import { parseMoney } from "@/core/common/parse-number";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import type { PaymentForm } from "../lib/payment-form";

/** The form's `amount` in minor units, or 0 while it does not parse. */
export function useTypedAmount(form: PaymentForm): number {
  const { currency } = useRestaurant();
  return parseMoney(useWatch({ control: form.control, name: "amount" }), currency) ?? 0;
}
