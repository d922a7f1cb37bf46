import { beforeEach, expect, test } from "vitest";
import { renameStationCommand } from "@/core/kitchen/commands/rename-station.command";
import { addDishCommand } from "@/core/menu/commands/add-dish.command";
import { deleteCategoryCommand } from "@/core/menu/commands/delete-category.command";
import { importDishesCommand } from "@/core/menu/commands/import-dishes.command";
import { saveCategoryCommand } from "@/core/menu/commands/save-category.command";
import { categoryCollection } from "@/core/menu/models/category.model";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { readMenuCsv } from "@/core/menu/rules/read-menu-csv";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildDishDetails, buildMenuCsv } from "../support/menu-data";

let restaurant: EmulatorRestaurant;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createEmpty();
});

test("two devices that import one file at once add each dish once", async () => {
  const { dishes } = readMenuCsv(buildMenuCsv(20), "INR");
  await Promise.all([
    restaurant.runCommand("owner", importDishesCommand, { dishes }),
    restaurant.runCommand("manager", importDishesCommand, { dishes }),
  ]);
  expect(await restaurant.listDocuments(menuItemCollection)).toHaveLength(20);
});

test("a dish added while its category is deleted still has a category", async () => {
  const category = { id: "mains", name: "Mains" };
  await restaurant.runCommand("owner", saveCategoryCommand, category);
  await Promise.all([
    restaurant.tryCommand("owner", deleteCategoryCommand, { id: category.id }),
    restaurant.runCommand("manager", addDishCommand, buildDishDetails({ category })),
  ]);
  expect(await restaurant.listDocuments(categoryCollection)).toMatchObject([category]);
});

test("a dish added while its station is renamed never keeps the old name", async () => {
  await Promise.all([
    restaurant.tryCommand("manager", addDishCommand, buildDishDetails({ station: "Grill" })),
    restaurant.runCommand("owner", renameStationCommand, { station: "Grill", name: "Tandoor" }),
  ]);
  const items = await restaurant.listDocuments(menuItemCollection);
  expect(items.map(({ station }) => station)).not.toContain("Grill");
});
