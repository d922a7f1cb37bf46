import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { receiptCollection } from "@/core/common/receipt";
import { DAY_MS, MINUTE_MS } from "@/core/common/time";
import { updateDishCommand } from "@/core/menu/commands/update-dish.command";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { deletePriceRuleCommand } from "@/core/offers/commands/delete-price-rule.command";
import { savePriceRuleCommand } from "@/core/offers/commands/save-price-rule.command";
import {
  MAX_PRICE_RULES,
  priceRuleCollection,
  type PriceRuleInput,
} from "@/core/offers/models/price-rule.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { getDraftUnitPrice } from "@/core/orders/rules/draft";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildDishDetails } from "../../support/menu-data";
import { buildLine, buildTableOrder } from "../../support/sample-data";
import { buildWindow, HAPPY_HOUR_RULE, parseMumbaiTime } from "../../support/sample-offers";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
  restaurant.now = parseMumbaiTime("2027-01-08T18:00");
});

function saveRule(fields: Partial<PriceRuleInput> = {}) {
  restaurant.runCommand("manager", savePriceRuleCommand, { ...HAPPY_HOUR_RULE, ...fields });
}

function deleteRule(id = HAPPY_HOUR_RULE.id) {
  restaurant.runCommand("manager", deletePriceRuleCommand, { id });
}

function sendLine(itemId = "tikka", fields: Partial<LineRequest> = {}) {
  const line = buildLine(itemId, fields);
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [line]));
  return restaurant.getDocument(orderLineCollection, line.id);
}

describe("time windows", () => {
  beforeEach(() => {
    restaurant.now = parseMumbaiTime("2027-01-07T12:00");
  });

  test.each([
    ["16:59:59", 20_000],
    ["17:00:00", 16_000],
    ["18:59:59", 16_000],
    ["19:00:00", 20_000],
  ])("a line added at %s under a 17:00 to 19:00 rule costs %i", (time, expectedPrice) => {
    saveRule();
    restaurant.now = parseMumbaiTime(`2027-01-08T${time}`);

    expect(sendLine().unitPrice).toBe(expectedPrice);
  });

  test.each([
    ["2027-01-08T00:30", 20_000],
    ["2027-01-08T23:00", 16_000],
    ["2027-01-09T00:30", 16_000],
    ["2027-01-09T23:00", 20_000],
  ])("a line added at %s under a Friday 22:00 to 01:00 rule costs %i", (wallTime, expectedPrice) => {
    saveRule({ days: [5], ...buildWindow("22:00", "01:00") });
    restaurant.now = parseMumbaiTime(wallTime);

    expect(sendLine().unitPrice).toBe(expectedPrice);
  });

  test("a line added during the window keeps the offer when it arrives after the window", () => {
    saveRule();
    restaurant.now = parseMumbaiTime("2027-01-08T21:00");

    expect(sendLine("tikka", { addedAt: parseMumbaiTime("2027-01-08T18:55") }).unitPrice).toBe(16_000);
  });

  test("a device clock that runs ahead cannot start an offer early", () => {
    saveRule();
    restaurant.now = parseMumbaiTime("2027-01-08T16:00");

    expect(sendLine("tikka", { addedAt: parseMumbaiTime("2027-01-08T18:00") }).unitPrice).toBe(20_000);
  });

  test.each([
    ["2027-03-13T21:30Z", 20_000],
    ["2027-03-14T21:30Z", 16_000],
    ["2027-11-06T23:30Z", 20_000],
    ["2027-11-07T23:30Z", 16_000],
  ])(
    "the window follows New York's daylight saving: a line added at %s costs %i",
    (instant, expectedPrice) => {
      restaurant = new MemoryRestaurant({ timezone: "America/New_York" });
      saveRule();
      restaurant.now = Date.parse(instant);

      expect(sendLine().unitPrice).toBe(expectedPrice);
    },
  );
});

