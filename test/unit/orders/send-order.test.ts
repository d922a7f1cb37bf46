import { beforeEach, describe, expect, test } from "vitest";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { returnedLineCollection } from "@/core/orders/models/returned-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { tableCollection } from "@/core/tables/models/table.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder, linkStock } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function sendLines(tabId: string, ...lines: ReturnType<typeof buildLine>[]) {
  return restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder(tabId, lines));
}

test("a send adds its lines and their tax to the tab", () => {
  sendLines("tab", buildLine("tikka", { qty: 2 }), buildLine("naan"));
  expect(restaurant.getDocument(tabCollection, "tab")).toMatchObject({
    subtotal: 45_000,
    tax: 2250,
    total: 47_250,
  });
});

test("a modifier's delta is added to the unit price", () => {
  sendLines("tab", buildLine("biryani", { selections: [{ groupId: "portion", optionName: "Full" }] }));
  expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([{ unitPrice: 30_000 }]);
});

test("a line without its required modifier is rejected", () => {
  expect(() => sendLines("tab", buildLine("biryani"))).toThrow("pos.optionsChanged");
});

test("a tab keeps the tax rate that it opened with", () => {
  sendLines("tab", buildLine("tikka"));
  restaurant.writeDocuments((transaction) =>
    transaction.update(restaurantCollection, restaurant.id, { taxPct: 18 }),
  );
  sendLines("tab", buildLine("tikka"));
  expect(restaurant.getDocument(tabCollection, "tab").tax).toBe(2000);
});

test("a line id cannot be sent twice, even in a new command", () => {
  const line = buildLine("naan");
  sendLines("tab", line);
  expect(() => sendLines("tab", line)).toThrow("common.alreadyExists");
});

test("a waiter cannot order for a table assigned to another waiter", () => {
  restaurant.writeDocuments((transaction) =>
    transaction.update(tableCollection, "table-1", { waiterIds: ["other"] }),
  );
  expect(() => sendLines("tab", buildLine("naan"))).toThrow("tables.notAssigned");
});

describe("when a dish has run out", () => {
  beforeEach(() => restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 0)));

  test("the other lines reach the kitchen", () => {
    sendLines("tab", buildLine("tikka"), buildLine("naan"));
    expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([{ itemId: "naan" }]);
  });

  test("its line returns to the waiter", () => {
    sendLines("tab", buildLine("tikka"), buildLine("naan"));
    expect(restaurant.listDocuments(returnedLineCollection)).toMatchObject([
      { cause: "soldOut", waiterId: "waiter" },
    ]);
  });

  test("a line that was consumed offline is billed and flagged, and stock stays at 0", () => {
    const line = buildLine("tikka");
    restaurant.runCommand("waiter", sendOrderCommand, {
      ...buildTableOrder("tab", [line]),
      consumedLineIds: [line.id],
    });
    expect(restaurant.listDocuments(orderLineCollection)).toMatchObject([{ reviewFlag: "acceptedOffline" }]);
    expect(restaurant.getDocument(stockItemCollection, "tikka-stock").qtyMilli).toBe(0);
  });
});

describe("when lines arrive after their tab has closed", () => {
  beforeEach(() => {
    sendLines("first-party", buildLine("tikka"));
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("first-party", 21_000));
    sendLines("next-party", buildLine("dal"));
  });

  test("they do not join the next party's bill", () => {
    sendLines("first-party", buildLine("naan"));
    expect(restaurant.getDocument(tabCollection, "next-party").subtotal).toBe(25_000);
  });

  test("they share one flagged tab of their own", () => {
    sendLines("first-party", buildLine("naan"));
    const { tabId } = sendLines("first-party", buildLine("naan"));
    expect(restaurant.getDocument(tabCollection, tabId)).toMatchObject({
      subtotal: 10_000,
      needsReview: true,
      tableId: null,
    });
  });
});
