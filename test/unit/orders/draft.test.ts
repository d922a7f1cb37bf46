import { expect, test } from "vitest";
import { MINUTE_MS } from "@/core/common/time";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { priceRuleCollection } from "@/core/offers/models/price-rule.model";
import {
  addDraftLine,
  findDraftOfferName,
  getDraftUnitPrice,
  refreshDraftLine,
  replaceDraftLine,
} from "@/core/orders/rules/draft";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine } from "../../support/sample-data";

const HAPPY_HOUR_END = Date.parse("2027-01-08T19:00:00+05:30");
const happyHour = {
  id: "rule",
  name: "Happy hour",
  days: [5],
  start: 17 * 60,
  end: 19 * 60,
  targetIds: ["tikka"],
  kind: "percent",
  value: 20,
};
const pricing = {
  itemsById: new Map(new MemoryRestaurant().listDocuments(menuItemCollection).map((item) => [item.id, item])),
  rules: [priceRuleCollection.schema.parse(happyHour)],
  timezone: "Asia/Kolkata",
};
const discountedLine = buildLine("tikka", { addedAt: HAPPY_HOUR_END - MINUTE_MS });

test("adding the same dish again raises its quantity", () => {
  expect(addDraftLine([discountedLine], { ...discountedLine, id: "second" }, pricing)).toMatchObject([
    { qty: 2 },
  ]);
});

test("a dish with a different note gets its own line", () => {
  expect(
    addDraftLine([discountedLine], { ...discountedLine, id: "second", note: "No onion" }, pricing),
  ).toHaveLength(2);
});

test("a dish added after an offer ends gets its own line", () => {
  expect(
    addDraftLine([discountedLine], buildLine("tikka", { addedAt: HAPPY_HOUR_END }), pricing),
  ).toHaveLength(2);
});

test.each([
  [30, 16_000],
  [31, 20_000],
])("after %i minutes a draft line costs %i", (ageMinutes, expected) => {
  const line = refreshDraftLine(discountedLine, discountedLine.addedAt + ageMinutes * MINUTE_MS);
  expect(getDraftUnitPrice(line, pricing)).toBe(expected);
});

test("a dish joins an expired line that is now priced the same", () => {
  const laterLine = buildLine("tikka", { addedAt: HAPPY_HOUR_END + 40 * MINUTE_MS });
  expect(addDraftLine([discountedLine], laterLine, pricing)).toMatchObject([{ qty: 2 }]);
});

function changeQuantity(qty: number, addedAt: number) {
  return replaceDraftLine(
    [discountedLine],
    { ...discountedLine, qty },
    { id: "added", addedAt },
    pricing,
  ).map((line) => ({ qty: line.qty, unitPrice: getDraftUnitPrice(line, pricing) }));
}

test("units added to a line during its offer get the offer", () => {
  expect(changeQuantity(3, HAPPY_HOUR_END - 1)).toEqual([{ qty: 3, unitPrice: 16_000 }]);
});

test("units added to a line after its offer ends cost the full price", () => {
  expect(changeQuantity(3, HAPPY_HOUR_END)).toEqual([
    { qty: 1, unitPrice: 16_000 },
    { qty: 2, unitPrice: 20_000 },
  ]);
});

test("quantity 0 removes the line", () => {
  expect(changeQuantity(0, HAPPY_HOUR_END)).toEqual([]);
});

test("a line names the offer with the lowest price", () => {
  const rules = [happyHour, { ...happyHour, id: "half", name: "Half price", value: 50 }].map((rule) =>
    priceRuleCollection.schema.parse(rule),
  );
  expect(findDraftOfferName(discountedLine, { ...pricing, rules })).toBe("Half price");
});

test("a line added after an offer ends names no offer", () => {
  expect(findDraftOfferName(buildLine("tikka", { addedAt: HAPPY_HOUR_END }), pricing)).toBeNull();
});

test("a rule that raises the price is not named as an offer", () => {
  const rules = [priceRuleCollection.schema.parse({ ...happyHour, kind: "fixed", value: 25_000 })];
  expect(findDraftOfferName(discountedLine, { ...pricing, rules })).toBeNull();
});
