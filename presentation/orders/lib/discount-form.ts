import { z } from "zod";
import { discountPercentSchema } from "@/core/adjustments/commands/apply-discount.command";
import { reasonSchema } from "@/core/common/fields";
import { formatDecimalAmount, formatMoney } from "@/core/common/money";
import type { Tab } from "@/core/orders/models/tab.model";
import { i18n } from "@/helpers/i18n";
import { createMoneyTextSchema, createNumberTextSchema } from "@/presentation/shared/forms/text-schemas";

type DiscountRule = NonNullable<Tab["discountRule"]>;

interface DiscountFormValues extends Omit<DiscountRule, "value"> {
  value: string;
}

const percentTextSchema = createNumberTextSchema(2)
  .transform((hundredths) => hundredths / 100)
  .pipe(discountPercentSchema);

export function createDiscountFormSchema(
  { subtotal }: Tab,
  currency: string,
): z.ZodType<DiscountRule, DiscountFormValues> {
  const amountTextSchema = createMoneyTextSchema(currency).refine(
    (amount) => amount > 0 && amount <= subtotal,
    {
      error: () => i18n.t("orders:discount.amountRange", { subtotal: formatMoney(subtotal, currency) }),
    },
  );
  return z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("percent"), value: percentTextSchema, reason: reasonSchema }),
    z.object({ kind: z.literal("amount"), value: amountTextSchema, reason: reasonSchema }),
  ]);
}

export function getDiscountFormValues({ discountRule }: Tab, currency: string): DiscountFormValues {
  if (!discountRule) return { kind: "percent", value: "", reason: "" };
  const { kind, value } = discountRule;
  return {
    ...discountRule,
    value: kind === "percent" ? String(value) : formatDecimalAmount(value, currency),
  };
}
