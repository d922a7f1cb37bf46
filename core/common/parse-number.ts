import { getCurrencyDecimals } from "./money";

/** Each pattern captures the integer digits, with any grouping, and the fraction digits. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/, // 1250.5
  /^([1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/, // 1,23,456.50
  /^(\d+),(\d{1,2})$/, // 1250,50
  /^(0),(\d+)$/, // 0,125
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/, // 1.250,50
];
const MAX_TEXT_LENGTH = 40;
const DEVANAGARI_DIGITS = "०१२३४५६७८९";

/**
 * Parses a non-negative decimal into an integer scaled by `10 ** decimals`, with no floating point.
 * Returns `null` if `text` is not a number or has more than `decimals` significant fraction digits.
 */
export function parseScaledDecimal(text: string, decimals: number): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalized = text
    .trim()
    .replace(/\s/g, " ")
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(normalized)).find((result) => result !== null);
  if (!match || !/\d/.test(normalized)) return null;
  const [, integerPart = "", fractionPart = ""] = match;
  // "1.250" is ambiguous unless three decimals are allowed: the point may be a grouping separator.
  if (fractionPart.length === 3 && decimals < 3) return null;
  const fraction = fractionPart.replace(/0+$/, "");
  if (fraction.length > decimals) return null;
  const value = Number(integerPart.replace(/\D/g, "") + fraction.padEnd(decimals, "0"));
  return Number.isSafeInteger(value) ? value : null;
}

/** Parses a typed price (`₹1,250`, `1250.5`, `Rs. 90/-`) into minor units, or returns `null`. */
export function parseMoney(text: string, currency: string): number | null {
  const currencyMark = `(?:[₹₨$€£¥]|rs\\.?|rupees?|रु\\.?|${currency})`;
  const numberText = text
    .trim()
    .replace(/\/[-=]?$/, "")
    .trim()
    .replace(new RegExp(`^${currencyMark}|${currencyMark}$`, "i"), "");
  return parseScaledDecimal(numberText, getCurrencyDecimals(currency));
}
