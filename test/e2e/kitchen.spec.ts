import { MINUTE_MS } from "@/core/common/time";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { updateLine } from "@/core/orders/rules/update-line";
import { staffCollection } from "@/core/staff/models/staff.model";
import { TAP_GUARD_MS } from "@/presentation/kitchen/lib/repeated-tap";
import { buildOrderLine } from "../support/order-lines";
import { buildLine, buildTableOrder } from "../support/sample-data";
import { recordSounds } from "./device-output";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getText } from "./screens/common";
import { getTable } from "./screens/floor";
import {
  cookTicket,
  getStationChip,
  getTicketCard,
  getTicketCards,
  pressCardButton,
  selectStation,
} from "./screens/kitchen";
import { listStoredKeys } from "./screens/network";
import { orderForTable } from "./screens/pos";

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
