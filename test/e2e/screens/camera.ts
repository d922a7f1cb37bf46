import { expect, type Page } from "@playwright/test";
import { getButton } from "./common";

const HAVE_ENOUGH_DATA = 4;

export async function takePhoto(page: Page) {
  await expect(page.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);
  await getButton(page, "Take photo").click();
}
