import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { TABLET_VIEWPORT } from "../support/browser";
import { addTickets } from "../support/order-lines";
import { addTable, buildLine, buildTableOrder } from "../support/sample-data";
import { expect, test } from "./fixtures";
import { getButton, getText, openFromHub, openNavigationTab } from "./screens/common";
import { getTable, scrollToLastTable } from "./screens/floor";
import { getTicketCard } from "./screens/kitchen";

/** Presses Tab `pressCount` times. Returns the text of each focused element that belongs to an unfocused screen. */
async function listHiddenTabStops(page: Page, pressCount: number) {
  const hiddenTabStops: string[] = [];
  for (let index = 0; index < pressCount; index += 1) {
    await page.keyboard.press("Tab");
    hiddenTabStops.push(...(await page.locator('[aria-hidden="true"] :focus').allTextContents()));
  }
  return hiddenTabStops;
}

test("a covered Kitchen Display mounts only the cards near its viewport", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.writeDocuments((transaction) => addTickets(transaction, 100));
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Kitchen Display");
  await expect(getTicketCard(page, "Table 0")).toBeVisible();

  await openFromHub(page, "Team");
  await expect(getText(page, "Captain").first()).toBeVisible();
  // The list measures its cards again when the column count changes.
  await page.setViewportSize(TABLET_VIEWPORT);
  await page.waitForTimeout(1000);

  expect(await page.getByTestId("ticket-card").count()).toBeLessThan(40);
});

test("the Floor keeps its rows when a tab opens during a scroll", async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => {
    for (const number of range(7, 61)) addTable(transaction, number);
  });
  const order = buildTableOrder("tab", [buildLine("dal")], "table-60");
  await restaurant.runCommand("waiter", sendOrderCommand, order);
  const page = await openDevice(restaurant.getEmail("waiter"));
  await scrollToLastTable(page, "60");

  // Both happen in the page, so that the press precedes the scroll's end event.
  await getTable(page, "60").evaluate(async (table: HTMLElement) => {
    table.scrollIntoView({ block: "end" });
    await new Promise(requestAnimationFrame);
    table.click();
  });
  await expect(getButton(page, "Pay")).toBeVisible();
  await page.waitForTimeout(500);
  await getButton(page, "Back").click();

  await expect(getTable(page, "60")).toBeInViewport();
});

test("a screen that was covered during a rotation is shown on return", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Team");
  await page.setViewportSize(TABLET_VIEWPORT);
  await expect(getText(page, "Captain").first()).toBeVisible();

  await getButton(page, "Back").click();

  const heading = page.getByRole("heading", { name: "More" });
  await expect
    .poll(() => heading.evaluate((element) => element.checkVisibility({ opacityProperty: true })))
    .toBe(true);
});

test("the Tab key skips a covered screen", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Team");
  await expect(getText(page, "Captain").first()).toBeVisible();

  expect(await listHiddenTabStops(page, 20)).toEqual([]);
});

test("the Tab key skips an unfocused navigation tab", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"));
  await expect(getTable(page, "1")).toBeVisible();
  await openNavigationTab(page, "Orders");
  await expect(getText(page, "No active orders")).toBeVisible();

  expect(await listHiddenTabStops(page, 20)).toEqual([]);
});
