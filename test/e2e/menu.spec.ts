import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { linkStock } from "../support/sample-data";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getSheet,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { fillFirstDish, getDishRow, getTextField, openDish, openMenuTool, saveDish } from "./screens/menu";
import { getDishCard } from "./screens/pos";

test("an owner adds a first dish with a category and a modifier group", async ({ openDevice }) => {
  const restaurant = await EmulatorRestaurant.createEmpty();
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Menu");
  await fillFirstDish(page, { name: "Seekh Kebab", price: "ninety", category: "Starters", station: "Grill" });
  await getButton(page, "Save").click();
  await expect(getText(page, "Enter an amount like 250 or 1,250.50.")).toBeVisible();

  await getTextField(page, "Price").fill("Rs. 90/-");
  await page.getByRole("radio", { name: "Non-veg" }).click();
  await getButton(page, "Add group").click();
  await getTextField(page, "Group name").fill("Portion");
  await getTextField(page, "Option 1").fill("Half");
  await getButton(page, "Add option").click();
  await getTextField(page, "Option 2").fill("Full");
  await getTextField(page, "Extra price of option 2").fill("₹70");
  await page.getByRole("switch", { name: "Required" }).click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Done").click();
  await saveDish(page);

  await expect(getDishRow(page, "Seekh Kebab")).toContainText("₹90.00 · Grill · Portion");
  expect(await restaurant.listDocuments(menuItemCollection)).toMatchObject([
    {
      diet: "nonVeg",
      modifierGroups: [{ required: true, options: [{ priceDelta: 0 }, { priceDelta: 7000 }] }],
    },
  ]);
});

test("a manager edits, duplicates, finds and deletes a dish", async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 10));
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Menu");
  await expectNoAccessibilityViolations(page);
  await openDish(page, "Paneer Tikka");
  await getButton(page, "Copy from a dish").click();
  await getButton(getSheet(page), /^Chicken Biryani/).click();
  await getTextField(page, "Used per portion (portions)").fill("0.25");
  await getButton(page, "Back").click();
  await expect(getSheet(page)).toContainText("Discard your changes?");
  await getButton(getSheet(page), "Close").click();
  await saveDish(page);
  expect(await restaurant.getDocument(menuItemCollection, "tikka")).toMatchObject({ stockMilliPerUnit: 250 });

  await openDish(page, "Paneer Tikka");
  await getButton(page, "Duplicate dish").click();
  await expect(getTextField(page, "Dish name")).toHaveValue("Paneer Tikka (copy)");
  await saveDish(page);
  await getTextField(page, "Search the menu").fill("tikka");
  await expect(getDishRow(page, "Butter Naan")).toBeHidden();
  await expect(getDishRow(page, "Paneer Tikka (copy)")).toContainText("Portion");

  await openDish(page, "Paneer Tikka");
  await getButton(page, "Delete dish").click();
  await getButton(getSheet(page), "Delete dish").click();
  await page.waitForURL("/menu");
  await expect(getDishRow(page, "Paneer Tikka")).toBeHidden();
});

test("a manager rearranges categories and stations", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Menu");
  await openMenuTool(page, "Categories");
  await getButton(page, "Add category").click();
  await getTextField(page, "Category name").fill("Starters");
  await getButton(page, "Save").click();
  await getButton(page, /^Drinks 2 dishes/).click();
  await getButton(page, "Delete category").click();
  await expect(getSheet(page)).toContainText("Its 2 dishes are deleted too.");
  await getButton(page, "Delete").click();
  await getButton(page, "Move Starters up").click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Back").click();
  await expect(page.getByRole("radio")).toHaveText([/^All/, /^Starters/, /^Mains/]);

  await openMenuTool(page, "Stations");
  await getButton(page, /^Grill 2 dishes/).click();
  await getTextField(page, "Station name").fill("Tandoor");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();
  await expect(getDishRow(page, "Paneer Tikka")).toContainText("Tandoor");
});

test("two taps on POS mark a dish sold out on every device", async ({ restaurant, openDevice }) => {
  const manager = await openDevice(restaurant.getEmail("manager"));
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await openNavigationTab(manager, "POS");
  await openNavigationTab(waiter, "POS");
  await expect(getButton(waiter, "Add Paneer Tikka")).toBeVisible();

  const taps = [
    getDishCard(manager, "Paneer Tikka").getByText("Paneer Tikka"),
    getButton(manager, "Mark sold out"),
  ];
  for (const target of taps) await target.click();

  await expect(getDishCard(waiter, "Paneer Tikka")).toContainText("Sold out");
  await expect(getDishCard(waiter, "Paneer Tikka").getByRole("button")).toHaveCSS(
    "background-color",
    "rgb(244, 246, 248)",
  );
  await expect(getButton(waiter, "Add Paneer Tikka")).toBeHidden();
});
