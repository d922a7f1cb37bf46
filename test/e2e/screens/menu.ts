import type { Page } from "@playwright/test";
import { filterActive, getButton, getSheet } from "./common";

export function getDishRow(page: Page, name: string) {
  return filterActive(page.getByTestId("dish-row")).filter({ has: page.getByText(name, { exact: true }) });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export async function openDish(page: Page, name: string) {
  await getDishRow(page, name).getByRole("button").click();
}

export async function saveDish(page: Page) {
  await getButton(page, "Save").click();
  await page.waitForURL("/menu");
}

/** From the Menu screen of a restaurant with no categories, fills in the form for a new dish. */
export async function fillFirstDish(
  page: Page,
  dish: { name: string; price: string; category: string; station: string },
) {
  await getButton(page, "Add dish").click();
  await getTextField(page, "Dish name").fill(dish.name);
  await getTextField(page, "Price").fill(dish.price);
  await getTextField(page, "Category name").fill(dish.category);
  await page.getByRole("radio", { name: dish.station }).click();
}

export async function openMenuTool(page: Page, title: string) {
  await getButton(page, "Manage").click();
  await getButton(getSheet(page), new RegExp(`^${title} `)).click();
}

export async function chooseFile(
  page: Page,
  buttonLabel: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, buttonLabel).click(),
  ]);
  await fileChooser.setFiles(file);
}

export async function previewCsvFile(page: Page, text: string) {
  await openMenuTool(page, "Import menu");
  await chooseFile(page, "Choose CSV file", {
    name: "menu.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
}
