import { uniq } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { getMinorUnitsPerMajor } from "@/core/common/money";

// In major units.
const SMALL_AMOUNT_LIMIT = 100;
const SMALL_AMOUNT_STEPS = [10, 50, 100, 500];
const LARGE_AMOUNT_STEPS = [50, 100, 500, 1000];

const MAX_QUICK_AMOUNTS = 3;

/** Returns the round amounts above `amountDue` that a guest is likely to tender, in ascending order. */
export function listQuickAmounts(amountDue: number, currency: string): number[] {
  const minorUnitsPerMajor = getMinorUnitsPerMajor(currency);
  const majorSteps =
    amountDue < SMALL_AMOUNT_LIMIT * minorUnitsPerMajor ? SMALL_AMOUNT_STEPS : LARGE_AMOUNT_STEPS;
  const amounts = majorSteps.map((majorStep) => {
    const step = majorStep * minorUnitsPerMajor;
    return Math.ceil(amountDue / step) * step;
  });
  return uniq(amounts)
    .filter((amount) => amount > amountDue && amount <= LIMITS.amount)
    .slice(0, MAX_QUICK_AMOUNTS);
}