describe("prices", () => {
  test("a category rule covers the dishes of that category only", () => {
    saveRule({ targetIds: ["drinks"] });

    expect([sendLine("lassi").unitPrice, sendLine("tikka").unitPrice]).toEqual([8000, 20_000]);
  });

  test("the lowest price wins when rules overlap", () => {
    saveRule();
    saveRule({ id: "lowest", kind: "fixed", value: 15_000, targetIds: ["mains"] });
    saveRule({ id: "ten-percent", value: 10 });

    expect(sendLine().unitPrice).toBe(15_000);
  });

  test("modifier deltas are added undiscounted", () => {
    saveRule({ targetIds: ["biryani"], value: 50 });

    const line = sendLine("biryani", { selections: [{ groupId: "portion", optionName: "Full" }] });

    expect(line.unitPrice).toBe(9000 + 12_000);
  });

  test("a fixed day-part price may exceed the base price", () => {
    saveRule({ kind: "fixed", value: 24_000 });

    expect(sendLine().unitPrice).toBe(24_000);
  });

  test("deleting a rule changes later lines and not sent ones", () => {
    saveRule();
    sendLine();

    deleteRule();
    sendLine();

    expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([
      { unitPrice: 16_000 },
      { unitPrice: 20_000 },
    ]);
  });
});

describe("a line that was added before a change", () => {
  const addedAt = parseMumbaiTime("2027-01-08T18:05");

  beforeEach(() => {
    saveRule();
    restaurant.now = addedAt + MINUTE_MS;
  });

  test("keeps the price of a rule that was edited twice", () => {
    saveRule({ value: 50 });
    saveRule({ value: 60 });

    expect(sendLine("tikka", { addedAt }).unitPrice).toBe(16_000);
  });

  test("keeps the price of a rule that was deleted", () => {
    deleteRule();

    expect(sendLine("tikka", { addedAt }).unitPrice).toBe(16_000);
  });

  test("ignores a new rule", () => {
    saveRule({ id: "new", value: 50 });

    expect(sendLine("tikka", { addedAt }).unitPrice).toBe(16_000);
  });

  test("keeps its price in the draft", () => {
    saveRule({ value: 50 });
    const pricing = {
      itemsById: new Map([["tikka", restaurant.getDocument(menuItemCollection, "tikka")]]),
      rules: restaurant.listDocuments(priceRuleCollection),
      timezone: "Asia/Kolkata",
    };

    expect(getDraftUnitPrice(buildLine("tikka", { addedAt }), pricing)).toBe(16_000);
  });
});

test("a line keeps a category's offer after its dish moves to another category", () => {
  saveRule({ targetIds: ["drinks"] });
  const addedAt = restaurant.now;
  restaurant.now += MINUTE_MS;
  const category = { id: "mains", name: "Mains" };
  restaurant.runCommand(
    "manager",
    updateDishCommand,
    buildDishDetails({ id: "lassi", basePrice: 10_000, category }),
  );

  expect(sendLine("lassi", { addedAt }).unitPrice).toBe(8000);
});

describe("a deleted rule", () => {
  beforeEach(() => {
    saveRule();
    deleteRule();
  });

  test("does not count towards the limit", () => {
    for (const index of range(MAX_PRICE_RULES - 1)) saveRule({ id: `rule-${index}` });

    expect(() => saveRule({ id: "last" })).not.toThrow();
  });

  test("cannot be deleted again", () => {
    expect(() => deleteRule()).toThrow("common.notFound");
  });

  test("applies again once it is saved again", () => {
    saveRule();

    expect(sendLine().unitPrice).toBe(16_000);
  });

  test("is purged by a save after 24 hours", () => {
    restaurant.now += DAY_MS;
    saveRule({ id: "new" });

    expect(restaurant.listDocuments(priceRuleCollection)).toMatchObject([{ id: "new" }]);
  });
});

describe("saving", () => {
  test.each<Partial<PriceRuleInput>>([
    { value: 0 },
    { value: 101 },
    { kind: "fixed", value: -1 },
    { days: [] },
    { targetIds: [] },
    { end: 1440 },
  ])("a rule with %j is rejected", (fields) => {
    expect(() => saveRule(fields)).toThrow("common.invalidInput");
  });

  test("a saved rule is listed in the activity log", () => {
    saveRule();

    expect(restaurant.listDocuments(receiptCollection)).toMatchObject([{ audit: { subject: "Happy hour" } }]);
  });

  test("a rule past the limit is rejected", () => {
    for (const index of range(MAX_PRICE_RULES)) saveRule({ id: `rule-${index}` });

    expect(() => saveRule()).toThrow("offers.tooManyPriceRules");
  });
});
