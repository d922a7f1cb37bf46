import fc from "fast-check";
import { range, sumBy } from "es-toolkit";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { createDocumentQuery, getQueryKey } from "@/core/common/query";
import { Transaction } from "@/core/common/transaction";
import { addDishCommand } from "@/core/menu/commands/add-dish.command";
import { addStockItemCommand } from "@/core/menu/commands/add-stock-item.command";
import { adjustStockCommand } from "@/core/menu/commands/adjust-stock.command";
import { deleteStockItemCommand } from "@/core/menu/commands/delete-stock-item.command";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { updateStockItemCommand } from "@/core/menu/commands/update-stock-item.command";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { MAX_STOCK_MILLI, stockItemCollection } from "@/core/menu/models/stock-item.model";
import { stockMovementCollection } from "@/core/menu/models/stock-movement.model";
import { getLinkedMenuItemsQuery } from "@/core/menu/queries/stock.queries";
import { isLowStock } from "@/core/menu/rules/stock";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildDishDetails } from "../../support/menu-data";
import { buildLine, buildTableOrder } from "../../support/sample-data";

const PANEER = { id: "paneer", name: "Paneer", unit: "kg", thresholdMilli: 300 };

let restaurant: MemoryRestaurant;

/** Stocks 1 kg of paneer. A tikka consumes 0.1 kg and a dal 0.25 kg. */
function resetRestaurant() {
  restaurant = new MemoryRestaurant();
  restaurant.runCommand("manager", addStockItemCommand, { ...PANEER, qtyMilli: 1000 });
  restaurant.writeDocuments((transaction) => {
    transaction.update(menuItemCollection, "tikka", { stockItemId: "paneer", stockMilliPerUnit: 100 });
    transaction.update(menuItemCollection, "dal", { stockItemId: "paneer", stockMilliPerUnit: 250 });
  });
}

beforeEach(resetRestaurant);

function sendLines(...lines: LineRequest[]) {
  return restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", lines));
}

function adjustStock(deltaMilli: number, reason = "Stock count") {
  restaurant.runCommand("manager", adjustStockCommand, { id: "paneer", deltaMilli, reason });
}

function getPaneer() {
  return restaurant.getDocument(stockItemCollection, "paneer");
}

function isAvailable(itemId: string) {
  return restaurant.getDocument(menuItemCollection, itemId).available;
}

describe("deduction", () => {
  test("ten sends of 0.1 kg leave exactly 0 of 1 kg", () => {
    range(10).forEach(() => sendLines(buildLine("tikka")));

    expect(getPaneer().qtyMilli).toBe(0);
  });

  test("every linked dish becomes unavailable when stock reaches 0", () => {
    sendLines(buildLine("dal", { qty: 4 }));

    expect(["dal", "tikka"].filter(isAvailable)).toEqual([]);
  });

  test("a dish becomes unavailable when less than its own portion is left", () => {
    sendLines(buildLine("tikka", { qty: 8 }));

    expect(["dal", "tikka"].filter(isAvailable)).toEqual(["tikka"]);
  });

  test("a send reads no linked dish while stock is ample", () => {
    sendLines(buildLine("tikka"));
    const readQueries = vi.spyOn(restaurant, "readQueries");

    sendLines(buildLine("tikka"));

    expect(readQueries.mock.calls.flat(2).map(getQueryKey)).not.toContain(
      getQueryKey(getLinkedMenuItemsQuery("paneer")),
    );
  });

  test("a dish linked later with a larger portion sells out at that portion", () => {
    sendLines(buildLine("tikka"));
    const stockLink = { stockItemId: "paneer", stockMilliPerUnit: 850 };
    restaurant.runCommand("manager", addDishCommand, buildDishDetails({ id: "platter", stockLink }));

    sendLines(buildLine("tikka"));

    expect(isAvailable("platter")).toBe(false);
  });

  test("a line that exceeds what the earlier lines of its send left is returned", () => {
    const result = sendLines(buildLine("dal", { qty: 3 }), buildLine("tikka", { id: "excess", qty: 3 }));

    expect(result.returnedLineIds).toEqual(["excess"]);
    expect(getPaneer().qtyMilli).toBe(250);
  });

  test.each([
    [6, false],
    [7, true],
  ])("after %i tikkas, stock with a threshold of 0.3 kg is low: %s", (qty, expected) => {
    sendLines(buildLine("tikka", { qty }));

    expect(isLowStock(getPaneer())).toBe(expected);
  });

  test("voiding a line accepted offline restores only the stock that it deducted", () => {
    const order = buildTableOrder("tab", [buildLine("dal", { id: "line", qty: 6 })]);
    restaurant.runCommand("waiter", sendOrderCommand, { ...order, consumedLineIds: ["line"] });

    restaurant.runCommand("manager", voidLineCommand, { lineId: "line", qty: 6, reason: "Mistake" });

    expect(getPaneer().qtyMilli).toBe(1000);
  });
});

describe("adjustment", () => {
  test("removing more than the quantity leaves 0", () => {
    adjustStock(-5000);

    expect(getPaneer().qtyMilli).toBe(0);
  });

  test("restocking enables a dish that stock disabled", () => {
    adjustStock(-1000);

    adjustStock(100);

    expect(["dal", "tikka"].filter(isAvailable)).toEqual(["tikka"]);
  });

  test("restocking does not enable a dish that a manager disabled", () => {
    restaurant.runCommand("manager", setAvailabilityCommand, { itemId: "tikka", available: false });
    adjustStock(-1000);

    adjustStock(1000);

    expect(isAvailable("tikka")).toBe(false);
  });

  test.each([
    [100, " ", "common.invalidInput"],
    [0, "Stock count", "stock.quantityUnchanged"],
    [MAX_STOCK_MILLI, "Delivery", "stock.quantityTooLarge"],
  ])("a delta of %i with reason %j is rejected with %s", (deltaMilli, reason, expectedCode) => {
    expect(() => adjustStock(deltaMilli, reason)).toThrow(expectedCode);
  });
});

