import fc from "fast-check";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { LIMITS } from "@/core/common/limits";
import { normalizeName } from "@/core/common/text";
import { Transaction } from "@/core/common/transaction";
import { addDishCommand } from "@/core/menu/commands/add-dish.command";
import { importDishesCommand } from "@/core/menu/commands/import-dishes.command";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { dietSchema, menuItemCollection } from "@/core/menu/models/menu-item.model";
import { categoriesQuery, menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { planImport, splitIntoChunks } from "@/core/menu/rules/plan-import";
import { readMenuCsv } from "@/core/menu/rules/read-menu-csv";
import { changeStock } from "@/core/menu/rules/stock";
import { writeMenuCsv } from "@/core/menu/rules/write-menu-csv";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildDishDetails, buildMenuCsv, buildPortionGroup } from "../../support/menu-data";
import { linkStock } from "../../support/sample-data";

const SAMPLE_DISH_COUNT = 6;
let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function readMenu() {
  const transaction = new Transaction(restaurant);
  const { stations } = transaction.getOrReject(restaurantCollection, restaurant.id);
  return {
    stations,
    categories: transaction.query(categoriesQuery),
    items: transaction.query(menuItemsQuery),
  };
}

function planCsv(text: string) {
  return planImport(readMenuCsv(text, "INR").dishes, readMenu(), "Other");
}

function sendChunks(chunks: ReturnType<typeof splitIntoChunks>) {
  for (const dishes of chunks) restaurant.runCommand("manager", importDishesCommand, { dishes });
}

function importCsv(text: string) {
  sendChunks(splitIntoChunks(planCsv(text)));
}

function exportCsv() {
  return writeMenuCsv(readMenu(), "INR");
}

describe("the plan", () => {
  test("separates added, changed and unchanged dishes", () => {
    expect(
      planCsv("Category,Item,Price\nSnacks,Samosa,40\nDRINKS,cola,70\nMains,Butter Naan,50"),
    ).toMatchObject({
      added: [{ dish: { name: "Samosa" } }],
      changed: [{ item: { id: "cola" }, changedFields: ["basePrice"] }],
      unchanged: [{ item: { id: "naan" } }],
      newCategories: ["Snacks"],
    });
  });

  test("matches by name when the sheet has no categories", () => {
    expect(planCsv("Item,Price\nCola,70\nSamosa,40")).toMatchObject({
      changed: [{ dish: { category: "Drinks" } }],
      added: [{ dish: { category: "Other" } }],
    });
  });

  test("rejects a name without a category that matches two dishes", () => {
    importCsv("Category,Item,Price\nCombos,Cola,30");
    expect(() => planCsv("Item,Price\nCola,70")).toThrow("menu.ambiguousDish");
  });

  test("rejects more dishes than the menu can still hold", () => {
    expect(() => planCsv(buildMenuCsv(LIMITS.menuItems))).toThrow("menu.tooManyDishes");
  });

  test("rejects too many categories", () => {
    expect(() => planCsv(buildMenuCsv(300, LIMITS.categories))).toThrow("menu.tooManyCategories");
  });
});

