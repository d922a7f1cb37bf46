import { expect, type Page } from "@playwright/test";
import { filterActive, getButton, getSheet } from "./common";
import { getTable } from "./floor";

type TotalsRow = "subtotal" | "discount" | "tax" | "rounding" | "total" | "paid" | "balance";

/** The hero amount and the payment status. */
export function getTabSummary(page: Page) {
  return filterActive(page.getByTestId("tab-summary"));
}

export function getTotalsRow(page: Page, row: TotalsRow) {
  return filterActive(page.getByTestId(`tab-${row}`));
}

/** Opens the tab of an occupied table from the Floor. */
export async function openTableTab(page: Page, label: string) {
  await expect(getTable(page, label)).not.toContainText("Free");
  await getTable(page, label).click();
  await expect(getTabSummary(page)).toBeVisible();
}

/** Pays in cash from the Tab screen. Without `tendered`, it pays the exact balance. */
export async function payCash(page: Page, tendered?: string) {
  await getButton(page, "Pay").click();
  if (tendered) await getSheet(page).getByLabel("Cash tendered").fill(tendered);
  await getButton(getSheet(page), /^Take .+ cash$/).click();
}

export async function expectTabPaid(page: Page) {
  await expect(getTabSummary(page).getByText("Paid", { exact: true })).toBeVisible();
}
