import type { Page } from "@playwright/test";
import { getButton, getSheet } from "./common";

export async function openSettings(page: Page) {
  await getButton(page, "Settings").click();
}

/** Completes the open pairing sheet, which prints one test page. */
export async function completePairing(page: Page, paperWidth: "58 mm" | "80 mm" = "80 mm") {
  const sheet = getSheet(page);
  await sheet.getByLabel("Printer name").fill("Pass printer");
  await sheet.getByRole("radio", { name: paperWidth }).click();
  await getButton(sheet, "Print test page").click();
  await sheet.getByRole("switch", { name: "The test page came out" }).click();
  await getButton(sheet, "Pair printer").click();
}
