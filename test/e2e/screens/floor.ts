import type { Page } from "@playwright/test";
import { filterActive, getButton, openNavigationTab } from "./common";

export function getTable(page: Page, label: string) {
  return filterActive(page.getByTestId(`table-${label}`));
}

/** Opens a free table, which leads to POS. */
export async function seatTable(page: Page, label: string, covers = 2) {
  await openNavigationTab(page, "Floor");
  await getTable(page, label).click();
  await getButton(page, `${covers} guests`).click();
}
