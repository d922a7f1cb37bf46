import { beforeEach, describe, expect, test } from "vitest";
import { SINGLETON_ID } from "@/core/common/collection";
import { linkItemCommand } from "@/core/delivery/commands/link-item.command";
import { unlinkItemCommand } from "@/core/delivery/commands/unlink-item.command";
import { currentShiftCollection } from "@/core/ledger/models/shift.model";
import { calculateExpectedCash } from "@/core/ledger/rules/shift-cash";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { buildPlatformItem, DeliveryRestaurant } from "../../support/delivery-restaurant";
import { addMenuItem, linkStock } from "../../support/sample-data";

let restaurant: DeliveryRestaurant;
beforeEach(() => {
  restaurant = new DeliveryRestaurant();
});

describe("matching", () => {
  const unknownOrder = { items: [buildPlatformItem({ name: "Lassi Special" })] };
  const itemLink = { platform: "A", name: "Lassi Special" } as const;

  test("a line matched by name keeps the platform's price and goes to its dish's station", () => {
    restaurant.importOrder();
    expect(restaurant.listLines()).toMatchObject([
      { itemId: "tikka", unitPrice: 23_050, station: "Grill", tabLabel: "Dabba #4821", isLive: true },
    ]);
  });

  test("a code takes precedence over a name", () => {
    restaurant.importOrder({ items: [buildPlatformItem({ code: "lassi" })] });
    expect(restaurant.listLines()).toMatchObject([{ itemId: "lassi", station: "Bar" }]);
  });

  test("an unknown code falls back to the name", () => {
    restaurant.importOrder({ items: [buildPlatformItem({ code: "sku-9" })] });
    expect(restaurant.listLines()).toMatchObject([{ itemId: "tikka" }]);
  });

  test("a name that two dishes share matches neither", () => {
    restaurant.writeDocuments((transaction) =>
      addMenuItem(transaction, { id: "tikka-2", name: "Paneer Tikka", basePrice: 1, categoryId: "drinks" }),
    );
    restaurant.importOrder();
    expect(restaurant.listLines()).toMatchObject([{ itemId: null, reviewFlag: "unknownItem" }]);
  });

  test("an unknown item reaches the kitchen as a flagged free-text line", () => {
    restaurant.importOrder(unknownOrder);
    expect(restaurant.listLines()).toMatchObject([
      {
        itemId: null,
        nameSnapshot: "Lassi Special",
        reviewFlag: "unknownItem",
        status: "pending",
        isLive: true,
      },
    ]);
  });

  test("linking an item clears its flag and matches its next order", () => {
    restaurant.importOrder(unknownOrder);
    restaurant.runCommand("manager", linkItemCommand, { ...itemLink, itemId: "lassi" });
    restaurant.importOrder(unknownOrder, "next");
    expect(restaurant.listLines()).toMatchObject([
      { reviewFlag: null },
      { itemId: "lassi", reviewFlag: null },
    ]);
  });

  test("an unlinked item is unknown again", () => {
    restaurant.runCommand("manager", linkItemCommand, { ...itemLink, itemId: "lassi" });
    restaurant.runCommand("manager", unlinkItemCommand, itemLink);
    restaurant.importOrder(unknownOrder);
    expect(restaurant.listLines()).toMatchObject([{ reviewFlag: "unknownItem" }]);
  });
});

test("an order imported twice deducts its stock once", () => {
  restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 5));
  restaurant.importOrder();
  restaurant.importOrder();
  expect(restaurant.getDocument(stockItemCollection, "tikka-stock").qtyMilli).toBe(4000);
});

test("the order's note appears once at each station", () => {
  const items = ["Paneer Tikka", "Butter Naan", "Cola"].map((name) => buildPlatformItem({ name }));
  restaurant.importOrder({ items, note: "Nut allergy" });
  expect(restaurant.listLines().map(({ note }) => note)).toEqual(["Nut allergy", "", "Nut allergy"]);
});

describe("money", () => {
  test("a prepaid order closes with no tax, rounding or invoice number", () => {
    restaurant.importOrder();
    expect(restaurant.getTab()).toMatchObject({
      state: "closed",
      total: 23_050,
      balance: 0,
      tax: 0,
      invoiceNumber: null,
    });
  });

  test("a prepaid order counts as the platform's money and not as cash", () => {
    restaurant.importOrder();
    const shift = restaurant.getDocument(currentShiftCollection, SINGLETON_ID);
    expect(shift.totals.byMethod).toEqual({ platform: 23_050 });
    expect(calculateExpectedCash(shift)).toBe(0);
  });

  test("what staff must collect stays as the balance of an open tab", () => {
    restaurant.importOrder({ amountToCollect: 10_000 });
    expect(restaurant.getTab()).toMatchObject({ state: "open", paid: 13_050, balance: 10_000 });
  });

  test("a fully discounted order closes", () => {
    restaurant.importOrder({ discount: 30_000 });
    expect(restaurant.getTab()).toMatchObject({ state: "closed", total: 0 });
  });

  test("the restaurant's fee is billed but not cooked", () => {
    restaurant.importOrder({ fees: [{ name: "Delivery", amount: 3000 }] });
    expect(restaurant.getTab().total).toBe(26_050);
    expect(restaurant.listLines()[1]).toMatchObject({ status: "served", reviewFlag: null, isLive: false });
  });
});
