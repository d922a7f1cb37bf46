import { PNG } from "pngjs";
import { receiptCollection } from "@/core/common/receipt";
import { savePriceRuleCommand } from "@/core/offers/commands/save-price-rule.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { HAPPY_HOUR_RULE, parseMumbaiTime } from "../support/sample-offers";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  filterActive,
  getButton,
  getSheet,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { seatTable } from "./screens/floor";
import { fillSheet, selectRadio, submitSheet } from "./screens/forms";
import { addDish, getDishCard, getDraftTotal, orderForTable } from "./screens/pos";
import { openTableTab } from "./screens/tab";

test("acceptance 3: a ₹200 dish added at 18:00 under a 20% happy hour reads ₹160", async ({
  restaurant,
  openDevice,
}) => {
  restaurant.services.clock.setTime(parseMumbaiTime("2027-01-08T18:00"));
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Offers & Hours");
  await getButton(page, "Add offer").click();
  await fillSheet(page, { Name: "Happy hour", "Discount (%)": "20", From: "17:00", Until: "19:00" });
  await getButton(page, /^Applies to/).click();
  await page.getByRole("checkbox", { name: "Paneer Tikka" }).click();
  await getButton(page, "Done").click();
  await expectNoAccessibilityViolations(page);
  await submitSheet(page);
  await expect(page.getByTestId("price-rule")).toContainText("On now");
  await getButton(page, "Back").click();

  await orderForTable(page, "1", ["Paneer Tikka"]);

  await openTableTab(page, "1");
  await expect(filterActive(page.getByTestId("tab-line"))).toContainText("₹160.00");
  await expect
    .poll(() => restaurant.listDocuments(orderLineCollection))
    .toMatchObject([{ unitPrice: 16_000 }]);
});

test("POS on a device in another timezone starts and ends an offer at the restaurant's time", async ({
  restaurant,
  openDevice,
}) => {
  const { clock } = restaurant.services;
  clock.setTime(parseMumbaiTime("2027-01-08T16:30"));
  await restaurant.runCommand("manager", savePriceRuleCommand, HAPPY_HOUR_RULE);
  const page = await openDevice(restaurant.getEmail("waiter"), { timezoneId: "America/New_York" });
  await openNavigationTab(page, "POS");
  const prices = getDishCard(page, "Paneer Tikka").getByText("₹");
  await expect(prices).toHaveText(["₹200.00"]);

  clock.setTime(parseMumbaiTime("2027-01-08T17:00"));
  await expect(prices).toHaveText(["₹200.00", "₹160.00"]);
  await expect(prices.first()).toHaveCSS("text-decoration-line", "line-through");

  clock.setTime(parseMumbaiTime("2027-01-08T19:00"));
  await expect(prices).toHaveText(["₹200.00"]);
});

test("a draft line names the offer that lowers its price", async ({ restaurant, openDevice }) => {
  restaurant.services.clock.setTime(parseMumbaiTime("2027-01-08T18:00"));
  await restaurant.runCommand("manager", savePriceRuleCommand, HAPPY_HOUR_RULE);
  const page = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(page, "1");
  await addDish(page, "Paneer Tikka");

  await getDraftTotal(page).click();

  await expect(page.getByTestId("draft-line")).toContainText(/₹160\.00.*Happy hour/);
});

test("between lunch and dinner hours, a waiter cannot send and a manager's override is logged", async ({
  restaurant,
  openDevice,
}) => {
  restaurant.services.clock.setTime(parseMumbaiTime("2027-01-08T16:00"));
  const manager = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(manager, "Offers & Hours");
  await selectRadio(manager, "Hours");
  await getButton(manager, "Set hours").click();
  await fillSheet(manager, { From: "12:00", Until: "15:00" });
  await getButton(manager, "Add more hours").click();
  await expect(getSheet(manager).getByLabel("Until")).toHaveCount(2);
  await fillSheet(manager, { From: "19:00", Until: "23:00" });
  await submitSheet(manager);
  await expectNoAccessibilityViolations(manager);
  await getButton(manager, "Back").click();

  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(waiter, "1");
  await expect(getText(waiter, /^The restaurant is closed now/)).toBeVisible();
  await addDish(waiter, "Cola");
  await expect(getButton(waiter, "Send")).toBeDisabled();

  await seatTable(manager, "2");
  await addDish(manager, "Cola");
  await getButton(manager, "Send anyway").click();
  await expect
    .poll(() => restaurant.listDocuments(receiptCollection))
    .toContainEqual(expect.objectContaining({ type: "pos.sendOrder", isAudited: true }));
});

test("a closed date closes the restaurant until it is removed", async ({ restaurant, openDevice }) => {
  restaurant.services.clock.setTime(parseMumbaiTime("2027-01-08T13:00"));
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Offers & Hours");
  await selectRadio(page, "Hours");

  await getButton(page, "Add closed dates").click();
  await fillSheet(page, { "First day": "2027-01-08", "Last day": "2027-01-10" });
  await submitSheet(page);
  await expect(getText(page, /^Closed now/)).toBeVisible();

  await getButton(page, "Reopen 8 Jan 2027 – 10 Jan 2027").click();
  await expect(getText(page, /^Closed now/)).toBeHidden();
});

test("a manager adds two promo pictures and reorders them", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Offers & Hours");
  await selectRadio(page, "Promos");
  const buffer = PNG.sync.write(new PNG({ width: 64, height: 32 }));

  for (const title of ["Sunday brunch", "Diwali thali"]) {
    await getButton(page, "Add promo").click();
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, "Choose image").click();
    await (await fileChooser).setFiles({ name: "promo.png", mimeType: "image/png", buffer });
    await expect(getButton(page, "Remove")).toBeVisible();
    await fillSheet(page, { Title: title });
    await submitSheet(page);
  }
  await getButton(page, "Move Diwali thali up").click();

  await expect(getButton(page, "Move Diwali thali up")).toBeDisabled();
  await expect(page.getByRole("img", { name: "Diwali thali" }).last()).toHaveJSProperty("naturalWidth", 64);
  await expectNoAccessibilityViolations(page);
});

test("an invalid picker has the border of an invalid text field", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Offers & Hours");
  await getButton(page, "Add offer").click();

  await getButton(page, "Save").click();

  const dangerColor = "rgb(185, 28, 28)";
  await expect(page.getByLabel("Discount (%)")).toHaveCSS("border-color", dangerColor);
  await expect(getButton(page, /^Applies to/)).toHaveCSS("border-color", dangerColor);
});
