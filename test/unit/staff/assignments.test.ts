import { beforeEach, describe, expect, test } from "vitest";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { assignStationsCommand } from "@/core/staff/commands/assign-stations.command";
import { assignTablesCommand } from "@/core/staff/commands/assign-tables.command";
import { changeRoleCommand } from "@/core/staff/commands/change-role.command";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { staffCollection } from "@/core/staff/models/staff.model";
import { createStaff } from "@/core/staff/rules/create-staff";
import { tableCollection } from "@/core/tables/models/table.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

describe("a waiter's tables", () => {
  const assignTables = (staffId: string, tableIds: string[]) =>
    restaurant.runCommand("manager", assignTablesCommand, { staffId, tableIds });
  const openFirstTable = (actorId: string) =>
    restaurant.runCommand(actorId, openTableCommand, { tabId: "tab", tableId: "table-1", covers: 2 });
  const getWaiterIds = (tableId: string) => restaurant.getDocument(tableCollection, tableId).waiterIds;

  beforeEach(() => {
    restaurant.writeDocuments((transaction) =>
      createStaff(transaction, {
        id: "colleague",
        restaurantId: restaurant.id,
        name: "Colleague",
        role: "waiter",
        email: "colleague@example.com",
      }),
    );
    assignTables("waiter", ["table-1"]);
  });

  test.each(["waiter", "captain"])("are open to the %s", (actorId) => {
    expect(() => openFirstTable(actorId)).not.toThrow();
  });

  test("are closed to another waiter", () => {
    expect(() => openFirstTable("colleague")).toThrow("tables.notAssigned");
  });

  test("can be shared", () => {
    assignTables("colleague", ["table-1"]);

    expect(getWaiterIds("table-1")).toEqual(["waiter", "colleague"]);
  });

  test("are replaced by a new assignment", () => {
    assignTables("waiter", ["table-2"]);

    expect([getWaiterIds("table-1"), getWaiterIds("table-2")]).toEqual([[], ["waiter"]]);
  });

  test("are released on deactivation", () => {
    restaurant.runCommand("manager", deactivateStaffCommand, { staffId: "waiter" });

    expect(() => openFirstTable("colleague")).not.toThrow();
  });

  test("are released on a role change", () => {
    restaurant.runCommand("manager", changeRoleCommand, { staffId: "waiter", role: "captain" });

    expect(() => openFirstTable("colleague")).not.toThrow();
  });

  test("cannot go to a cook", () => {
    expect(() => assignTables("kitchen", ["table-2"])).toThrow("team.notWaiter");
  });

  test("cannot go to a deactivated waiter", () => {
    restaurant.runCommand("manager", deactivateStaffCommand, { staffId: "waiter" });

    expect(() => assignTables("waiter", ["table-2"])).toThrow("team.deactivated");
  });

  test("must exist", () => {
    expect(() => assignTables("waiter", ["table-99"])).toThrow("common.notFound");
  });
});

describe("a cook's stations", () => {
  const assignStations = (staffId: string, stations: string[]) =>
    restaurant.runCommand("manager", assignStationsCommand, { staffId, stations });

  test("are stored without duplicates", () => {
    assignStations("kitchen", ["Grill", "Bar", "Grill"]);

    expect(restaurant.getDocument(staffCollection, "kitchen").stations).toEqual(["Grill", "Bar"]);
  });

  test("must be the restaurant's", () => {
    expect(() => assignStations("kitchen", ["Wok"])).toThrow("team.unknownStation");
  });

  test("cannot go to a waiter", () => {
    expect(() => assignStations("waiter", ["Grill"])).toThrow("team.notKitchenStaff");
  });

  test("are cleared on a role change", () => {
    assignStations("kitchen", ["Grill"]);

    restaurant.runCommand("manager", changeRoleCommand, { staffId: "kitchen", role: "waiter" });

    expect(restaurant.getDocument(staffCollection, "kitchen").stations).toEqual([]);
  });
});
