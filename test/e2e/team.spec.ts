import type { Page } from "@playwright/test";
import { readMail } from "../support/test-stack";
import { createTestEmail } from "../support/test-users";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getText, openFromHub } from "./screens/common";
import { getTable } from "./screens/floor";
import { submitSheet } from "./screens/forms";
import { signInWithMailedCode } from "./screens/sign-in";
import { changeRole, expectNavigationTabs, openTeamMember, sendInvitation } from "./screens/team";

function countSavedQueries(page: Page) {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open("parosa");
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction("SavedQuery").objectStore("SavedQuery").count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

test("acceptance 2: an invited waiter signs in and sees only Floor, POS and Orders", async ({
  restaurant,
  openDevice,
}) => {
  const email = createTestEmail();
  const owner = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(owner, "Team");
  await expectNoAccessibilityViolations(owner);
  await sendInvitation(owner, email, "Waiter");
  expect(await readMail(email)).toMatchObject([{ subject: "You are invited to Demo Restaurant on Parosa" }]);

  const waiter = await openDevice(null);
  await signInWithMailedCode(waiter, email);

  await expectNavigationTabs(waiter, ["Floor", "POS", "Orders"]);
});

test("an open app shows the screens of each new role", async ({ restaurant, openDevice }) => {
  const colleague = await openDevice(restaurant.getEmail("waiter"));
  const owner = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(owner, "Team");
  await openTeamMember(owner, restaurant.getEmail("waiter"));
  await expectNoAccessibilityViolations(owner);

  await changeRole(owner, "Captain");
  await expectNavigationTabs(colleague, ["Floor", "POS", "Orders", "Reservations"]);

  await changeRole(owner, "Manager");
  await expectNavigationTabs(colleague, ["Home", "Floor", "POS", "Orders", "More"]);

  await openFromHub(colleague, "Team");
  await changeRole(owner, "Kitchen");
  await expect(colleague).toHaveURL("/kitchen");
  await expectNavigationTabs(colleague, []);
});

const FORBIDDEN_LINKS = [
  { role: "captain", paths: ["/home", "/team"], firstTab: "/floor" },
  { role: "waiter", paths: ["/reservations", "/kitchen", "/reports"], firstTab: "/floor" },
  { role: "kitchen", paths: ["/pos", "/tab/any", "/restaurant"], firstTab: "/kitchen" },
] as const;

for (const { role, paths, firstTab } of FORBIDDEN_LINKS) {
  test(`a link to a forbidden screen leads the ${role} to ${firstTab}`, async ({
    restaurant,
    openDevice,
  }) => {
    const page = await openDevice(restaurant.getEmail(role));

    for (const path of paths) {
      await page.goto(path);
      await expect(page).toHaveURL(({ pathname }) => pathname === firstTab);
    }
  });
}

test("deactivation locks an open app and clears its saved reads until reactivation", async ({
  restaurant,
  openDevice,
}) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await expect.poll(() => countSavedQueries(waiter)).toBeGreaterThan(0);
  const manager = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(manager, "Team");
  await openTeamMember(manager, restaurant.getEmail("waiter"));

  await getButton(manager, "Deactivate").click();
  await submitSheet(manager, "Deactivate");

  await expect(getText(waiter, "No active staff access")).toBeVisible();
  await expect(waiter.getByText("Demo Restaurant")).toHaveCount(0);
  await expectNoAccessibilityViolations(waiter);
  await expect.poll(() => countSavedQueries(waiter)).toBe(0);

  await getButton(manager, "Reactivate").click();
  await submitSheet(manager, "Reactivate");

  await expect(getTable(waiter, "1")).toBeVisible();
});

test("a manager assigns tables to a waiter and a station to a cook", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Team");

  await openTeamMember(page, restaurant.getEmail("waiter"));
  await getButton(page, /^Tables /).click();
  await page.getByRole("checkbox", { name: "1" }).click();
  await page.getByRole("checkbox", { name: "3" }).click();
  await submitSheet(page, "Save");
  await expect(getButton(page, "Tables 1, 3")).toBeVisible();

  await getButton(page, "Back").click();
  await openTeamMember(page, restaurant.getEmail("kitchen"));
  await getButton(page, /^Stations /).click();
  await page.getByRole("checkbox", { name: "Grill" }).click();
  await submitSheet(page, "Save");
  await expect(getButton(page, "Stations Grill")).toBeVisible();
});
