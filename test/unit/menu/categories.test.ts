import { beforeEach, expect, test } from "vitest";
import { Transaction } from "@/core/common/transaction";
import { deleteCategoryCommand } from "@/core/menu/commands/delete-category.command";
import { deleteDishesCommand } from "@/core/menu/commands/delete-dishes.command";
import { moveCategoryCommand } from "@/core/menu/commands/move-category.command";
import { saveCategoryCommand } from "@/core/menu/commands/save-category.command";
import { categoriesQuery } from "@/core/menu/queries/menu.queries";
import { MemoryRestaurant } from "../../support/memory-restaurant";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function saveCategory(id: string, name: string) {
  restaurant.runCommand("manager", saveCategoryCommand, { id, name });
}

function listCategoryNames() {
  return new Transaction(restaurant).query(categoriesQuery).map(({ name }) => name);
}

test("a new category goes last", () => {
  saveCategory("breads", "Breads");
  expect(listCategoryNames()).toEqual(["Mains", "Drinks", "Breads"]);
});

test("a renamed category keeps its position", () => {
  saveCategory("mains", "MAINS");
  expect(listCategoryNames()).toEqual(["MAINS", "Drinks"]);
});

test("the name of another category is rejected", () => {
  expect(() => saveCategory("mains", "drinks")).toThrow("menu.duplicateCategory");
});

test("a moved category shifts the others", () => {
  saveCategory("starters", "Starters");
  restaurant.runCommand("manager", moveCategoryCommand, { id: "starters", toIndex: 0 });
  expect(listCategoryNames()).toEqual(["Starters", "Mains", "Drinks"]);
});

test("a category that has dishes cannot be deleted", () => {
  expect(() => restaurant.runCommand("manager", deleteCategoryCommand, { id: "drinks" })).toThrow(
    "menu.categoryNotEmpty",
  );
});

test("a category can be deleted after its dishes", () => {
  restaurant.runCommand("manager", deleteDishesCommand, { itemIds: ["lassi", "cola"] });
  restaurant.runCommand("manager", deleteCategoryCommand, { id: "drinks" });
  expect(listCategoryNames()).toEqual(["Mains"]);
});
