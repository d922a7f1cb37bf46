import { expect, test } from "vitest";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { countAddablePortions } from "@/core/orders/rules/draft-stock";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine, linkStock } from "../../support/sample-data";

const restaurant = new MemoryRestaurant();
restaurant.writeDocuments((transaction) => {
  linkStock(transaction, "tikka", 3);
  transaction.update(menuItemCollection, "dal", { stockItemId: "tikka-stock", stockMilliPerUnit: 1500 });
});

function countPortions(itemId: string, lines: LineRequest[]) {
  const itemsById = new Map(restaurant.listDocuments(menuItemCollection).map((item) => [item.id, item]));
  const item = restaurant.getDocument(menuItemCollection, itemId);
  return countAddablePortions(item, lines, itemsById, restaurant.listDocuments(stockItemCollection));
}

test("portions in the draft count against stock", () => {
  expect(countPortions("tikka", [buildLine("tikka", { qty: 2 }), buildLine("naan")])).toBe(1);
});

test("another dish that uses the same stock item counts too", () => {
  expect(countPortions("tikka", [buildLine("dal")])).toBe(1);
});

test("a draft that exceeds stock allows no more portions", () => {
  expect(countPortions("tikka", [buildLine("tikka", { qty: 5 })])).toBe(0);
});

test("a dish without a stock item has no limit", () => {
  expect(countPortions("naan", [buildLine("naan", { qty: 50 })])).toBe(Infinity);
});
