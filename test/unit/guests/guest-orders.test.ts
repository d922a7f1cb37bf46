import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";
import { SINGLETON_ID } from "@/core/common/collection";
import { DAY_MS, HOUR_MS } from "@/core/common/time";
import { acceptGuestOrderCommand } from "@/core/guests/commands/accept-guest-order.command";
import { declineGuestOrderCommand } from "@/core/guests/commands/decline-guest-order.command";
import { GUEST_ORDER_LIMITS, guestOrderCollection } from "@/core/guests/models/guest-order.model";
import { placeGuestOrder } from "@/core/guests/rules/place-guest-order";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { hoursCollection } from "@/core/offers/models/hours.model";
import { priceRuleCollection } from "@/core/offers/models/price-rule.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { tableCollection } from "@/core/tables/models/table.model";
import { createGuestOrderId } from "../../support/guest-data";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder, linkStock } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant({ taxPct: 0 });
});

function placeOrder(lines = [buildLine("tikka")], expectedSubtotal = 20_000, id = createGuestOrderId()) {
  const context = { restaurantId: restaurant.id, now: restaurant.now };
  restaurant.writeDocuments((transaction) =>
    placeGuestOrder(transaction, { id, tableId: "table-1", lines, expectedSubtotal }, context),
  );
  return id;
}

function acceptOrder(id: string) {
  restaurant.runCommand("waiter", acceptGuestOrderCommand, { id, covers: 3 });
  return restaurant.getDocument(tabCollection, restaurant.getDocument(guestOrderCollection, id).tabId!);
}

function sendNaan(tabId: string) {
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder(tabId, [buildLine("naan")]));
}

function addLunchOffer() {
  const fields = {
    id: "lunch",
    name: "Lunch",
    days: range(7),
    start: 12 * 60,
    end: 14 * 60,
    targetIds: ["tikka"],
    kind: "percent",
    value: 20,
  };
  restaurant.writeDocuments((transaction) =>
    transaction.create(priceRuleCollection, priceRuleCollection.schema.parse(fields)),
  );
}

describe("placing a QR order", () => {
  it("sends nothing to the kitchen", () => {
    placeOrder();
    expect(restaurant.listDocuments(orderLineCollection)).toEqual([]);
  });

  it("does not reopen an accepted order when its id is repeated", () => {
    const id = placeOrder();
    acceptOrder(id);
    placeOrder([buildLine("tikka")], 20_000, id);
    expect(restaurant.listDocuments(guestOrderCollection)).toMatchObject([{ status: "accepted" }]);
  });

  it("rejects a subtotal that differs from the server's", () => {
    expect(() => placeOrder([buildLine("tikka")], 100)).toThrow("guests.priceChanged");
  });

  it("rejects a missing required modifier", () => {
    expect(() => placeOrder([buildLine("biryani")], 18_000)).toThrow("pos.optionsChanged");
  });

  it("rejects more portions than are in stock", () => {
    restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 1));
    expect(() => placeOrder([buildLine("tikka", { qty: 2 })], 40_000)).toThrow("pos.soldOut");
  });

  it("rejects an order on a closed date", () => {
    const hours = { id: SINGLETON_ID, spans: [], closedDates: ["2027-01-08"] };
    restaurant.writeDocuments((transaction) => transaction.set(hoursCollection, hours));
    expect(() => placeOrder()).toThrow("guests.restaurantClosed");
  });

  it("limits the pending orders of a table", () => {
    range(GUEST_ORDER_LIMITS.pendingPerTable).forEach(() => placeOrder());
    expect(() => placeOrder()).toThrow("guests.tooManyPendingOrders");
  });
});

