import type { Page } from "@playwright/test";
import { getGuestUrl } from "@/core/guests/rules/guest-link";
import { tableCollection } from "@/core/tables/models/table.model";
import type { EmulatorRestaurant } from "../../support/emulator-restaurant";
import { functionsUrl } from "../../support/test-stack";
import { getButton } from "./common";

export async function getTableUrl(restaurant: EmulatorRestaurant, tableId: string) {
  const { qrToken } = await restaurant.getDocument(tableCollection, tableId);
  return getGuestUrl(functionsUrl, restaurant.id, qrToken);
}

export function getDishNames(page: Page) {
  return page.getByRole("main").getByRole("heading", { level: 3 });
}

export async function openCart(page: Page) {
  await getButton(page, /^View order/).click();
  await getButton(page, "Place order").waitFor();
}
