import type { Page } from "@playwright/test";
import { filterActive, getButton } from "./common";

export function getTodayRevenue(page: Page) {
  return filterActive(page.getByTestId("home-revenue"));
}

/** Matches only while the tile shows `count`. */
export function getHomeTile(page: Page, label: string, count: number) {
  return getButton(page, `${label} ${count}`);
}

export async function openCloseShift(page: Page) {
  await getButton(page, "Close shift").click();
  await page.waitForURL("/close-shift");
}
