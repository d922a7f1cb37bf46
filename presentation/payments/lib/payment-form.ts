import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { formatMoney } from "@/core/common/money";
import type { Tender } from "@/core/payments/commands/take-payment.command";
import type { StaffMethod } from "@/core/payments/models/payment.model";
import { i18n } from "@/helpers/i18n";
import { createMoneyTextSchema } from "@/presentation/shared/forms/text-schemas";
import type { ZodForm } from "@/presentation/shared/forms/use-zod-form";

interface PaymentFormInput {
  /** The cash tendered, or the amount charged by another method. */
  amount: string;
  reference: string;
}

interface PaymentFormOutput {
  amount: number;
  tender: Tender;
}

export type PaymentForm = ZodForm<PaymentFormInput, PaymentFormOutput>;

export function createAmountRangeSchema(
  currency: string,
  min: number,
  max = Infinity,
): z.ZodType<number, string> {
  return createMoneyTextSchema(currency)
    .refine((amount) => amount >= min, {
      error: () => i18n.t("validation.tooSmall", { limit: formatMoney(min, currency) }),
    })
    .refine((amount) => amount <= max, {
      error: () => i18n.t("validation.tooLarge", { limit: formatMoney(max, currency) }),
    });
}

/** Only cash may exceed `amountDue`; the difference is change. */
export function createPaymentFormSchema(
  method: StaffMethod,
  currency: string,
  minAmount: number,
  amountDue: number,
): z.ZodType<PaymentFormOutput, PaymentFormInput> {
  if (method === "cash") {
    return z
      .object({ amount: createAmountRangeSchema(currency, minAmount), reference: z.string() })
      .transform(({ amount: tendered }) => ({
        amount: Math.min(tendered, amountDue),
        tender: { method, tendered },
      }));
  }
  return z
    .object({ amount: createAmountRangeSchema(currency, minAmount, amountDue), reference: nameSchema })
    .transform(({ amount, reference }) => ({ amount, tender: { method, providerRef: reference } }));
}
