import { expect, type Locator, type Page } from "@playwright/test";
import { TAP_GUARD_MS } from "@/presentation/kitchen/lib/repeated-tap";
import { filterActive, getButton } from "./common";

export function getTicketCards(page: Page) {
  return filterActive(page.getByTestId("ticket-card"));
}

export function getTicketCard(page: Page, text: string) {
  return getTicketCards(page).filter({ hasText: text });
}

export function getStationChip(page: Page, name: string) {
  return page.getByRole("radio", { name: new RegExp(`^${name} \\d+$`) });
}

export async function selectStation(page: Page, name: string) {
  await getStationChip(page, name).click();
}

/** A card ignores a tap that closely follows another tap or a status change, so this waits out that interval. */
export async function pressCardButton(card: Locator, name: string) {
  await expect(getButton(card, name)).toBeVisible();
  await card.page().waitForTimeout(TAP_GUARD_MS);
  await getButton(card, name).click();
}

/** Moves the pending ticket that contains `text` to ready. */
export async function cookTicket(page: Page, text: string) {
  await pressCardButton(getTicketCard(page, text), "Start");
  await pressCardButton(getTicketCard(page, text), "Mark ready");
}
