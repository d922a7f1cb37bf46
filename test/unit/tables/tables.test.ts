import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { LIMITS } from "@/core/common/limits";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { addTablesCommand } from "@/core/tables/commands/add-tables.command";
import { removeTableCommand } from "@/core/tables/commands/remove-table.command";
import { updateTableCommand } from "@/core/tables/commands/update-table.command";
import { tableCollection } from "@/core/tables/models/table.model";
import { createLabelRun, sortTables } from "@/core/tables/rules/table-labels";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine, buildTableOrder, createTestId } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function addTables(labels: string[]) {
  const tables = labels.map((label) => ({
    id: createTestId(),
    qrToken: createTestId(),
    label,
    seats: 4,
    area: "",
  }));
  restaurant.runCommand("manager", addTablesCommand, { tables });
}

test.each([
  ["9", 3, ["9", "10", "11"]],
  ["T09", 2, ["T09", "T10"]],
  ["Patio", 2, ["Patio 1", "Patio 2"]],
  ["Patio", 1, ["Patio"]],
])("a run from %s of %i tables is %j", (firstLabel, count, expected) => {
  expect(createLabelRun(firstLabel, count)).toEqual(expected);
});

test("tables sort by number, not by character", () => {
  addTables(["10"]);
  expect(sortTables(restaurant.listDocuments(tableCollection)).at(-1)?.label).toBe("10");
});

test("a label that differs only in case is a duplicate", () => {
  expect(() => addTables(["Patio", "patio"])).toThrow("tables.duplicateLabel");
});

test("a table cannot take another's label", () => {
  const details = { id: "table-1", label: "2", seats: 4, area: "" };
  expect(() => restaurant.runCommand("manager", updateTableCommand, details)).toThrow(
    "tables.duplicateLabel",
  );
});

test("tables past the limit are rejected", () => {
  expect(() => addTables(range(LIMITS.tables).map((index) => `T${index}`))).toThrow("tables.tooMany");
});

test("an occupied table cannot be removed", () => {
  restaurant.runCommand("waiter", openTableCommand, { tabId: "tab", tableId: "table-1", covers: 2 });
  expect(() => restaurant.runCommand("manager", removeTableCommand, { id: "table-1" })).toThrow(
    "tables.occupied",
  );
});

test("a queued send for a table that has been removed opens a flagged tab", () => {
  restaurant.runCommand("manager", removeTableCommand, { id: "table-1" });
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));
  expect(restaurant.getDocument(tabCollection, "tab")).toMatchObject({
    subtotal: 5000,
    needsReview: true,
    tableId: null,
  });
});
