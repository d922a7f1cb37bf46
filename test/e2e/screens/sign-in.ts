import { expect, type Page } from "@playwright/test";
import { readSignInCode } from "../../support/test-stack";
import { getButton } from "./common";

export async function requestCode(page: Page, email: string) {
  await page.getByLabel("E-mail address").fill(email);
  await getButton(page, "Send code").click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
}

export async function signInWithMailedCode(page: Page, email: string) {
  await requestCode(page, email);
  await page.getByLabel("6-digit code").fill(await readSignInCode(email));
}

export async function createRestaurant(page: Page, name: string) {
  await page.getByLabel("Restaurant name").fill(name);
  await page.getByLabel("Your name").fill("Owner");
  await getButton(page, "Create restaurant").click();
  await page.waitForURL("/home");
}
