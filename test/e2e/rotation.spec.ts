import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { PHONE_VIEWPORT } from "../support/browser";
import { addMenuItem, buildLine, buildTableOrder } from "../support/sample-data";
import { expect, test } from "./fixtures";
import { getButton, getSheet, getText } from "./screens/common";
import { seatTable } from "./screens/floor";
import { addDish, getDishCard, getDraftTotal } from "./screens/pos";
import { getSheetOption, openTableTab } from "./screens/tab";

/** It is wide enough for the tablet layout. */
const LANDSCAPE_VIEWPORT = { width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width };

async function rotateAndReturn(page: Page) {
  for (const viewport of [LANDSCAPE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(500);
  }
}

test.beforeEach(async ({ restaurant }) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
});

test("a scrolled dish grid keeps its position", async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => {
    for (const number of range(10, 90))
      addMenuItem(transaction, { id: `uttapam-${number}`, name: `Uttapam ${number}`, basePrice: 9000 });
  });
  const page = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(page, "2");
  await getDishCard(page, "Butter Naan").hover();
  await page.mouse.wheel(0, 1200);
  await expect(getDishCard(page, "Uttapam 24")).toBeInViewport();

  await rotateAndReturn(page);

  await expect(getDishCard(page, "Uttapam 24")).toBeInViewport();
});

test("a field in a sheet keeps the focus", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"));
  await openTableTab(page, "1");
  await getButton(page, "Pay").click();
  await page.getByLabel("Cash tendered").fill("500");

  await rotateAndReturn(page);

  await expect(page.getByLabel("Cash tendered")).toBeFocused();
});

test("a half-typed kitchen note survives a rotation", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(page, "2");
  await addDish(page, "Cola");
  await getDraftTotal(page).click();
  await getSheet(page).getByText("Cola", { exact: true }).click();
  await page.getByLabel("Kitchen note").fill("No ice");

  await rotateAndReturn(page);

  await expect(page.getByLabel("Kitchen note")).toHaveValue("No ice");
});

test("the layout follows a rotation once the sheet has closed", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(page, "2");
  await getDraftTotal(page).click();
  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await getButton(getSheet(page), "Close").click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(getText(page, "Order to send")).toBeVisible();
});

test("the Pay sheet shows the payment methods on a phone in landscape", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("waiter"), { viewport: LANDSCAPE_VIEWPORT });
  await openTableTab(page, "1");

  await getButton(page, "Pay").click();

  await expect(getSheetOption(page, "Card")).toBeInViewport({ ratio: 0.9 });
});

test("a sheet opened in landscape fits the portrait width", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"), { viewport: LANDSCAPE_VIEWPORT });
  await openTableTab(page, "1");
  await getButton(page, "Pay").click();

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(getButton(getSheet(page), /^Take .+ cash$/)).toBeInViewport({ ratio: 1 });
});
