import { deviceCollection } from "@/core/kitchen/models/device.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { inviteStaffProcedure } from "@/core/staff/procedures/team.procedures";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildLine, buildTableOrder, createTestId } from "../support/sample-data";
import { readAccount } from "../support/test-users";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { getTable } from "./screens/floor";
import { expectDiscardPromptOnBack, submitSheet } from "./screens/forms";
import { createRestaurant } from "./screens/sign-in";
import { expectNavigationTabs } from "./screens/team";

test("the owner edits the details of a restaurant whose currency is locked", async ({ openDevice }) => {
  const restaurant = await EmulatorRestaurant.createEmpty({ hasSales: true });
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Restaurant");
  await expect(getButton(page, /^Currency/)).toBeDisabled();
  await expectNoAccessibilityViolations(page);

  await page.getByLabel("Restaurant name").fill("Tiffin Room");
  await page.getByLabel("Tax %").fill("12.5");
  await getButton(page, /^Business day ends at/).click();
  await getButton(page, "02:00").click();
  await getButton(page, "Save").click();

  await expect(page.getByText("Details saved")).toBeVisible();
  await expect(page.getByLabel("Restaurant name")).toHaveValue("Tiffin Room");
  expect(await restaurant.getDocument(restaurantCollection, restaurant.id)).toMatchObject({
    name: "Tiffin Room",
    taxPct: 12.5,
    dayEndHour: 2,
  });
});

test("an open Floor keeps updating after the restaurant is renamed", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"));
  await expect(getTable(page, "1")).toContainText("Free");

  await restaurant.writeDocuments((transaction) =>
    transaction.update(restaurantCollection, restaurant.id, { name: "Tiffin Room" }),
  );
  await restaurant.runCommand("captain", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));

  await expect(getTable(page, "1")).toContainText("₹210");
});

test("the owner transfers the restaurant and loses the owner's actions", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Restaurant");

  await getButton(page, /^Transfer ownership /).click();
  await getButton(page, /^New owner/).click();
  await getButton(page, /^Captain /).click();
  await page.getByLabel("to confirm").fill("Demo Restaurant");
  await submitSheet(page, "Transfer ownership");

  await expect(page).toHaveURL("/home");
  await openFromHub(page, "Restaurant");
  await expect(page.getByLabel("Restaurant name")).toBeVisible();
  await expect(getButton(page, /^Delete restaurant /)).toHaveCount(0);
  expect(await restaurant.getDocument(restaurantCollection, restaurant.id)).toMatchObject({
    ownerIds: [restaurant.userIds.captain],
  });
});

test("the owner deletes the restaurant by typing its name", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Restaurant");
  await getButton(page, /^Delete restaurant /).click();

  await page.getByLabel("to confirm").fill("Demo");
  await getButton(page, "Delete restaurant").click();
  await expect(page.getByRole("alert")).toContainText("doesn’t match");
  await page.getByLabel("to confirm").fill("Demo Restaurant");
  await getButton(page, "Delete restaurant").click();

  await expect(getButton(page, "Create restaurant")).toBeVisible();
});

test("the Plan screen upgrades to Pro", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Plan");
  await expect(page.getByRole("group", { name: "Free" })).toContainText("Your plan");
  await getButton(page, "Restore purchase").click();
  await expect(page.getByRole("alert")).toContainText("no purchase to restore");
  await expectNoAccessibilityViolations(page);

  await getButton(page, "Upgrade to Pro").click();

  await expect(page.getByRole("group", { name: "Pro" })).toContainText("Your plan");
});

test("an owner upgrades, adds a second restaurant and switches back", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  const openSwitcher = async () => {
    await getButton(page, "Settings").click();
    await getButton(page, /^Your restaurants /).click();
  };
  const listPushTokens = async () =>
    (await restaurant.listDocuments(deviceCollection)).map(({ pushToken }) => pushToken);
  await expect.poll(listPushTokens).toEqual([expect.stringMatching(/^local-/)]);

  await openSwitcher();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Add a restaurant").click();
  await getButton(page, "Upgrade to Pro").click();
  await page.getByLabel("Restaurant name").fill("Tiffin");
  await expectDiscardPromptOnBack(page);
  await createRestaurant(page, "Tiffin Room");
  await openNavigationTab(page, "More");
  await expect(getText(page, "Tiffin Room")).toBeVisible();
  await expect.poll(listPushTokens).toEqual([""]);

  await openSwitcher();
  await getButton(page, /^Demo Restaurant /).click();
  await openNavigationTab(page, "Floor");
  await expect(getTable(page, "1")).toBeVisible();
});

test("someone who loses their current restaurant picks among their others", async ({
  restaurant,
  openDevice,
}) => {
  const email = restaurant.getEmail("waiter");
  for (const name of ["Tiffin Room", "Chai Stop"]) {
    const otherRestaurant = await EmulatorRestaurant.createEmpty({ name });
    await otherRestaurant.runProcedure("owner", inviteStaffProcedure, {
      invitationId: createTestId(),
      email,
      name: "Asha",
      role: "captain",
    });
  }
  await restaurant.runCommand("manager", deactivateStaffCommand, { staffId: restaurant.userIds.waiter });
  const page = await openDevice(email);

  await getButton(page, /^Chai Stop /).click();

  await expectNavigationTabs(page, ["Floor", "POS", "Orders", "Reservations"]);
});

test("a waiter deletes their account and is signed out", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"));
  await getButton(page, "Settings").click();

  await getButton(page, "Delete my account").click();
  await submitSheet(page, "Delete my account");

  await expect(page).toHaveURL("/sign-in");
  expect(await readAccount(restaurant.userIds.waiter)).toBeNull();
});
