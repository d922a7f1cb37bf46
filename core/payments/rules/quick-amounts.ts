import { uniq } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { getMinorUnitsPerMajor } from "@/core/common/money";

/** In major units. */
const ROUNDING_STEPS = [10, 50, 100, 500, 1000];
const MAX_QUICK_AMOUNTS = 4;

/** Returns the round amounts above `amountDue` that a guest is likely to tender, in ascending order. */
export function listQuickAmounts(amountDue: number, currency: string): number[] {
  const amounts = ROUNDING_STEPS.map((majorStep) => {
    const step = majorStep * getMinorUnitsPerMajor(currency);
    return Math.ceil(amountDue / step) * step;
  });
  return uniq(amounts)
    .filter((amount) => amount > amountDue && amount <= LIMITS.amount)
    .slice(0, MAX_QUICK_AMOUNTS);
}
