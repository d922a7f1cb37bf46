import { expect, type Page } from "@playwright/test";
import { getButton, getSheet } from "./common";

export async function submitSheet(page: Page, label: string) {
  await getButton(getSheet(page), label).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

function selectRole(page: Page, roleName: string) {
  return page.getByRole("radio", { name: new RegExp(`^${roleName} `) }).click();
}

export async function sendInvitation(page: Page, email: string, roleName: string) {
  await getButton(page, "Invite staff").click();
  await page.getByLabel("E-mail address").fill(email);
  await selectRole(page, roleName);
  await submitSheet(page, "Send invitation");
}

export async function openTeamMember(page: Page, email: string) {
  await page.getByRole("button", { name: email }).click();
}

export async function changeRole(page: Page, roleName: string) {
  await getButton(page, /^Role /).click();
  await selectRole(page, roleName);
  await submitSheet(page, "Save");
}

export async function expectNavigationTabs(page: Page, names: string[]) {
  await expect(page.getByRole("tab")).toHaveText(names.map((name) => new RegExp(name)));
}
