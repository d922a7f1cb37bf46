import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { MINUTE_MS } from "@/core/common/time";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { updateLine } from "@/core/orders/rules/update-line";
import { staffCollection } from "@/core/staff/models/staff.model";
import { TAP_GUARD_MS } from "@/presentation/kitchen/lib/repeated-tap";
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from "../support/browser";
import { buildOrderLine } from "../support/order-lines";
import { buildLine, buildTableOrder } from "../support/sample-data";
import { installFakePrinter, recordSounds } from "./device-output";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getSheet, getText } from "./screens/common";
import { getTable } from "./screens/floor";
import {
  cookTicket,
  getStationChip,
  getTicketCard,
  getTicketCards,
  pressCardButton,
  selectStation,
} from "./screens/kitchen";
import { listStoredKeys, waitForSavedQueries } from "./screens/network";
import { orderForTable } from "./screens/pos";
import { completePairing, openSettings } from "./screens/settings";

/** Returns a getter for the titles of the cards that have rendered since. React replaces a node's props on render. */
async function trackCardRenders(page: Page) {
  const tracker = await page.evaluateHandle(() => {
    const getProps = (card: Element) =>
      Object.entries(card).find(([key]) => key.startsWith("__reactProps"))?.[1];
    const cards = [...document.querySelectorAll('[data-testid="ticket-card"]')];
    const initialProps = cards.map(getProps);
    return () =>
      cards
        .filter((card, index) => getProps(card) !== initialProps[index])
        .map((card) => card.querySelector('[role="heading"]')?.textContent);
  });
  return () => tracker.evaluate((listRenderedTitles) => listRenderedTitles());
}

test("acceptance 6: a second course is held until it is fired", async ({ restaurant, openDevice }) => {
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  const order = buildTableOrder("tab", [buildLine("tikka"), buildLine("dal", { course: 2 })]);
  await restaurant.runCommand("waiter", sendOrderCommand, order);

  const card = getTicketCard(kitchen, "Dal Makhani");
  await expect(card).toContainText("Held");
  await expect(card.getByRole("timer")).toHaveCount(0);
  await expect(kitchen.getByTestId("all-day-strip")).not.toContainText("Dal Makhani");
  await expectNoAccessibilityViolations(kitchen);

  await pressCardButton(card, "Fire course 2");

  await expect(card).toContainText("Pending");
  await expect(card.getByRole("timer")).toBeVisible();
  await expect(kitchen.getByTestId("all-day-strip")).toContainText("Dal Makhani 1");
});

test("acceptance 7: a grill line from POS appears on the Grill station without a refresh", async ({
  restaurant,
  openDevice,
}) => {
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await selectStation(kitchen, "Grill");
  const getSounds = await recordSounds(kitchen);

  await orderForTable(waiter, "1", ["Paneer Tikka", "Dal Makhani"]);

  await expect(getTicketCards(kitchen)).toHaveText([/Table 1.*Paneer Tikka/]);
  await expect(getTicketCards(kitchen)).not.toContainText("Dal Makhani");
  expect(await getSounds()).toEqual(["bell"]);
});

test("a ready ticket shows and rings on the waiter's Floor until it is recalled", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  const getSounds = await recordSounds(waiter);

  await cookTicket(kitchen, "Butter Naan");
  await expect(getTable(waiter, "1")).toContainText(/ready/i);
  expect(await getSounds()).toEqual(["bell"]);

  await pressCardButton(getTicketCard(kitchen, "Butter Naan"), "Recall");
  await expect(getTable(waiter, "1")).not.toContainText(/ready/i);
});

test("a double tap moves one card one step", async ({ restaurant, openDevice }) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));

  await getTicketCard(kitchen, "Butter Naan").dblclick();
  await expect(getTicketCards(kitchen)).toHaveText([/Preparing.*Butter Naan/, /Pending.*Dal Makhani/]);

  await kitchen.waitForTimeout(TAP_GUARD_MS);
  await getTicketCard(kitchen, "Butter Naan").dblclick();
  await expect(getTicketCards(kitchen).filter({ hasText: /Ready.*Butter Naan/ })).toBeVisible();
  await expect(getTicketCard(kitchen, "Dal Makhani")).toContainText("Pending");
});

test("the recall bar undoes only the lines that the last tap finished", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("tikka"), buildLine("naan")]),
  );
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  await kitchen.getByRole("checkbox", { name: "Paneer Tikka is ready" }).click();
  await cookTicket(kitchen, "Butter Naan");

  await getButton(kitchen.getByTestId("recall-bar"), "Recall").click();

  await expect(kitchen.getByRole("checkbox", { name: "Butter Naan is ready" })).not.toBeChecked();
  await expect(kitchen.getByRole("checkbox", { name: "Paneer Tikka is ready" })).toBeChecked();
});

test("a voided line rings and stays struck out until a cook acknowledges it", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.writeDocuments((transaction) => {
    for (const name of ["Plain", "Cheese", "Onion"]) {
      const modifiers = [{ groupName: "Style", name, priceDelta: 0 }];
      transaction.create(orderLineCollection, buildOrderLine({ id: name, nameSnapshot: "Dosa", modifiers }));
    }
  });
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  const card = getTicketCard(kitchen, "Dosa");
  await expect(card).toBeVisible();
  const getSounds = await recordSounds(kitchen);

  await restaurant.writeDocuments((transaction) =>
    updateLine(transaction, "Cheese", { voided: true, isVoidUnacknowledged: true, reason: "Guest left" }),
  );

  await expect(getText(card, "Cheese")).toHaveCSS("text-decoration-line", "line-through");
  await expect(getText(card, "Onion")).toHaveCSS("text-decoration-line", "none");
  expect(await getSounds()).toEqual(["bell"]);
  await pressCardButton(card, "Acknowledge void");
  await expect(card.getByTestId("ticket-line")).toHaveText([/Onion/, /Plain/]);
});

