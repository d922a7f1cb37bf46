import { expect, test } from "vitest";
import { EMPTY_TOTALS } from "@/core/ledger/models/sales-totals.model";
import { getPresetRange } from "@/core/common/date-range";
import {
  calculateAverageBill,
  calculatePercentChange,
  listTopDishes,
  sumRevenueThroughHour,
} from "@/core/ledger/rules/report-figures";
import { sumTotals } from "@/core/ledger/rules/sum-totals";

test.each([
  ["yesterday", "2028-02-29", "2028-02-29"],
  ["last7Days", "2028-02-24", "2028-03-01"],
  ["thisMonth", "2028-03-01", "2028-03-01"],
  ["lastMonth", "2028-02-01", "2028-02-29"],
  ["last12Months", "2027-04-01", "2028-03-01"],
] as const)("on 1 March of a leap year, the preset %s runs from %s to %s", (preset, from, to) => {
  expect(getPresetRange(preset, "2028-03-01")).toEqual({ from, to });
});

test("a refund of an earlier order does not lower the average bill", () => {
  expect(calculateAverageBill(sumTotals([{ revenue: 10_000, refunds: 20_000, orders: 2 }]))).toBe(15_000);
});

test("the average bill of no orders is 0", () => {
  expect(calculateAverageBill(EMPTY_TOTALS)).toBe(0);
});

test("top dishes rank by quantity, then by amount", () => {
  const byItem = {
    dal: { name: "Dal", qty: 2, amount: 500 },
    naan: { name: "Naan", qty: 9, amount: 450 },
    tikka: { name: "Tikka", qty: 2, amount: 600 },
  };

  expect(listTopDishes(sumTotals([{ byItem }]), 2).map(({ name }) => name)).toEqual(["Naan", "Tikka"]);
});

test("the evening's baseline leaves out last week's sales after midnight", () => {
  const totals = sumTotals([{ byHour: { 13: 100, 20: 200, 21: 400, 1: 800 } }]);

  expect(sumRevenueThroughHour(totals, 20, 4)).toBe(300);
});

test("a baseline of 0 gives no percentage", () => {
  expect(calculatePercentChange(500, 0)).toBeNull();
});

test("a dish whose id names an Object method is summed like any other", () => {
  const delta = { byItem: { toString: { name: "Dal", qty: 1, amount: 100 } } };

  expect(listTopDishes(sumTotals([delta, delta]), 1)).toMatchObject([{ qty: 2, amount: 200 }]);
});
