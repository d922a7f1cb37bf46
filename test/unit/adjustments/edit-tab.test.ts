import { beforeEach, expect, test } from "vitest";
import { clearReviewFlagsCommand } from "@/core/adjustments/commands/clear-review-flags.command";
import { moveTabCommand } from "@/core/adjustments/commands/move-tab.command";
import { reassignTabCommand } from "@/core/adjustments/commands/reassign-tab.command";
import { setCoversCommand } from "@/core/adjustments/commands/set-covers.command";
import { MINUTE_MS } from "@/core/common/time";
import { dayTotalsCollection } from "@/core/ledger/models/sales-totals.model";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import { tableCollection, type Table } from "@/core/tables/models/table.model";
import { ServiceRestaurant } from "./service-restaurant";

let restaurant: ServiceRestaurant;

const moveToTable2 = () =>
  restaurant.runCommand("waiter", moveTabCommand, { tabId: "tab-1", tableId: "table-2" });
const reassignTab = (waiterId: string) =>
  restaurant.runCommand("waiter", reassignTabCommand, { tabId: "tab-1", waiterId });
const updateTable = (id: string, fields: Partial<Table>) =>
  restaurant.writeDocuments((transaction) => transaction.update(tableCollection, id, fields));
const getDayTotals = () => restaurant.getDocument(dayTotalsCollection, "2027-01-08").totals;

beforeEach(() => {
  restaurant = new ServiceRestaurant();
  restaurant.sendDish(1, "tikka");
});

test("after a move, the kitchen's line names the new table and keeps its timer", () => {
  const { firedAt } = restaurant.getLine("tikka");
  restaurant.now += 5 * MINUTE_MS;
  moveToTable2();

  expect(restaurant.getLine("tikka")).toMatchObject({ tabLabel: "2", firedAt });
});

test("a move frees the old table and carries its bill request to the new one", () => {
  updateTable("table-1", { state: "billRequested" });
  moveToTable2();

  expect(restaurant.listDocuments(tableCollection).slice(0, 2)).toMatchObject([
    { state: "free", currentTabId: null },
    { state: "billRequested", currentTabId: "tab-1" },
  ]);
});

test("a move to an occupied table is rejected", () => {
  restaurant.sendDish(2, "dal");

  expect(moveToTable2).toThrow("orders.tableOccupied");
});

test("a waiter cannot move a tab to another waiter's table", () => {
  updateTable("table-2", { waiterIds: ["other"] });

  expect(moveToTable2).toThrow("tables.notAssigned");
});

test("changed covers reach the day's totals", () => {
  restaurant.runCommand("waiter", setCoversCommand, { tabId: "tab-1", covers: 5 });
  restaurant.payCash("tab-1");

  expect(getDayTotals().covers).toBe(5);
});

test("a handover changes the waiter on the tab's lines", () => {
  reassignTab("captain");

  expect(restaurant.getLine("tikka").waiterId).toBe("captain");
});

test("a handover credits the sale to the new waiter", () => {
  reassignTab("captain");
  restaurant.payCash("tab-1");

  expect(Object.keys(getDayTotals().byStaff)).toEqual(["captain"]);
});

test("a tab cannot be handed to the kitchen role", () => {
  expect(() => reassignTab("kitchen")).toThrow("orders.waiterUnavailable");
});

test("a tab cannot be handed to deactivated staff", () => {
  restaurant.writeDocuments((transaction) =>
    transaction.update(staffCollection, "captain", { active: false }),
  );

  expect(() => reassignTab("captain")).toThrow("orders.waiterUnavailable");
});

test("a review clears the flags of a closed tab and of its lines", () => {
  restaurant.payCash("tab-1");
  restaurant.writeDocuments((transaction) => {
    transaction.update(tabCollection, "tab-1", { needsReview: true });
    transaction.update(orderLineCollection, "tikka", { reviewFlag: "acceptedOffline" });
  });
  restaurant.runCommand("manager", clearReviewFlagsCommand, { tabId: "tab-1" });

  expect(restaurant.getTab("tab-1").needsReview).toBe(false);
  expect(restaurant.getLine("tikka").reviewFlag).toBeNull();
});
