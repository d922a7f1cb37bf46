import { range } from "es-toolkit";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection, tabContactCollection } from "@/core/orders/models/tab.model";
import { addTable, linkStock } from "../support/sample-data";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getSheet,
  getText,
  openNavigationTab,
} from "./screens/common";
import { getTable, seatTable } from "./screens/floor";
import { addDish, getDishCard, getDraftTotal, sendDraft } from "./screens/pos";
import { openTableTab } from "./screens/tab";

test("seating two, adding three dishes and sending takes six taps", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await expect(getTable(waiter, "1")).toBeVisible();
  await expectNoAccessibilityViolations(waiter);
  const buttonNames = ["2 guests", "Add Paneer Tikka", "Add Butter Naan", "Add Cola", "Send"];
  const taps = [getTable(waiter, "1"), ...buttonNames.map((name) => getButton(waiter, name))];

  for (const target of taps) await target.click();

  expect(taps).toHaveLength(6);
  await expect
    .poll(() => restaurant.listDocuments(tabCollection))
    .toMatchObject([{ covers: 2, lineCount: 3 }]);
  await expect(getTable(waiter, "1")).toContainText("₹325.50");
});

test("the dish sheet requires its choice, and sends quantity, course and note", async ({
  restaurant,
  openDevice,
}) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(waiter, "1");
  await waiter.getByLabel("Search dishes").fill("biry");
  await expect(getDishCard(waiter, "Cola")).toHaveCount(0);
  await expectNoAccessibilityViolations(waiter);

  await addDish(waiter, "Chicken Biryani");
  await getButton(waiter, /^Add to order/).click();
  await expect(getSheet(waiter).getByRole("alert")).toHaveText("Required · choose 1");
  await waiter.getByRole("checkbox", { name: /^Full/ }).click();
  await getButton(waiter, "Increase Quantity").click();
  await getButton(waiter, "Increase Course").click();
  await waiter.getByLabel("Kitchen note").fill("No onion");
  await getButton(waiter, "Add to order · ₹600.00").click();
  await sendDraft(waiter);

  const expectedLine = { qty: 2, course: 2, held: true, note: "No onion", modifiers: [{ name: "Full" }] };
  await expect.poll(() => restaurant.listDocuments(orderLineCollection)).toMatchObject([expectedLine]);
});

test("an unsent dish stays with its table, and only there", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(waiter, "1");
  await addDish(waiter, "Sweet Lassi");

  await seatTable(waiter, "2");
  await expect(getDraftTotal(waiter)).toContainText("0 items");
  await waiter.getByRole("radio", { name: "Table 2" }).click();
  await getButton(getSheet(waiter), /^Table 1/).click();
  await expect(getDishCard(waiter, "Sweet Lassi").getByTestId("draft-count")).toHaveText("1");

  await seatTable(waiter, "3");
  await openNavigationTab(waiter, "Floor");
  await openTableTab(waiter, "1");
  await expect(getText(waiter, "1 dish has not been sent to the kitchen.")).toBeVisible();
  await getButton(waiter, "Continue order").click();
  await expect(getDraftTotal(waiter)).toContainText("1 item");
});

test("a takeaway records the customer's name and phone", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await openNavigationTab(waiter, "POS");
  await addDish(waiter, "Dal Makhani");
  await waiter.getByRole("radio", { name: "Takeaway" }).click();
  await sendDraft(waiter);
  await waiter.getByLabel("Customer name").fill("Counter guest");
  await waiter.getByLabel("Phone (optional)").fill("+91 90000 00000");
  await getButton(getSheet(waiter), "Send").click();

  await expect(getText(waiter, "Takeaway · Counter guest")).toBeVisible();
  await expect
    .poll(() => restaurant.listDocuments(tabContactCollection))
    .toMatchObject([{ phone: "+91 90000 00000" }]);
});

test("a dish that sold out in the draft comes back to the waiter while the rest is sent", async ({
  restaurant,
  openDevice,
}) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(waiter, "1");
  await addDish(waiter, "Paneer Tikka");
  await addDish(waiter, "Cola");
  await restaurant.runCommand("manager", setAvailabilityCommand, { itemId: "tikka", available: false });
  await sendDraft(waiter);

  await expect(getText(waiter, /^Table 1: 1 not sent. Paneer Tikka is sold out/)).toBeVisible();
  await expect(getTable(waiter, "1")).toContainText("₹63.00");
});

test("a draft takes no more portions than are in stock", async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 1));
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await openNavigationTab(waiter, "POS");
  await expect(getDishCard(waiter, "Paneer Tikka")).toContainText("1 left");

  await addDish(waiter, "Paneer Tikka");
  await addDish(waiter, "Paneer Tikka");

  await expect(getText(waiter, "1 × Paneer Tikka not added. No more is in stock.")).toBeVisible();
  await expect(getDraftTotal(waiter)).toContainText("₹200.00");
});

test("a double tap on Send does not press the table that appears under it", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.writeDocuments((transaction) =>
    range(7, 15).forEach((number) => addTable(transaction, number)),
  );
  const page = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(page, "1");
  await addDish(page, "Cola");
  await getButton(page, "Send").click({ trial: true });
  const { x, y } = (await getButton(page, "Send").boundingBox())!;

  await page.mouse.click(x + 40, y + 20, { clickCount: 2, delay: 100 });

  await expect(getTable(page, "1")).toContainText("₹63.00");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
