import { readFile } from "node:fs/promises";
import { LIMITS } from "@/core/common/limits";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildMenuCsv } from "../support/menu-data";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getText, openFromHub } from "./screens/common";
import { expectDiscardPromptOnBack } from "./screens/forms";
import { getDishRow, getTextField, openMenuTool, previewCsvFile } from "./screens/menu";

test("pasted cells are previewed before they are imported", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Menu");
  await openMenuTool(page, "Import menu");
  await getTextField(page, "Paste cells").fill(
    "Section\tItem\tRate\nMains\tथाली\t₹1,250\n\tButter Naan\t60\n\tPomfret\tAPS",
  );
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Preview").click();

  await expect(page.getByRole("radio")).toHaveText(["New1", "Changed1", "Unreadable1"]);
  await page.getByRole("radio", { name: "Unreadable" }).click();
  await expect(getText(page, "Row 4")).toBeVisible();
  await expect(getText(page, /^“APS” is not one clear price/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  expect(await restaurant.listDocuments(menuItemCollection)).toHaveLength(6);
  await expectDiscardPromptOnBack(page);

  await getButton(page, "Import 2 dishes").click();
  await expect(getDishRow(page, "थाली")).toContainText("₹1,250.00");
  await expect(getDishRow(page, "Butter Naan")).toContainText("₹60.00");
});

test("an exported file has nothing to import", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Menu");
  await expect(getDishRow(page, "Butter Naan")).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), openMenuTool(page, "Export menu")]);
  await previewCsvFile(page, await readFile(await download.path(), "utf8"));

  await expect(page.getByRole("radio")).toHaveText(["Unchanged6"]);
  await expect(getButton(page, "Nothing to import")).toBeDisabled();
});

test("a file past the dish limit is refused before anything is saved", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Menu");
  await previewCsvFile(page, buildMenuCsv(LIMITS.menuItems));
  await expect(getText(page, "A menu can have at most 2000 dishes.")).toBeVisible();
});

test("an interrupted import of 2,000 rows shows progress and can be finished", async ({ openDevice }) => {
  test.slow();
  const restaurant = await EmulatorRestaurant.createEmpty();
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Menu");
  await previewCsvFile(page, buildMenuCsv(LIMITS.menuItems));
  await getButton(page, "Import 2000 dishes").click();
  await expect(getText(page, /^\d+00 of 2000 saved$/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(getText(page, /^The connection dropped/)).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, /^Import \d+ dishes$/).click();
  await page.waitForURL("/menu");

  await expect(getText(page, "2000 dishes")).toBeVisible();
  expect(await restaurant.listDocuments(menuItemCollection)).toHaveLength(LIMITS.menuItems);
});