test("a timer follows the server's clock and marks a late ticket", async ({ restaurant, openDevice }) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));
  restaurant.services.clock.setTime(Date.now() + 25 * MINUTE_MS);

  const kitchen = await openDevice(restaurant.getEmail("kitchen"));

  await expect(kitchen.getByRole("timer")).toHaveText(/^2\d:\d\dLate$/);
});

test("a disconnected display never says that there are no tickets", async ({ restaurant, openDevice }) => {
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  await expect(getText(kitchen, "No tickets")).toBeVisible();

  await kitchen.context().setOffline(true);
  await expect(getText(kitchen, "Not receiving tickets")).toBeVisible();
  await expect(getText(kitchen, "No tickets")).toBeHidden();

  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));
  await kitchen.context().setOffline(false);
  await expect(getTicketCard(kitchen, "Butter Naan")).toBeVisible();
  await expect(getText(kitchen, "Not receiving tickets")).toBeHidden();
});

test("the picker remembers its station until the cook is reassigned", async ({ restaurant, openDevice }) => {
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  await expect(getText(kitchen, "No tickets")).toBeVisible();
  await selectStation(kitchen, "Bar");
  await expect(getStationChip(kitchen, "Bar")).toBeChecked();
  await expect.poll(() => listStoredKeys(kitchen, "DeviceSetting")).not.toHaveLength(0);

  await kitchen.reload();
  await expect(getStationChip(kitchen, "Bar")).toBeChecked();

  await restaurant.writeDocuments((transaction) =>
    transaction.update(staffCollection, restaurant.userIds.kitchen, { stations: ["Grill"] }),
  );
  await expect(getStationChip(kitchen, "Grill")).toBeChecked();
});

test("Print KOT pairs a printer, offers a retry after a failure and marks the second copy", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  const printer = await installFakePrinter(kitchen);
  const card = getTicketCard(kitchen, "Paneer Tikka");

  await pressCardButton(card, "Print KOT");
  await expect(getSheet(kitchen)).toContainText("Pair a printer");
  await completePairing(kitchen, "58 mm");
  await expect(card).toContainText("Sent to printer");

  await printer.setAvailable(false);
  await pressCardButton(card, "Reprint KOT");
  await expect(card).toContainText("Print failed");
  await printer.setAvailable(true);
  await pressCardButton(card, "Print failed. Try again");

  await expect.poll(printer.getPages).toHaveLength(3);
  const [, firstCopy, secondCopy] = await printer.getPages();
  expect(firstCopy).toMatch(/width: 48mm.*Paneer Tikka/s);
  expect(firstCopy).not.toContain("REPRINT");
  expect(secondCopy).toContain("REPRINT");
});

test("the chosen sound is previewed, survives a restart and announces an alert that opens its order", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
  const manager = await openDevice(restaurant.getEmail("manager"));
  const getPreviews = await recordSounds(manager);
  await openSettings(manager);
  await manager.getByRole("radio", { name: "Marimba" }).click();
  expect(await getPreviews()).toEqual(["marimba"]);
  await expectNoAccessibilityViolations(manager);

  await waitForSavedQueries(manager, ["staff"]);
  await manager.goto("/floor");
  const getSounds = await recordSounds(manager);
  await expect(getTable(manager, "1")).toContainText("₹");
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("naan"), buildLine("cola")]),
  );

  await getButton(manager, /^New order · Table 1/).click();
  await expect(manager).toHaveURL("/tab/tab");
  expect(await getSounds()).toEqual(["marimba"]);
});

test("with 200 tickets, neither a clock tick nor one card's move renders another card", async ({
  restaurant,
  openDevice,
}) => {
  const firedAt = Date.now() - MINUTE_MS;
  await restaurant.writeDocuments((transaction) => {
    for (const index of range(200)) {
      const fields = {
        id: `line-${index}`,
        sendId: `send-${index}`,
        tabLabel: String(index),
        firedAt: firedAt + index,
      };
      transaction.create(orderLineCollection, buildOrderLine(fields));
    }
  });
  const kitchen = await openDevice(restaurant.getEmail("kitchen"), { viewport: TABLET_VIEWPORT });
  const card = getTicketCard(kitchen, "Table 0");
  const timer = card.getByRole("timer");
  await waitForSavedQueries(kitchen, ["liveLines", "staff"]);
  await expect(timer).not.toHaveText(await timer.innerText());
  const listRenderedTitles = await trackCardRenders(kitchen);

  await expect(timer).not.toHaveText(await timer.innerText());
  expect(await listRenderedTitles()).toEqual([]);

  await pressCardButton(card, "Start");
  await expect(card).toContainText("Preparing");
  await expect(card).not.toContainText("Sending");
  expect(await listRenderedTitles()).toEqual(["Table 0"]);
  expect(await getTicketCards(kitchen).count()).toBeLessThan(40);
});

test("a card shrinks to its content when the grid changes to one column", async ({
  restaurant,
  openDevice,
}) => {
  const longTicketLines = range(4).map((index) => buildLine("dal", { note: `Note ${index}` }));
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("cola")]));
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", longTicketLines));
  const kitchen = await openDevice(restaurant.getEmail("kitchen"), { viewport: TABLET_VIEWPORT });
  const getCardHeight = async (text: string) => (await getTicketCard(kitchen, text).boundingBox())?.height;
  const rowHeight = (await getCardHeight("Dal Makhani"))!;
  await expect.poll(() => getCardHeight("Cola")).toBe(rowHeight);

  await kitchen.setViewportSize(PHONE_VIEWPORT);

  await expect.poll(() => getCardHeight("Cola")).toBeLessThan(rowHeight);
});
