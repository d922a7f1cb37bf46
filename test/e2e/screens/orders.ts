import { expect, type Page } from "@playwright/test";
import { filterActive, getButton, getSheet, openNavigationTab } from "./common";

export function getOrderCards(page: Page, text?: string) {
  return filterActive(page.getByTestId("order-card")).filter({ hasText: text });
}

export function getTabLines(page: Page, text?: string) {
  return filterActive(page.getByTestId("tab-line")).filter({ hasText: text });
}

export function getActivityEntries(page: Page, text?: string) {
  return filterActive(page.getByTestId("activity-entry")).filter({ hasText: text });
}

/** Opens the Tab screen of the active order whose card contains `title`. */
export async function openOrder(page: Page, title: string) {
  await openNavigationTab(page, "Orders");
  await getOrderCards(page, title).getByRole("button").first().click();
}

export async function openTabAction(page: Page, title: string) {
  await getButton(page, "Tab actions").click();
  await getButton(getSheet(page), new RegExp(`^${title}`)).click();
}

/** Voids or comps a whole line from the Tab screen. */
export async function adjustLine(page: Page, dishName: string, action: "Void" | "Comp", reason: string) {
  await getTabLines(page, dishName).getByRole("button").first().click();
  await getButton(getSheet(page), new RegExp(`^${action} `)).click();
  await getSheet(page).getByLabel("Reason").fill(reason);
  await getButton(getSheet(page), new RegExp(`^${action} \\d+ item`)).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}
