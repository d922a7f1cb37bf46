import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { addMenuItem } from "../support/sample-data";
import { expect, test } from "./fixtures";
import { seatTable } from "./screens/floor";
import { addDish, getDishCard, getDraftTotal } from "./screens/pos";

const LONG_NAME = "Uttapam 10 with onion, tomato, green chilli, coriander and three chutneys";

let waiter: Page;

test.beforeEach(async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => {
    for (const number of range(10, 40)) {
      addMenuItem(transaction, { id: `idli-${number}`, name: `Idli ${number}`, basePrice: 4000 });
      const name = number === 10 ? LONG_NAME : `Uttapam ${number}`;
      addMenuItem(transaction, { id: `uttapam-${number}`, name, basePrice: 9000 });
    }
  });
  waiter = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(waiter, "1");
  await searchDishes("idli");
});

function searchDishes(text: string) {
  return waiter.getByLabel("Search dishes").fill(text);
}

async function getCardBox(name: string) {
  return (await getDishCard(waiter, name).boundingBox())!;
}

test("a card that a search has reused adds the dish that it shows", async () => {
  await searchDishes("uttapam");

  await addDish(waiter, "Uttapam 11");

  await expect(getDraftTotal(waiter)).toContainText("₹90.00");
});

test("a search shows its first result after the grid was scrolled", async () => {
  await getDishCard(waiter, "Idli 10").hover();
  await waiter.mouse.wheel(0, 5000);
  await expect(getDishCard(waiter, "Idli 39")).toBeInViewport();

  await searchDishes("uttapam");

  await expect(getDishCard(waiter, LONG_NAME)).toBeInViewport();
});

test("typing keeps the focus after the grid was scrolled", async () => {
  await getDishCard(waiter, "Idli 10").hover();
  await waiter.mouse.wheel(0, 5000);
  await expect(getDishCard(waiter, "Idli 39")).toBeInViewport();

  await waiter.getByLabel("Search dishes").selectText();
  await waiter.keyboard.type("uttapam", { delay: 50 });

  await expect(waiter.getByLabel("Search dishes")).toHaveValue("uttapam");
});

test("a row grows for a long name, and shrinks when a search replaces it", async () => {
  const { height: shortHeight } = await getCardBox("Idli 10");
  await searchDishes("uttapam");
  const { y, height } = await getCardBox(LONG_NAME);
  expect(height).toBeGreaterThan(shortHeight);
  await expect.poll(async () => (await getCardBox("Uttapam 12")).y).toBeCloseTo(y + height, 0);

  await searchDishes("idli");

  await expect.poll(async () => (await getCardBox("Idli 12")).y).toBeCloseTo(y + shortHeight, 0);
});
