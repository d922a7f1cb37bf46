import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { LIMITS } from "@/core/common/limits";
import { addStationCommand } from "@/core/kitchen/commands/add-station.command";
import { removeStationCommand } from "@/core/kitchen/commands/remove-station.command";
import { renameStationCommand } from "@/core/kitchen/commands/rename-station.command";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine, buildTableOrder } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
  restaurant.writeDocuments((transaction) =>
    transaction.update(staffCollection, "kitchen", { stations: ["Grill", "Bar"] }),
  );
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
});

function getStations() {
  return restaurant.getDocument(restaurantCollection, restaurant.id).stations;
}

describe("renaming a station", () => {
  beforeEach(() => {
    restaurant.runCommand("manager", renameStationCommand, { station: "Grill", name: "Tandoor" });
  });

  test("keeps its position", () => {
    expect(getStations()).toEqual(["Kitchen", "Tandoor", "Bar"]);
  });

  test("moves its dishes", () => {
    expect(restaurant.getDocument(menuItemCollection, "naan").station).toBe("Tandoor");
  });

  test("moves its cooks", () => {
    expect(restaurant.getDocument(staffCollection, "kitchen").stations).toEqual(["Tandoor", "Bar"]);
  });

  test("moves its live tickets", () => {
    expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([{ station: "Tandoor" }]);
  });
});

describe("removing a station", () => {
  beforeEach(() => {
    restaurant.runCommand("manager", removeStationCommand, { station: "Grill", replacement: "Bar" });
  });

  test("leaves the other stations in order", () => {
    expect(getStations()).toEqual(["Kitchen", "Bar"]);
  });

  test("moves its live tickets to the replacement", () => {
    expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([{ station: "Bar" }]);
  });

  test("lists the replacement once for a cook who had both", () => {
    expect(restaurant.getDocument(staffCollection, "kitchen").stations).toEqual(["Bar"]);
  });
});

test("a station cannot replace itself", () => {
  const payload = { station: "Grill", replacement: "Grill" };
  expect(() => restaurant.runCommand("manager", removeStationCommand, payload)).toThrow(
    "menu.unknownStation",
  );
});

test("a duplicate station name is rejected", () => {
  expect(() => restaurant.runCommand("manager", addStationCommand, { name: "bar" })).toThrow(
    "menu.duplicateStation",
  );
});

test("a station past the limit is rejected", () => {
  restaurant = new MemoryRestaurant({ stations: range(LIMITS.stations).map(String) });
  expect(() => restaurant.runCommand("manager", addStationCommand, { name: "Wok" })).toThrow(
    "menu.tooManyStations",
  );
});
