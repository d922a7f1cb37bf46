import { LIMITS } from "@/core/common/limits";
import { parseMoney } from "@/core/common/parse-number";

/** Parses an amount with an optional sign into minor units, or returns `null`. Blank text is 0. */
export function parsePriceDelta(text: string, currency: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === "") return 0;
  const amount = parseMoney(trimmedText.replace(/^[+−-]/, ""), currency);
  if (amount === null || amount > LIMITS.amount) return null;
  return amount > 0 && /^[−-]/.test(trimmedText) ? -amount : amount;
}
