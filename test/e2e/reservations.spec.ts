import { tabCollection } from "@/core/orders/models/tab.model";
import { saveReservationCommand } from "@/core/reservations/commands/save-reservation.command";
import { seatReservationCommand } from "@/core/reservations/commands/seat-reservation.command";
import {
  reservationCollection,
  reservationContactCollection,
} from "@/core/reservations/models/reservation.model";
import { parseMumbaiTime } from "../support/sample-offers";
import { buildBooking } from "../support/sample-reservations";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getSheet,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { getTable } from "./screens/floor";
import { fillSheet, submitSheet } from "./screens/forms";
import { waitForSavedQueries } from "./screens/network";
import { getReservationCard, getTableChoices, selectReservationAction } from "./screens/reservations";

test.beforeEach(async ({ restaurant }) => {
  restaurant.services.clock.setTime(parseMumbaiTime("2027-01-08T19:02"));
  const booking = buildBooking("Mehta", { tableId: "table-5", phone: "98200 12345" });
  await restaurant.runCommand("captain", saveReservationCommand, booking);
});

test("acceptance 10: No-show is enabled at 19:16 for a 19:00 booking, and sets the status", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("captain"));
  await openNavigationTab(page, "Reservations");
  await expect(getText(page, "You can mark a no-show from 19:15.")).toBeVisible();
  await expect(getButton(page, "No-show")).toBeDisabled();
  await expectNoAccessibilityViolations(page);

  restaurant.services.clock.setTime(parseMumbaiTime("2027-01-08T19:16"));
  await getButton(page, "No-show").click();

  await expect(getButton(page, "Seat")).toBeHidden();
  await expect
    .poll(() => restaurant.listDocuments(reservationCollection))
    .toMatchObject([{ status: "noShow" }]);
});

test("a waiter's Floor shows a table's next booking", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("waiter"));

  await expect(getTable(page, "5")).toContainText("Booked 19:00");
  await expect(getTable(page, "4")).not.toContainText("Booked");
});

test("a conflicting booking made in another timezone warns, and is saved at the restaurant's time", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("captain"), { timezoneId: "America/New_York" });
  await openNavigationTab(page, "Reservations");
  await expect(getReservationCard(page, "Mehta")).toBeVisible();

  await getButton(page, "Add booking").click();
  await fillSheet(page, { "Guest name": "Rao", Date: "2027-01-08", Time: "20:00" });
  await getButton(page, "Table: Any table").click();
  await getButton(getSheet(page), /^Table 5/).click();
  await expect(getText(page, "Mehta has this table at 19:00.")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await submitSheet(page);

  await expect(getReservationCard(page, "Rao")).toContainText("20:00");
  expect(await restaurant.listDocuments(reservationCollection)).toContainEqual(
    expect.objectContaining({ name: "Rao", at: parseMumbaiTime("2027-01-08T20:00") }),
  );
});

test("a booking moved to another day keeps its phone number and can be cancelled there", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("captain"));
  await openNavigationTab(page, "Reservations");
  await expect(getButton(page, "Call Mehta")).toBeVisible();

  await selectReservationAction(page, "Mehta", "Edit booking");
  await fillSheet(page, { Date: "2027-01-09" });
  await submitSheet(page);
  await expect(getButton(page, "Sat 9 Jan")).toBeVisible();
  expect(await restaurant.listDocuments(reservationContactCollection)).toMatchObject([
    { phone: "98200 12345" },
  ]);

  await selectReservationAction(page, "Mehta", "Cancel booking");
  await expect(getReservationCard(page, "Mehta")).toContainText("Cancelled");
});

test("a captain whose table is taken during seating picks another and reaches POS", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("manager", saveReservationCommand, buildBooking("Rao"));
  const page = await openDevice(restaurant.getEmail("captain"));
  // The manager's command commits while the captain's request is in flight.
  await page.route("**/executeCommands", async (route) => {
    if (route.request().postData()?.includes("table-5")) {
      await restaurant.tryCommand("manager", seatReservationCommand, {
        id: "Rao",
        tableId: "table-5",
        tabId: "tab",
      });
    }
    await route.continue();
  });
  await openNavigationTab(page, "Reservations");
  await getButton(getReservationCard(page, "Mehta"), "Seat").click();

  await getTableChoices(page).first().click();
  await expect(getText(page, "Table 5 has just been taken. Pick another table.")).toBeVisible();
  await getTableChoices(page).filter({ hasText: "Table 6" }).click();

  await page.waitForURL("/pos");
  await openNavigationTab(page, "Floor");
  await expect(getTable(page, "6")).toContainText("4 guests");
});

test("a booking seated offline opens its tab after reconnecting", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("captain"));
  await openNavigationTab(page, "Reservations");
  await getButton(page, "Seat").click();
  await expect(getTableChoices(page)).toHaveCount(6);
  await page.context().setOffline(true);

  await getTableChoices(page).first().click();
  await page.waitForURL("/pos");
  await page.context().setOffline(false);

  await expect
    .poll(() => restaurant.listDocuments(tabCollection))
    .toMatchObject([{ tableId: "table-5", covers: 4 }]);
});

test("a manager who has opened only Home has today's bookings and phone numbers offline", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await waitForSavedQueries(page, ["reservations", "reservationContacts"]);
  await page.context().setOffline(true);

  await openFromHub(page, "Reservations");

  await expect(getButton(page, "Call Mehta")).toBeVisible();
});

test("an invalid phone number shows the expected format", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("captain"));
  await openNavigationTab(page, "Reservations");
  await getButton(page, "Add booking").click();
  await fillSheet(page, { "Guest name": "Rao", "Phone (optional)": "982" });

  await getButton(page, "Save").click();

  await expect(getText(page, "Enter a number like 98200 12345.")).toBeVisible();
});
