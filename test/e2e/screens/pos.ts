import type { Page } from "@playwright/test";
import { filterActive, getButton } from "./common";
import { seatTable } from "./floor";

export function getDishCard(page: Page, name: string) {
  return filterActive(page.getByTestId("dish-card")).filter({ has: page.getByText(name, { exact: true }) });
}

export function getDraftTotal(page: Page) {
  return filterActive(page.getByTestId("draft-total")).first();
}

export async function addDish(page: Page, name: string) {
  await getButton(page, `Add ${name}`).click();
}

export async function sendDraft(page: Page) {
  await getButton(page, "Send").click();
}

/** Seats a free table, adds each dish once, sends, and returns to the Floor. */
export async function orderForTable(page: Page, label: string, dishNames: string[]) {
  await seatTable(page, label);
  for (const name of dishNames) await addDish(page, name);
  await sendDraft(page);
  await page.waitForURL("/floor");
}
