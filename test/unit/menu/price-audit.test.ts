import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { receiptCollection } from "@/core/common/receipt";
import { importDishesCommand } from "@/core/menu/commands/import-dishes.command";
import { updateDishCommand } from "@/core/menu/commands/update-dish.command";
import { categoryCollection } from "@/core/menu/models/category.model";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { planImport, splitIntoChunks } from "@/core/menu/rules/plan-import";
import { readMenuCsv } from "@/core/menu/rules/read-menu-csv";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildDishDetails, buildPortionGroup } from "../../support/menu-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function importRows(...rows: string[]) {
  const menu = {
    stations: ["Kitchen"],
    categories: restaurant.listDocuments(categoryCollection),
    items: restaurant.listDocuments(menuItemCollection),
  };
  const csv = ["Category,Item,Price", ...rows].join("\n");
  for (const dishes of splitIntoChunks(planImport(readMenuCsv(csv, "INR").dishes, menu, "Other"))) {
    restaurant.runCommand("manager", importDishesCommand, { dishes });
  }
}

function setBiryaniPortions(priceDeltasByName: Record<string, number>) {
  const modifierGroups = [buildPortionGroup(priceDeltasByName)];
  const details = buildDishDetails({
    id: "biryani",
    name: "Chicken Biryani",
    basePrice: 18_000,
    modifierGroups,
  });
  restaurant.runCommand("manager", updateDishCommand, details);
}

function getLastAudit() {
  return restaurant.listDocuments(receiptCollection).at(-1)?.audit;
}

test("a modifier's price change is logged with the option's name", () => {
  setBiryaniPortions({ Half: 0, Full: 0 });
  expect(getLastAudit()).toMatchObject({ subject: "Chicken Biryani (Full)", amount: null });
});

test("an edit that changes no price is not logged", () => {
  setBiryaniPortions({ Full: 12_000, Small: 0 });
  expect(getLastAudit()).toBeNull();
});

test("an import that reprices one dish is logged with the new price", () => {
  importRows("Drinks,Cola,70", "Snacks,Samosa,40");
  expect(getLastAudit()).toMatchObject({ subject: "Cola", amount: 7000 });
});

test("an import that reprices several dishes is logged with their names", () => {
  importRows("Drinks,Cola,70", "Mains,Butter Naan,55");
  expect(getLastAudit()).toMatchObject({ subject: "Cola, Butter Naan", amount: null });
});

test("dishes after the tenth are counted", () => {
  importRows(...range(12).map((index) => `Mains,Dish ${index},100`));
  importRows(...range(12).map((index) => `Mains,Dish ${index},110`));
  expect(getLastAudit()?.subject).toMatch(/Dish 9, \+2$/);
});

test("an import that only adds dishes is not logged", () => {
  importRows("Snacks,Samosa,40");
  expect(getLastAudit()).toBeNull();
});
