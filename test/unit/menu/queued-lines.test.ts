import { beforeEach, describe, expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "@/core/common/time";
import { removeStationCommand } from "@/core/kitchen/commands/remove-station.command";
import { deleteDishesCommand } from "@/core/menu/commands/delete-dishes.command";
import { updateDishCommand } from "@/core/menu/commands/update-dish.command";
import type { DishDetails } from "@/core/menu/models/dish-details.model";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildDishDetails, buildPortionGroup } from "../../support/menu-data";
import { buildLine, buildTableOrder } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function addLineNow(itemId: string, optionName?: string) {
  const selections = optionName ? [{ groupId: "portion", optionName }] : [];
  return buildLine(itemId, { addedAt: restaurant.now, selections });
}

function updateDishLater(id: string, fields: Partial<DishDetails>, delayMs = MINUTE_MS) {
  restaurant.now += delayMs;
  restaurant.runCommand("manager", updateDishCommand, buildDishDetails({ id, ...fields }));
}

function sendLine(line: LineRequest, { isConsumed = false } = {}) {
  const consumedLineIds = isConsumed ? [line.id] : [];
  restaurant.runCommand("waiter", sendOrderCommand, { ...buildTableOrder("tab", [line]), consumedLineIds });
  return restaurant.getDocument(orderLineCollection, line.id);
}

describe("a price change", () => {
  test("does not apply to a line added before it", () => {
    const line = addLineNow("tikka");
    updateDishLater("tikka", { basePrice: 30_000 });
    expect(sendLine(line).unitPrice).toBe(20_000);
  });

  test("applies to a line added after it", () => {
    updateDishLater("tikka", { basePrice: 30_000 });
    expect(sendLine(addLineNow("tikka")).unitPrice).toBe(30_000);
  });

  test("applies to a line added before the next change", () => {
    updateDishLater("tikka", { basePrice: 30_000 });
    const line = addLineNow("tikka");
    updateDishLater("tikka", { basePrice: 40_000 });
    expect(sendLine(line).unitPrice).toBe(30_000);
  });

  test("of a modifier does not apply to a line added before it", () => {
    const line = addLineNow("biryani", "Full");
    updateDishLater("biryani", {
      basePrice: 25_000,
      modifierGroups: [buildPortionGroup({ Half: 0, Full: 6000 })],
    });
    expect(sendLine(line).unitPrice).toBe(30_000);
  });

  test("applies to an older line that selects an option added with it", () => {
    const line = addLineNow("biryani", "Family");
    updateDishLater("biryani", {
      basePrice: 20_000,
      modifierGroups: [buildPortionGroup({ Half: 0, Family: 40_000 })],
    });
    expect(sendLine(line).unitPrice).toBe(60_000);
  });

  test("leaves the history after 24 hours", () => {
    updateDishLater("tikka", { basePrice: 30_000 });
    updateDishLater("tikka", { basePrice: 40_000 }, DAY_MS);
    expect(restaurant.getDocument(menuItemCollection, "tikka").priceHistory).toMatchObject([
      { basePrice: 30_000 },
    ]);
  });
});

test("a consumed line is billed for an option that has been removed", () => {
  const line = addLineNow("biryani", "Full");
  updateDishLater("biryani", { modifierGroups: [] });
  expect(sendLine(line, { isConsumed: true })).toMatchObject({
    unitPrice: 30_000,
    modifiers: [{ name: "Full" }],
  });
});

describe("after a dish is deleted", () => {
  beforeEach(() => {
    restaurant.runCommand("manager", deleteDishesCommand, { itemIds: ["tikka"] });
  });

  test("a consumed line is billed and flagged", () => {
    expect(sendLine(addLineNow("tikka"), { isConsumed: true })).toMatchObject({
      nameSnapshot: "Paneer Tikka",
      unitPrice: 20_000,
      reviewFlag: "acceptedOffline",
    });
  });

  test("a consumed line goes to the default station if its own was removed", () => {
    restaurant.runCommand("manager", removeStationCommand, { station: "Grill", replacement: "Bar" });
    expect(sendLine(addLineNow("tikka"), { isConsumed: true }).station).toBe("Kitchen");
  });

  test("any other line is rejected", () => {
    expect(() => sendLine(addLineNow("tikka"))).toThrow("pos.removedFromMenu");
  });
});