describe("accepting a QR order", () => {
  it("opens a tab with source QR on a free table", () => {
    expect(acceptOrder(placeOrder())).toMatchObject({
      source: "qr",
      tableId: "table-1",
      covers: 3,
      total: 20_000,
    });
  });

  it("joins and marks the tab that a waiter opened", () => {
    sendNaan("tab");
    expect(acceptOrder(placeOrder())).toMatchObject({ id: "tab", hasQrOrder: true, total: 25_000 });
  });

  it("joins a tab that was opened after the order was placed", () => {
    const id = placeOrder();
    sendNaan("tab");
    expect(acceptOrder(id).id).toBe("tab");
  });

  it("never bills the next party", () => {
    sendNaan("first");
    const id = placeOrder();
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("first", 5000));
    sendNaan("second");
    expect(acceptOrder(id)).toMatchObject({ tableId: null, needsReview: true, total: 20_000 });
  });

  it("never bills the next party for an order that preceded the first party's tab", () => {
    const id = placeOrder();
    sendNaan("first");
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("first", 5000));
    sendNaan("second");
    expect(acceptOrder(id)).toMatchObject({ tableId: null, needsReview: true, total: 20_000 });
  });

  it("does not join a tab that was opened an hour after the order was placed", () => {
    const id = placeOrder();
    restaurant.now += HOUR_MS;
    sendNaan("tab");
    expect(acceptOrder(id)).toMatchObject({ tableId: null, needsReview: true, total: 20_000 });
  });

  it("does not occupy a table that stayed free for an hour", () => {
    const id = placeOrder();
    restaurant.now += HOUR_MS;
    expect(acceptOrder(id)).toMatchObject({ tableId: null, needsReview: true });
  });

  it("joins its party's tab even if it is accepted an hour later", () => {
    const id = placeOrder();
    sendNaan("tab");
    restaurant.now += HOUR_MS;
    expect(acceptOrder(id).id).toBe("tab");
  });

  it("occupies a table that an earlier party had left", () => {
    sendNaan("first");
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("first", 5000));
    expect(acceptOrder(placeOrder())).toMatchObject({ tableId: "table-1", needsReview: false });
  });

  it("bills the quoted price after the price history has expired", () => {
    addLunchOffer();
    const id = placeOrder([buildLine("tikka")], 16_000);
    restaurant.now += DAY_MS + 2 * HOUR_MS;
    expect(acceptOrder(id).total).toBe(16_000);
  });

  it("sends once when accepted twice", () => {
    const id = placeOrder();
    acceptOrder(id);
    acceptOrder(id);
    expect(restaurant.listDocuments(orderLineCollection)).toHaveLength(1);
  });

  it("keeps the offer price that applied when the guest ordered", () => {
    addLunchOffer();
    const id = placeOrder([buildLine("tikka")], 16_000);
    restaurant.now += 2 * HOUR_MS;
    expect(acceptOrder(id).total).toBe(16_000);
  });

  it("deducts stock", () => {
    restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 3));
    acceptOrder(placeOrder());
    expect(restaurant.getDocument(stockItemCollection, "tikka-stock").qtyMilli).toBe(2000);
  });

  it("records a line that sold out while the order was pending", () => {
    const id = placeOrder([buildLine("tikka"), buildLine("naan")], 25_000);
    restaurant.writeDocuments((transaction) =>
      transaction.update(menuItemCollection, "naan", { available: false }),
    );
    acceptOrder(id);
    const { lines, returnedLineIds } = restaurant.getDocument(guestOrderCollection, id);
    expect(returnedLineIds).toEqual([lines[1]?.id]);
  });

  it("rejects a waiter who is not assigned to the table", () => {
    restaurant.writeDocuments((transaction) =>
      transaction.update(tableCollection, "table-1", { waiterIds: ["other"] }),
    );
    expect(() => acceptOrder(placeOrder())).toThrow("tables.notAssigned");
  });

  it("rejects an order that was declined", () => {
    const id = placeOrder();
    restaurant.runCommand("captain", declineGuestOrderCommand, { id });
    expect(() => acceptOrder(id)).toThrow("guests.alreadyDeclined");
  });
});

describe("declining a QR order", () => {
  it("rejects an order that was accepted", () => {
    const id = placeOrder();
    acceptOrder(id);
    expect(() => restaurant.runCommand("captain", declineGuestOrderCommand, { id })).toThrow(
      "guests.alreadyAccepted",
    );
  });

  it("works after the table was removed", () => {
    const id = placeOrder();
    restaurant.writeDocuments((transaction) => transaction.delete(tableCollection, "table-1"));
    restaurant.runCommand("waiter", declineGuestOrderCommand, { id });
    expect(restaurant.getDocument(guestOrderCollection, id).status).toBe("declined");
  });
});
