import { expect, test } from "vitest";
import { MINUTE_MS } from "@/core/common/time";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { priceRuleCollection } from "@/core/offers/models/price-rule.model";
import { addDraftLine, getDraftUnitPrice, refreshDraftLine } from "@/core/orders/rules/draft";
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
