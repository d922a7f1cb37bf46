import type { Locator } from "@playwright/test";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { staffCollection } from "@/core/staff/models/staff.model";
import { addTable, buildLine, buildTableOrder } from "../support/sample-data";
import { expect, test } from "./fixtures";
import { filterActive, getButton, getText, openNavigationTab } from "./screens/common";
import { getTable } from "./screens/floor";

const NARROW_VIEWPORT = { width: 360, height: 740 };
/** It has the maximum length, and only its end distinguishes it from the next table's. */
const TABLE_LABEL = "Rooftop garden window 12";
const WAITER_NAME = "Senior captain of the rooftop garden section";

async function expectNotTruncated(text: Locator) {
  const hiddenHeight = await text.evaluate(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
  expect(hiddenHeight).toBeLessThan(5);
}

test.beforeEach(async ({ restaurant }) => {
  await restaurant.writeDocuments((transaction) => {
    addTable(transaction, 7, { label: TABLE_LABEL });
    transaction.update(staffCollection, restaurant.userIds.waiter, { name: WAITER_NAME });
  });
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("dal")], "table-7"),
  );
});

test("a waiter's screens show the whole name of a table", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"), { viewport: NARROW_VIEWPORT });
  const tableName = filterActive(page.getByText(TABLE_LABEL));
  await expectNotTruncated(tableName);

  await getTable(page, TABLE_LABEL).click();
  await getButton(page, "Add dishes").waitFor();
  await expectNotTruncated(tableName);

  await getButton(page, "Add dishes").click();
  await getButton(page, "Add Cola").waitFor();
  await expectNotTruncated(tableName);

  await openNavigationTab(page, "Orders");
  await page.getByRole("heading", { name: "Orders", exact: true }).waitFor();
  await expectNotTruncated(tableName);
});

test("a tab's header puts the time before the waiter's name", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"), { viewport: NARROW_VIEWPORT });

  await getTable(page, TABLE_LABEL).click();

  await expect(getText(page, new RegExp(`\\d\\d:\\d\\d · ${WAITER_NAME}$`))).toBeVisible();
});