describe("history", () => {
  test("it records the opening stock, a send, a void and an adjustment in order", () => {
    sendLines(buildLine("tikka", { id: "line", qty: 3 }));
    restaurant.runCommand("manager", voidLineCommand, { lineId: "line", qty: 1, reason: "Mistake" });
    adjustStock(-50, "Wasted");

    expect(restaurant.listDocuments(stockMovementCollection)).toMatchObject([
      { sequence: 1, commandType: "stock.addItem", deltaMilli: 1000, qtyMilli: 1000 },
      { sequence: 2, commandType: "pos.sendOrder", deltaMilli: -300, qtyMilli: 700 },
      { sequence: 3, commandType: "orders.voidLine", deltaMilli: 100, qtyMilli: 800 },
      { sequence: 4, commandType: "stock.adjust", deltaMilli: -50, qtyMilli: 750, reason: "Wasted" },
    ]);
  });

  test("a send with several lines on one stock item writes one movement", () => {
    sendLines(buildLine("tikka"), buildLine("dal"), buildLine("naan"));

    expect(restaurant.listDocuments(stockMovementCollection).slice(1)).toMatchObject([{ deltaMilli: -350 }]);
  });

  test("the movements sum to the quantity after any sequence of sends, voids and adjustments", () => {
    const operationArbitrary = fc.tuple(
      fc.constantFrom("send", "void", "add", "remove"),
      fc.integer({ min: 1, max: 6 }),
    );
    const property = fc.property(
      fc.array(operationArbitrary, { minLength: 10, maxLength: 30 }),
      (operations) => {
        resetRestaurant();
        operations.forEach(([kind, qty], index) => {
          if (kind === "send") {
            const order = buildTableOrder("tab", [buildLine("tikka", { id: `line${index}`, qty })]);
            restaurant.tryCommand("waiter", sendOrderCommand, order);
          } else if (kind === "void") {
            restaurant.tryCommand("manager", voidLineCommand, {
              lineId: `line${index - qty}`,
              qty: 1,
              reason: kind,
            });
          } else {
            const deltaMilli = qty * (kind === "add" ? 130 : -130);
            restaurant.tryCommand("manager", adjustStockCommand, { id: "paneer", deltaMilli, reason: kind });
          }
        });

        const movements = restaurant.listDocuments(stockMovementCollection);
        expect(sumBy(movements, ({ deltaMilli }) => deltaMilli)).toBe(getPaneer().qtyMilli);
      },
    );

    fc.assert(property, { seed: 4, numRuns: 40 });
  });
});

describe("stock items", () => {
  test("an edit changes neither the quantity nor the history", () => {
    restaurant.runCommand("manager", updateStockItemCommand, { ...PANEER, thresholdMilli: 2000 });

    expect(getPaneer()).toMatchObject({ thresholdMilli: 2000, qtyMilli: 1000, movementCount: 1 });
  });

  test("a name that differs from another only in case is rejected", () => {
    const duplicate = { ...PANEER, id: "duplicate", name: "PANEER", qtyMilli: 0 };

    expect(() => restaurant.runCommand("manager", addStockItemCommand, duplicate)).toThrow(
      "stock.duplicateName",
    );
  });

  test("deleting an item unlinks its dishes and enables those that it disabled", () => {
    adjustStock(-1000);

    restaurant.runCommand("manager", deleteStockItemCommand, { id: "paneer" });

    expect(restaurant.getDocument(menuItemCollection, "tikka")).toMatchObject({
      stockItemId: null,
      available: true,
    });
  });

  test("voiding a line does not recreate its deleted stock item", () => {
    sendLines(buildLine("tikka", { id: "line" }));
    restaurant.runCommand("manager", deleteStockItemCommand, { id: "paneer" });

    restaurant.runCommand("manager", voidLineCommand, { lineId: "line", qty: 1, reason: "Mistake" });

    expect(restaurant.listDocuments(stockItemCollection)).toEqual([]);
  });
});

describe("a send's prefetchStockItemIds", () => {
  test("lists the stock item of its dishes once", () => {
    const lines = [buildLine("tikka"), buildLine("dal"), buildLine("naan")];
    const order = sendOrderCommand.schema.parse(buildTableOrder("tab", lines));
    expect(sendOrderCommand.preparePayload!(order, new Transaction(restaurant))).toMatchObject({
      prefetchStockItemIds: ["paneer"],
    });
  });

  test("adds the stock item to the server's first read", () => {
    const order = sendOrderCommand.schema.parse({
      ...buildTableOrder("tab", [buildLine("tikka")]),
      prefetchStockItemIds: ["paneer"],
    });
    expect(sendOrderCommand.getPrefetchQueries!(order, restaurant.id)).toContainEqual(
      createDocumentQuery(stockItemCollection, "paneer"),
    );
  });

  test("does not decide which stock is deducted", () => {
    restaurant.runCommand("waiter", sendOrderCommand, {
      ...buildTableOrder("tab", [buildLine("tikka")]),
      prefetchStockItemIds: ["deleted-stock"],
    });
    expect(getPaneer().qtyMilli).toBe(900);
  });
});
