import { range } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from "../support/browser";
import { addTable } from "../support/sample-data";
import { expect, test } from "./fixtures";
import { getText } from "./screens/common";
import { getTable, scrollToLastTable } from "./screens/floor";

for (const viewport of [PHONE_VIEWPORT, TABLET_VIEWPORT]) {
  test(`at width ${viewport.width}, a table in an incomplete row is as wide as the first`, async ({
    restaurant,
    openDevice,
  }) => {
    await restaurant.writeDocuments((transaction) => addTable(transaction, 7));
    const waiter = await openDevice(restaurant.getEmail("waiter"));
    await waiter.setViewportSize(viewport);
    const getWidth = async (label: string) => (await getTable(waiter, label).boundingBox())?.width ?? NaN;
    await expect.poll(async () => (await getWidth("7")) - (await getWidth("1"))).toBeCloseTo(0, 0);
  });
}

test("scrolling reaches the last table of the largest floor", async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => {
    for (const number of range(7, LIMITS.tables + 1)) addTable(transaction, number);
  });
  const waiter = await openDevice(restaurant.getEmail("waiter"));

  await scrollToLastTable(waiter, String(LIMITS.tables));

  await expect(getTable(waiter, String(LIMITS.tables))).toContainText("Free");
});

test("choosing an area shows its first table", async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => {
    for (const number of range(7, 60)) addTable(transaction, number, { area: "Garden" });
  });
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await scrollToLastTable(waiter, "59");
  await expect(getTable(waiter, "7")).not.toBeInViewport();

  await getText(waiter, "Garden").click();

  await expect(getTable(waiter, "7")).toBeInViewport();
});
