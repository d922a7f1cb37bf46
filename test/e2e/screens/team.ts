import { expect, type Page } from "@playwright/test";
import { getButton } from "./common";
import { selectRadio, submitSheet } from "./forms";

function selectRole(page: Page, roleName: string) {
  return selectRadio(page, new RegExp(`^${roleName} `));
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
