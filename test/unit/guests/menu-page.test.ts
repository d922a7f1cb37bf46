import { beforeEach, describe, expect, it } from "vitest";
import { SINGLETON_ID, type Collection, type Entity } from "@/core/common/collection";
import { Transaction } from "@/core/common/transaction";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { hoursCollection } from "@/core/offers/models/hours.model";
import { priceRuleCollection } from "@/core/offers/models/price-rule.model";
import { promoCollection } from "@/core/offers/models/promo.model";
import { tableCollection } from "@/core/tables/models/table.model";
import { getTranslator } from "@/functions/guests/guest-i18n";
import { buildGuestMenu } from "@/functions/guests/guest-menu";
import { renderMenuPage } from "@/functions/guests/views/menu-page";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { addMenuItem } from "../../support/sample-data";

/** The SHA-256 hashes of these ids share their first 24 bits. */
const COLLIDING_IDS = ["dish-426", "dish-1058"];

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function setDocument<T extends Entity>(collection: Collection<T>, fields: Partial<T>) {
  restaurant.writeDocuments((transaction) => transaction.set(collection, collection.schema.parse(fields)));
}

function buildMenu() {
  return buildGuestMenu(
    new Transaction(restaurant),
    restaurant.id,
    restaurant.listDocuments(menuItemCollection),
    restaurant.now,
  );
}

function renderPage(tableId: string | null = "table-1") {
  const table = tableId ? restaurant.getDocument(tableCollection, tableId) : null;
  const guest = { menu: buildMenu(), table, token: "token", language: "en", t: getTranslator("en") };
  return renderMenuPage(guest, { script: "", styles: "" });
}

describe("the guest menu page", () => {
  it.each([
    ["T4", "Table T4"],
    ["Patio 2", "Patio 2"],
  ])("titles the table %s as %s", (label, expected) => {
    restaurant.writeDocuments((transaction) => transaction.update(tableCollection, "table-1", { label }));
    expect(renderPage()).toContain(`<p>${expected}</p>`);
  });

  it("describes an all-day weekday in words", () => {
    setDocument(hoursCollection, {
      id: SINGLETON_ID,
      spans: [{ weekday: 5, start: 0, end: 0 }],
      closedDates: [],
    });
    expect(renderPage()).toContain(`<dd>${getTranslator("en")("page.hours.allDay")}</dd>`);
  });

  it("shows an offer price beside the base price", () => {
    setDocument(priceRuleCollection, {
      id: "lunch",
      name: "Lunch",
      days: [5],
      start: 720,
      end: 840,
      targetIds: ["tikka"],
      kind: "fixed",
      value: 16_050,
    });
    expect(renderPage()).toContain('₹160.50 <s><span class="visually-hidden">was </span>₹200</s>');
  });

  it("shows only active promos, in their order", () => {
    const active = { imageId: "image", from: "2027-01-01", to: "2027-01-08" };
    setDocument(promoCollection, { ...active, id: "a", title: "Promo second", sortIndex: 2 });
    setDocument(promoCollection, { ...active, id: "b", title: "Promo first", sortIndex: 1 });
    setDocument(promoCollection, {
      ...active,
      id: "c",
      title: "Promo ended",
      sortIndex: 0,
      to: "2027-01-07",
    });
    expect(renderPage().match(/Promo \w+/g)).toEqual(["Promo first", "Promo second"]);
  });

  it("lists today's spans in time order", () => {
    const spans = [
      { weekday: 5, start: 1140, end: 60 },
      { weekday: 5, start: 720, end: 900 },
    ];
    setDocument(hoursCollection, { id: SINGLETON_ID, spans, closedDates: [] });
    expect(renderPage()).toMatch(/Today: 12:00\D+15:00, 19:00\D+01:00/);
  });

  it("has no Add buttons while the restaurant is closed", () => {
    expect(renderPage()).toContain('class="add"');
    setDocument(hoursCollection, { id: SINGLETON_ID, spans: [], closedDates: ["2027-01-08"] });
    expect(renderPage()).not.toContain('class="add"');
  });

  it("has no buttons for the general link", () => {
    expect(renderPage(null)).not.toContain("<button");
  });

  it("gives distinct keys to dishes whose hashes collide", () => {
    restaurant.writeDocuments((transaction) =>
      COLLIDING_IDS.map((id) => addMenuItem(transaction, { id, name: id, basePrice: 100 })),
    );
    const keys = buildMenu().sections.flatMap(({ dishes }) => dishes.map(({ key }) => key));
    expect(keys).toEqual(expect.arrayContaining(COLLIDING_IDS));
  });
});