describe("importing", () => {
  test("a repeated chunk adds nothing", () => {
    const chunks = splitIntoChunks(planCsv(buildMenuCsv(5)));
    sendChunks([...chunks, ...chunks]);
    expect(readMenu().items).toHaveLength(SAMPLE_DISH_COUNT + 5);
  });

  test("an interrupted import can be run again", () => {
    sendChunks(splitIntoChunks(planCsv(buildMenuCsv(450))).slice(0, 1));
    importCsv(buildMenuCsv(450));
    expect(readMenu().items).toHaveLength(SAMPLE_DISH_COUNT + 450);
  });

  test("later chunks do not read the whole menu", () => {
    const chunks = splitIntoChunks(planCsv(buildMenuCsv(450)));
    sendChunks(chunks.slice(0, 1));
    const readQueries = vi.spyOn(restaurant, "readQueries");
    sendChunks(chunks.slice(1));
    expect(readQueries.mock.calls.flat(2)).not.toContain(menuItemsQuery);
  });

  test("a blank cell keeps the dish's value", () => {
    importCsv("Category,Item,Price,Station\nMains,Paneer Tikka,220,");
    expect(restaurant.getDocument(menuItemCollection, "tikka")).toMatchObject({
      basePrice: 22_000,
      station: "Grill",
    });
  });

  test("a changed price enters the price history", () => {
    importCsv("Item,Price\nCola,70");
    expect(restaurant.getDocument(menuItemCollection, "cola").priceHistory).toMatchObject([
      { basePrice: 6000 },
    ]);
  });

  test("a replaced group keeps its id", () => {
    importCsv("Item,Half,Full\nChicken Biryani,200,350");
    expect(restaurant.getDocument(menuItemCollection, "biryani").modifierGroups).toEqual([
      buildPortionGroup({ Half: 0, Full: 15_000 }),
    ]);
  });

  test("a dish that now has only a Full price loses its portion group", () => {
    importCsv("Item,Half,Full\nChicken Biryani,,350");
    expect(restaurant.getDocument(menuItemCollection, "biryani")).toMatchObject({
      basePrice: 35_000,
      modifierGroups: [],
    });
  });

  test("an unknown station is added once", () => {
    importCsv("Item,Price,Station\nRoti,20,Tandoor\nKulcha,60,TANDOOR\nSoda,30,bar");
    expect(readMenu().stations).toEqual(["Kitchen", "Grill", "Bar", "Tandoor"]);
  });

  test("a dish with no stock cannot be made available", () => {
    restaurant.runCommand("manager", setAvailabilityCommand, { itemId: "cola", available: false });
    restaurant.writeDocuments((transaction) => linkStock(transaction, "cola", 0));
    importCsv("Item,Price,Available\nCola,60,Yes");
    expect(restaurant.getDocument(menuItemCollection, "cola")).toMatchObject({
      available: false,
      isOutOfStock: true,
    });
  });
});

describe("exporting", () => {
  test.each(["=SUM(A1)", "+1 Combo", "-Special-", "@home", "1/2"])("keeps the name %s as text", (name) => {
    restaurant.runCommand("manager", addDishCommand, buildDishDetails({ name }));
    expect(exportCsv()).toContain(`,"'${name}",`);
  });

  test("marks a sold-out dish as unavailable", () => {
    restaurant.runCommand("manager", setAvailabilityCommand, { itemId: "cola", available: false });
    expect(exportCsv()).toContain("Cola,60,No");
  });

  test("does not turn a lack of stock into a manual sold-out", () => {
    restaurant.writeDocuments((transaction) => {
      linkStock(transaction, "cola", 1);
      changeStock(transaction, "cola-stock", -1000);
    });
    expect(exportCsv()).toContain("Cola,60,Yes");
  });

  const fragment = fc.constantFrom(..."=+-@'\"|,;", "पनीर", "Tikka", "Price", "Total", "Half", "65", "a b");
  const name = fc.string({ unit: fragment, minLength: 1, maxLength: 4 });
  const uniqueByName = { selector: (entry: { name: string }) => normalizeName(entry.name), maxLength: 3 };
  const option = fc.record({ name, priceDelta: fc.integer({ min: -9999, max: 9999 }) });
  const group = fc.record({
    id: fc.uuid(),
    name,
    required: fc.boolean(),
    min: fc.nat(1),
    max: fc.integer({ min: 1, max: 3 }),
    options: fc.uniqueArray(option, { ...uniqueByName, minLength: 1 }),
  });
  const dishFields = fc.record({
    name,
    category: fc.record({ id: fc.constant("generated"), name }),
    description: fc.array(name, { maxLength: 2 }).map((lines) => lines.join("\n")),
    basePrice: fc.integer({ min: 0, max: LIMITS.amount }),
    diet: fc.constantFrom(null, ...dietSchema.options),
    modifierGroups: fc.uniqueArray(group, uniqueByName),
  });

  function assertForAnyDish(checkExport: (csv: string) => void) {
    const property = fc.property(dishFields, (fields) => {
      restaurant = new MemoryRestaurant();
      restaurant.runCommand("manager", addDishCommand, buildDishDetails(fields));
      checkExport(exportCsv());
    });
    fc.assert(property, { seed: 4, numRuns: 100 });
  }

  test("an export imports back with no change", () => {
    assertForAnyDish((csv) => expect(planCsv(csv).unchanged).toHaveLength(SAMPLE_DISH_COUNT + 1));
  });

  test("an export recreates the menu in another restaurant", () => {
    assertForAnyDish((csv) => {
      restaurant = new MemoryRestaurant();
      importCsv(csv);
      expect(exportCsv()).toBe(csv);
    });
  });
});
