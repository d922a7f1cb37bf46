import { expect, type Page } from "@playwright/test";
import { filterActive, getButton, openNavigationTab } from "./common";

export function getTable(page: Page, label: string) {
  return filterActive(page.getByTestId(`table-${label}`));
}

/** The Floor mounts its rows in batches, so one scroll can stop short of the table. */
export async function scrollToLastTable(page: Page, label: string) {
  await getTable(page, "1").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getTable(page, label)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

/** Opens a free table, which leads to POS. */
export async function seatTable(page: Page, label: string, covers = 2) {
  await openNavigationTab(page, "Floor");
  await getTable(page, label).click();
  await getButton(page, `${covers} guests`).click();
}
