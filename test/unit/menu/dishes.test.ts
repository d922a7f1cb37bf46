import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { LIMITS } from "@/core/common/limits";
import { receiptCollection } from "@/core/common/receipt";
import { imageCollection } from "@/core/images/models/image.model";
import { addDishCommand } from "@/core/menu/commands/add-dish.command";
import { deleteDishesCommand } from "@/core/menu/commands/delete-dishes.command";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { updateDishCommand } from "@/core/menu/commands/update-dish.command";
import { categoryCollection } from "@/core/menu/models/category.model";
import type { DishDetails } from "@/core/menu/models/dish-details.model";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildDishDetails, buildImage, buildPortionGroup } from "../../support/menu-data";
import { addMenuItem, linkStock } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function addDish(fields: Partial<DishDetails> = {}) {
  restaurant.runCommand("manager", addDishCommand, buildDishDetails(fields));
}

function updateDish(id: string, fields: Partial<DishDetails> = {}) {
  restaurant.runCommand("manager", updateDishCommand, buildDishDetails({ id, ...fields }));
}

function deleteDish(id: string) {
  restaurant.runCommand("manager", deleteDishesCommand, { itemIds: [id] });
}

function getItem(id: string) {
  return restaurant.getDocument(menuItemCollection, id);
}

describe("adding", () => {
  test("a dish can create its category, which goes last", () => {
    addDish({ category: { id: "snacks", name: "Snacks" } });
    expect(restaurant.getDocument(categoryCollection, "snacks")).toMatchObject({
      name: "Snacks",
      sortIndex: 2,
    });
  });

  test("a new category with an existing name resolves to the existing one", () => {
    addDish({ id: "samosa", category: { id: "other", name: " drinks" } });
    expect(getItem("samosa").categoryId).toBe("drinks");
  });

  test("a name that its category already has is rejected", () => {
    expect(() => addDish({ name: "paneer  TIKKA" })).toThrow("menu.duplicateDish");
  });

  test("one name may be in two categories", () => {
    addDish({ id: "second-cola", name: "Cola" });
    expect(getItem("second-cola").categoryId).toBe("mains");
  });

  test("an id that is in use is rejected", () => {
    expect(() => addDish({ id: "tikka" })).toThrow("common.alreadyExists");
  });

  test("an unknown station is rejected", () => {
    expect(() => addDish({ station: "Tandoor" })).toThrow("menu.unknownStation");
  });

  test("a group that no selection can satisfy is rejected", () => {
    const group = { ...buildPortionGroup({ Half: 0 }), min: 2, max: 2 };
    expect(() => addDish({ modifierGroups: [group] })).toThrow("common.invalidInput");
  });

  test("a dish past the limit is rejected", () => {
    const freeCount = LIMITS.menuItems - restaurant.listDocuments(menuItemCollection).length;
    restaurant.writeDocuments((transaction) => {
      for (const index of range(freeCount))
        addMenuItem(transaction, { id: `d${index}`, name: `D${index}`, basePrice: 1 });
    });
    expect(() => addDish()).toThrow("menu.tooManyDishes");
  });
});

describe("updating", () => {
  test("a save keeps a concurrent sold-out", () => {
    restaurant.runCommand("owner", setAvailabilityCommand, { itemId: "tikka", available: false });
    updateDish("tikka");
    expect(getItem("tikka").available).toBe(false);
  });

  test("a save does not restore a deleted dish", () => {
    deleteDish("tikka");
    expect(() => updateDish("tikka")).toThrow("common.notFound");
  });

  test("a rename frees the old name", () => {
    updateDish("tikka", { name: "Malai Tikka" });
    expect(() => addDish({ name: "Paneer Tikka" })).not.toThrow();
  });

  test("a price change is listed in the activity log", () => {
    updateDish("tikka", { name: "Paneer Tikka", basePrice: 22_000 });
    expect(restaurant.listDocuments(receiptCollection)).toMatchObject([
      { audit: { subject: "Paneer Tikka", amount: 22_000 } },
    ]);
  });
});

describe("stock link", () => {
  beforeEach(() => {
    restaurant.writeDocuments((transaction) => linkStock(transaction, "naan", 1));
    updateDish("tikka", { stockLink: { stockItemId: "naan-stock", stockMilliPerUnit: 2000 } });
  });

  test("less stock than one portion makes the dish unavailable", () => {
    expect(getItem("tikka")).toMatchObject({ available: false, isOutOfStock: true });
  });

  test("removing the link makes the dish available again", () => {
    updateDish("tikka", { stockLink: null });
    expect(getItem("tikka")).toMatchObject({ available: true, stockItemId: null });
  });
});

describe("images", () => {
  const image = buildImage();
  beforeEach(() => addDish({ id: "samosa", image }));

  test("deleting a dish deletes its image", () => {
    deleteDish("samosa");
    expect(restaurant.listDocuments(imageCollection)).toEqual([]);
  });

  test("a duplicate keeps its image when the original is deleted", () => {
    const details = buildDishDetails({ id: "copy", name: "Samosa (copy)" });
    restaurant.runCommand("manager", addDishCommand, { ...details, sourceImageId: image.id });
    deleteDish("samosa");
    expect(restaurant.listDocuments(imageCollection)).toEqual([{ ...image, id: getItem("copy").imageId }]);
  });
});

test("deleting a dish frees its name", () => {
  deleteDish("tikka");
  expect(() => addDish({ name: "Paneer Tikka" })).not.toThrow();
});
