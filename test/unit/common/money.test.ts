import fc from "fast-check";
import { expect, test } from "vitest";
import { LIMITS } from "@/core/common/limits";
import { calculatePercentage, formatDecimalAmount, formatMoney } from "@/core/common/money";
import { parseMoney } from "@/core/common/parse-number";

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 1000 };
const amounts = fc.integer({ min: 0, max: LIMITS.amount });

test.each([
  [3030, 5, 152],
  [10, 5, 1],
  [9, 5, 0],
  [10_000, 8.875, 888],
  [1000, 1.15, 12],
])("%i minor units at %d percent is %i", (amount, percent, expected) => {
  expect(calculatePercentage(amount, percent)).toBe(expected);
});

test("a percentage is the nearest integer to the exact value, with halves rounded up", () => {
  const property = fc.property(amounts, fc.integer({ min: 0, max: 100_000 }), (amount, thousandths) => {
    const error =
      BigInt(calculatePercentage(amount, thousandths / 1000)) * 100_000n -
      BigInt(amount) * BigInt(thousandths);
    expect(error > -50_000n && error <= 50_000n).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [12_345_600, "INR", "₹1,23,456.00"],
  [12_345_600, "USD", "$123,456.00"],
  [1250, "JPY", "¥1,250"],
])("%i %s is formatted as %s", (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test("every formatted amount parses back to itself", () => {
  const formats = fc.constantFrom(formatMoney, formatDecimalAmount);
  const property = fc.property(
    amounts,
    fc.constantFrom("INR", "USD", "JPY", "KWD"),
    formats,
    (amount, currency, format) => {
      expect(parseMoney(format(amount, currency), currency)).toBe(amount);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ["₹1,250", 125_000],
  ["1250.5", 125_050],
  ["Rs. 90/-", 9000],
  [" 90 INR ", 9000],
  ["1,23,456.78", 12_345_678],
  ["90,50", 9050],
  ["1.250,50", 125_050],
  ["१२०", 12_000],
])("%j is %i paise", (text, expected) => {
  expect(parseMoney(text, "INR")).toBe(expected);
});

test.each(["", ".", "-5", "free", "90/150", "1.250", "10.999", "1e3", "12,34,5"])(
  "%j is not an amount",
  (text) => {
    expect(parseMoney(text, "INR")).toBeNull();
  },
);
