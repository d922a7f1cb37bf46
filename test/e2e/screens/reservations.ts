import type { Page } from "@playwright/test";
import { filterActive, getButton, getSheet } from "./common";

export function getReservationCard(page: Page, guestName: string) {
  return filterActive(page.getByTestId("reservation")).filter({ hasText: guestName });
}

export function getTableChoices(page: Page) {
  return getSheet(page).getByTestId("table-choice");
}

export async function selectReservationAction(page: Page, guestName: string, action: string) {
  await getButton(page, `More for ${guestName}`).click();
  await getButton(getSheet(page), action).click();
}
