import { beforeEach, expect, test } from "vitest";
import { MINUTE_MS, parseLocalDate } from "@/core/common/time";
import { Transaction } from "@/core/common/transaction";
import { expandInvoiceNumber } from "@/core/ledger/rules/expand-invoice-number";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineStatus } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { liveLinesQuery, openTabsQuery, recentlyEndedTabsQuery } from "@/core/orders/queries/order.queries";
import {
  EMPTY_INBOX_FILTER,
  filterOrders,
  listActiveOrders,
  type InboxFilter,
} from "@/core/orders/rules/inbox";
import { addTable, buildLine, buildTakeawayOrder } from "../../support/sample-data";
import { ServiceRestaurant } from "../adjustments/service-restaurant";

let restaurant: ServiceRestaurant;

function listOrderIds(
  filter: Partial<InboxFilter> = {},
  tabQueries = [openTabsQuery, recentlyEndedTabsQuery],
) {
  const view = new Transaction(restaurant);
  const orders = listActiveOrders(
    tabQueries.flatMap((query) => view.query(query)),
    view.query(liveLinesQuery),
  );
  const formatTitle = (type: string, label: string) => (type === "dineIn" ? `Table ${label}` : label);
  return filterOrders(orders, { ...EMPTY_INBOX_FILTER, ...filter }, formatTitle).map(({ id }) => id);
}

function advanceLine(lineId: string, status: LineStatus) {
  restaurant.runCommand("kitchen", advanceLinesCommand, { lineIds: [lineId], status });
}

beforeEach(() => {
  restaurant = new ServiceRestaurant();
  restaurant.writeDocuments((transaction) => addTable(transaction, 12));
  restaurant.sendDish(2, "tikka");
  restaurant.sendDish(2, "naan");
  restaurant.now += MINUTE_MS;
  restaurant.sendDish(12, "dal");
  restaurant.now += MINUTE_MS;
  const order = buildTakeawayOrder("takeaway", [buildLine("lassi", { id: "lassi" })]);
  restaurant.runCommand("waiter", sendOrderCommand, { ...order, ticketNumber: "KD7" });
});

test("orders with ready food come first, then the oldest", () => {
  advanceLine("lassi", "ready");

  expect(listOrderIds()).toEqual(["takeaway", "tab-2", "tab-12"]);
});

test("a paid takeaway stays until it is served", () => {
  restaurant.payCash("takeaway");
  expect(listOrderIds()).toContain("takeaway");

  advanceLine("lassi", "served");
  expect(listOrderIds()).not.toContain("takeaway");
});

test("a paid order is listed from its lines when the device does not hold its tab", () => {
  restaurant.payCash("takeaway");

  expect(listOrderIds({ channel: "takeaway" }, [openTabsQuery])).toEqual(["takeaway"]);
});

test("the Unpaid filter keeps a part-paid order and drops a paid one", () => {
  restaurant.payCash("tab-2", 100);
  restaurant.payCash("takeaway");

  expect(listOrderIds({ isUnpaidOnly: true })).toEqual(["tab-2", "tab-12"]);
});

test("an order matches the status of any of its unserved lines", () => {
  advanceLine("naan", "preparing");

  expect(listOrderIds({ status: "preparing" })).toEqual(["tab-2"]);
  expect(listOrderIds({ status: "pending" })).toContain("tab-2");
});

test("an order is served only when all its lines are", () => {
  advanceLine("naan", "served");
  advanceLine("dal", "served");

  expect(listOrderIds({ status: "served" })).toEqual(["tab-12"]);
});

test("a dine-in tab that a QR order joined matches both sources", () => {
  restaurant.writeDocuments((transaction) =>
    transaction.update(tabCollection, "tab-2", { hasQrOrder: true }),
  );

  expect(listOrderIds({ channel: "qr" })).toEqual(["tab-2"]);
  expect(listOrderIds({ channel: "dineIn" })).toEqual(["tab-2", "tab-12"]);
});

test.each([
  ["2", ["tab-2"]],
  [" TABLE  12", ["tab-12"]],
  ["naan pan", ["tab-2"]],
  ["gue", ["takeaway"]],
  ["#kd7", ["takeaway"]],
  ["(.*", []],
])("a search for %j finds %j", (searchText, expectedIds) => {
  expect(listOrderIds({ searchText })).toEqual(expectedIds);
});

test.each([
  ["41", ["26-27/000041", "25-26/000041"]],
  ["23-24/7", ["23-24/000007"]],
  ["Ravi", []],
])("the text %j expands to the invoice numbers %j", (text, expectedNumbers) => {
  expect(expandInvoiceNumber(text, parseLocalDate("2027-01-08"))).toEqual(expectedNumbers);
});
