import { memoize } from "es-toolkit";

const PERCENT_PRECISION = 1000;

/** Computes `amount * numerator / denominator` for non-negative integers exactly. Halves round up. */
export function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}

/** `percent` has at most three decimals. */
export function calculatePercentage(amount: number, percent: number): number {
  return scaleAmount(amount, Math.round(percent * PERCENT_PRECISION), 100 * PERCENT_PRECISION);
}

const getCurrencyFormat = memoize(
  (currency: string): Intl.NumberFormat =>
    new Intl.NumberFormat(currency === "INR" ? "en-IN" : "en-US", { style: "currency", currency }),
);

export const getCurrencyDecimals = memoize(
  (currency: string): number => getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2,
);

export function getMinorUnitsPerMajor(currency: string): number {
  return 10 ** getCurrencyDecimals(currency);
}

/** Formats minor units with the currency's symbol, grouping and decimals: `₹1,23,456.00`. */
export function formatMoney(amount: number, currency: string): string {
  return getCurrencyFormat(currency).format(amount / getMinorUnitsPerMajor(currency));
}

/** Formats minor units with no symbol or grouping: `1250.50`. */
export function formatDecimalAmount(amount: number, currency: string): string {
  return (amount / getMinorUnitsPerMajor(currency)).toFixed(getCurrencyDecimals(currency));
}
