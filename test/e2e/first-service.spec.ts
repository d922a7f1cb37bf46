import { PHONE_VIEWPORT, TABLET_VIEWPORT } from "../support/browser";
import { createTestId } from "../support/sample-data";
import { readSignInCode } from "../support/test-stack";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  filterActive,
  getButton,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { getTable } from "./screens/floor";
import { cookTicket, selectStation } from "./screens/kitchen";
import { fillFirstDish, saveDish } from "./screens/menu";
import { disconnectFromServer, reconnectToServer } from "./screens/network";
import { orderForTable } from "./screens/pos";
import { createRestaurant, requestCode, signInWithMailedCode } from "./screens/sign-in";
import { expectTabPaid, openTableTab, payCash } from "./screens/tab";

for (const [deviceName, viewport] of Object.entries({ phone: PHONE_VIEWPORT, tablet: TABLET_VIEWPORT })) {
  test(`a new owner takes one table from sign-in to paid, on a ${deviceName}`, async ({ openDevice }) => {
    const owner = await openDevice(null, { viewport });
    await signInWithMailedCode(owner, `${createTestId()}@example.com`);
    await createRestaurant(owner, "First Service");

    await test.step("add a table and a grill dish", async () => {
      await openFromHub(owner, "Tables");
      await getButton(owner, "Add tables").click();
      await getButton(owner, "Save").click();
      await expect(owner.getByRole("dialog")).toHaveCount(0);
      await expectNoAccessibilityViolations(owner);
      await getButton(owner, "Back").click();
      await expectNoAccessibilityViolations(owner);
      await openFromHub(owner, "Menu");
      await fillFirstDish(owner, {
        name: "Seekh Kebab",
        price: "200",
        category: "Tandoor",
        station: "Grill",
      });
      await saveDish(owner);
      await getButton(owner, "Back").click();
    });

    await test.step("send it, and cook it in a second window", async () => {
      const kitchen = await owner.context().newPage();
      await kitchen.goto("/kitchen");
      await selectStation(kitchen, "Grill");
      await orderForTable(owner, "1", ["Seekh Kebab"]);
      await cookTicket(kitchen, "Seekh Kebab");
      await expect(getTable(owner, "1")).toContainText("1 ready");
    });

    await test.step("serve it and take cash", async () => {
      await openTableTab(owner, "1");
      await getButton(owner, /served/i)
        .first()
        .click();
      await expect(getText(owner, "Served")).toBeVisible();
      await payCash(owner, "500");
      await expectTabPaid(owner);
      await expect(filterActive(owner.getByText("₹290.00")).first()).toBeVisible();
      await getButton(owner, "Back").click();
    });

    await expect(getTable(owner, "1")).toContainText("Free");
    await openNavigationTab(owner, "Home");
    await expect(owner.getByTestId("home-revenue")).toContainText("₹210.00");
  });
}

test("a wrong code shows an inline error, and the right one then signs in", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(null);
  const email = restaurant.getEmail("waiter");
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(email);

  await page.getByLabel("6-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("That code is not right");
  await expectNoAccessibilityViolations(page);
  await page.getByLabel("6-digit code").fill(code);
  await expect(page).toHaveURL("/floor");
});

test("the dismiss key returns from the code step to the address", async ({ openDevice }) => {
  const page = await openDevice(null);
  await requestCode(page, `${createTestId()}@example.com`);
  await page.keyboard.press("Escape");
  await expect(page.getByLabel("E-mail address")).toHaveValue(/@example\.com$/);
});

test("an unreachable server shows an inline error with a retry", async ({ openDevice }) => {
  const page = await openDevice(null);
  await disconnectFromServer(page);
  await page.getByLabel("E-mail address").fill(`${createTestId()}@example.com`);
  await getButton(page, "Send code").click();
  await expect(page.getByRole("alert")).toContainText("Couldn’t reach the server");
  await expectNoAccessibilityViolations(page);

  await reconnectToServer(page);
  await getButton(page, "Try again").click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
});
