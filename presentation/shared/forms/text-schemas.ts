import { z } from "zod";
import { LIMITS } from "@/core/common/limits";
import { formatMoney } from "@/core/common/money";
import { parseMoney, parseScaledDecimal } from "@/core/common/parse-number";
import { i18n } from "@/helpers/i18n";

function createParsingSchema(
  parseText: (text: string) => number | null,
  getMessage: () => string,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    context.addIssue(text.trim() === "" ? i18n.t("validation.required") : getMessage());
    return z.NEVER;
  });
}

/** Parses a typed amount into minor units. */
export function createMoneyTextSchema(currency: string): z.ZodType<number, string> {
  return createParsingSchema(
    (text) => parseMoney(text, currency),
    () => i18n.t("validation.amount"),
  ).refine((amount) => amount <= LIMITS.amount, {
    error: () => i18n.t("validation.tooLarge", { limit: formatMoney(LIMITS.amount, currency) }),
  });
}

/** Parses a typed number or percentage into an integer scaled by `10 ** decimals`. */
export function createNumberTextSchema(decimals = 0): z.ZodType<number, string> {
  return createParsingSchema(
    (text) => parseScaledDecimal(text.replace(/%\s*$/, ""), decimals),
    () => (decimals === 0 ? i18n.t("validation.wholeNumber") : i18n.t("validation.number", { decimals })),
  );
}
