import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { waitUntil } from "../../support/wait-until";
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

export function getSplitParts(page: Page) {
  return filterActive(page.getByTestId("split-part"));
}

export function getPayments(page: Page) {
  return filterActive(page.getByTestId("payment"));
}

export function getSheetOption(page: Page, name: string | RegExp) {
  return getSheet(page).getByRole("radio", { name, exact: true });
}

export async function splitEqually(page: Page, partCount: 2 | 3 | 4 | 5 | 6) {
  await getButton(page, "Split").click();
  await getSheetOption(page, String(partCount)).click();
  await getButton(page, `Split ${partCount} ways`).click();
}

export async function openPaymentSheet(page: Page, method: "Card" | "UPI") {
  await getButton(page, "Pay").click();
  await getSheetOption(page, method).click();
}

/** Decodes the UPI link from screenshots, as a guest's camera would see it. */
export function scanUpiQr(page: Page) {
  const decodeScreenshot = async () => {
    const { data, width, height } = PNG.sync.read(
      await page.getByRole("img", { name: "UPI QR code" }).screenshot(),
    );
    return jsQR(new Uint8ClampedArray(data), width, height)?.data;
  };
  return waitUntil("the UPI QR code is decoded", decodeScreenshot, 20_000);
}

/** Prints the open bill or credit note, and returns the body of the printed page. */
export async function printOpenBill(page: Page) {
  await getButton(getSheet(page), "Print").click();
  return page.frameLocator("#print-frame").locator("body");
}
