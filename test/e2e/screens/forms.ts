import { expect, type Page } from "@playwright/test";
import { getButton, getSheet } from "./common";

/** Fills the topmost sheet's inputs. Of several inputs with one label, it fills the last. */
export async function fillSheet(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getSheet(page).getByLabel(label, { exact: true }).last().fill(value);
  }
}

export async function selectRadio(page: Page, name: string | RegExp) {
  await page.getByRole("radio", { name, exact: true }).click();
}

/** Presses the topmost sheet's button and waits until every sheet has closed. */
export async function submitSheet(page: Page, buttonName = "Save") {
  await getButton(getSheet(page), buttonName).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** Presses Back, expects the discard prompt, and closes it to stay on the screen. */
export async function expectDiscardPromptOnBack(page: Page) {
  await getButton(page, "Back").click();
  await expect(getSheet(page)).toContainText("Discard your changes?");
  await submitSheet(page, "Close");
}
