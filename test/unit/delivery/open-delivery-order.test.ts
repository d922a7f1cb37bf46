import { expect, test } from "vitest";
import { buildFakeOrder, buildPrice, type FakeOrderOptions } from "@/dev/fakes/fake-delivery-orders";
import { parseOpenDeliveryOrder } from "@/functions/delivery/open-delivery-order";

function parseOrder(options: FakeOrderOptions, currency = "INR") {
  return parseOpenDeliveryOrder(buildFakeOrder("store", options), currency).data;
}

function parseItem(fields: object) {
  const item = { name: "Barfi", unit: "UN", quantity: 1, totalPrice: buildPrice(100), ...fields };
  return parseOrder({ overrides: { items: [item] } })?.items[0];
}

test.each([
  [19.99, 1999],
  [1.005, 101],
  [8.2, 820],
  [10.0049, 1000],
])("a price of %d becomes %d minor units", (value, expected) => {
  expect(parseItem({ totalPrice: buildPrice(value) })?.unitPrice).toBe(expected);
});

test("the remainder of a price that its quantity does not divide becomes a fee", () => {
  const items = [{ name: "Barfi", unit: "UN", quantity: 3, totalPrice: buildPrice(200) }];
  expect(parseOrder({ overrides: { items, otherFees: [] } })).toMatchObject({
    items: [{ qty: 3, unitPrice: 6666 }],
    fees: [{ name: "Rounding", amount: 2 }],
  });
});

test("a fractional quantity becomes one portion with its measure", () => {
  expect(parseItem({ quantity: 0.5, unit: "KG" })).toMatchObject({
    qty: 1,
    unitPrice: 10_000,
    note: "0.5 KG",
  });
});

test("an option keeps its quantity and instructions", () => {
  const option = {
    name: "Chutney",
    unit: "UN",
    quantity: 2,
    totalPrice: buildPrice(20),
    specialInstructions: "Separate",
  };
  expect(parseItem({ options: [option] })).toMatchObject({
    options: [{ name: "2 × Chutney", amount: 2000 }],
    note: "Separate",
  });
});

test("a code that cannot be a dish id is ignored", () => {
  expect(parseItem({ externalCode: "a/b" })?.code).toBeNull();
});

test("a long name is truncated between characters", () => {
  expect(parseItem({ name: "🍛".repeat(100) })?.name).toBe(`${"🍛".repeat(39)}…`);
});

test.each([
  ["online", 0],
  ["rider", 0],
  ["restaurant", 74_100],
] as const)("with collector %s, staff collect %d", (collector, expected) => {
  expect(parseOrder({ collector })?.amountToCollect).toBe(expected);
});

test("only the restaurant's share of a discount counts", () => {
  const sponsorshipValues = [
    { name: "MERCHANT", amount: buildPrice(30) },
    { name: "MARKETPLACE", amount: buildPrice(70) },
  ];
  expect(parseOrder({ overrides: { discounts: [{ sponsorshipValues }] } })?.discount).toBe(3000);
});

test("only a fee that the restaurant earns counts", () => {
  const otherFees = [
    { name: "Delivery", type: "DELIVERY_FEE", receivedBy: "MERCHANT", price: buildPrice(30) },
    { name: "Service", type: "SERVICE_FEE", receivedBy: "MARKETPLACE", price: buildPrice(9) },
    { name: "Tip", type: "TIP", receivedBy: "MERCHANT", price: buildPrice(20) },
  ];
  expect(parseOrder({ overrides: { otherFees } })?.fees).toEqual([{ name: "Delivery", amount: 3000 }]);
});

test.each([
  ["a negative price", { totalPrice: buildPrice(-1) }],
  ["a price over the limit", { totalPrice: buildPrice(1e9) }],
  ["another currency", { totalPrice: { value: 1, currency: "BRL" } }],
  ["a quantity of 0", { quantity: 0 }],
  ["a quantity over the limit", { quantity: 1000 }],
  ["no name", { name: " " }],
])("an item with %s makes the order unreadable", (_description, fields) => {
  expect(parseItem(fields)).toBeUndefined();
});
