import { beforeEach, describe, expect, test } from "vitest";
import { evaluateQuery } from "@/core/common/query";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { cancelReservationCommand } from "@/core/reservations/commands/cancel-reservation.command";
import { markNoShowCommand } from "@/core/reservations/commands/mark-no-show.command";
import { restoreReservationCommand } from "@/core/reservations/commands/restore-reservation.command";
import { saveReservationCommand } from "@/core/reservations/commands/save-reservation.command";
import { seatReservationCommand } from "@/core/reservations/commands/seat-reservation.command";
import {
  reservationCollection,
  reservationContactCollection,
  type ReservationDetails,
} from "@/core/reservations/models/reservation.model";
import { getReservationDayQueries } from "@/core/reservations/queries/reservation.queries";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { parseMumbaiTime } from "../../support/sample-offers";
import { buildBooking } from "../../support/sample-reservations";

const BOOKING_KEY = { id: "Mehta" };

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
  saveBooking();
});

function saveBooking(fields: Partial<ReservationDetails> = {}) {
  restaurant.runCommand("captain", saveReservationCommand, buildBooking(BOOKING_KEY.id, fields));
}

function seatBooking(tableId = "table-5") {
  restaurant.runCommand("captain", seatReservationCommand, {
    ...BOOKING_KEY,
    tableId,
    tabId: `${tableId}-tab`,
  });
}

function markNoShowAt(time: string) {
  restaurant.now = parseMumbaiTime(`2027-01-08T${time}`);
  restaurant.runCommand("captain", markNoShowCommand, BOOKING_KEY);
}

function cancelBooking() {
  restaurant.runCommand("captain", cancelReservationCommand, BOOKING_KEY);
}

function restoreBooking() {
  restaurant.runCommand("captain", restoreReservationCommand, BOOKING_KEY);
}

function getBooking() {
  return restaurant.getDocument(reservationCollection, BOOKING_KEY.id);
}

function countBookingsOn(businessDate: string) {
  const calendar = restaurant.getDocument(restaurantCollection, restaurant.id);
  const queries = getReservationDayQueries(businessDate, calendar, false);
  return evaluateQuery(queries.reservations, restaurant.listDocuments(reservationCollection)).length;
}

describe("saving", () => {
  test("the phone number is stored apart from the reservation", () => {
    saveBooking({ phone: "98200 12345" });

    expect(JSON.stringify(getBooking())).not.toContain("98200 12345");
    expect(restaurant.listDocuments(reservationContactCollection)).toMatchObject([{ phone: "98200 12345" }]);
  });

  test("clearing the phone number deletes the contact", () => {
    saveBooking({ phone: "98200 12345" });

    saveBooking({ phone: "" });

    expect(restaurant.listDocuments(reservationContactCollection)).toEqual([]);
  });

  test("a booking at 00:30 is listed under the previous business day", () => {
    saveBooking({ date: "2027-01-09", minuteOfDay: 30 });

    expect(["2027-01-08", "2027-01-09"].map(countBookingsOn)).toEqual([1, 0]);
  });

  test("a booking made in winter for a date in daylight saving time keeps its wall-clock time", () => {
    restaurant = new MemoryRestaurant({ timezone: "America/New_York" });

    saveBooking({ date: "2027-03-14" });

    expect(getBooking().at).toBe(Date.parse("2027-03-14T19:00-04:00"));
  });

  test.each(["2027-01-07", "2072-01-08"])("a booking for %s is rejected as out of range", (date) => {
    expect(() => saveBooking({ date })).toThrow("reservations.dateOutOfRange");
  });

  test("a booking for a deleted table is kept with no table", () => {
    saveBooking({ tableId: "deleted-table", partySize: 6 });

    expect(getBooking()).toMatchObject({ tableId: null, partySize: 6 });
  });
});

describe("seating", () => {
  test("it opens a tab with the party's size", () => {
    seatBooking();

    expect(getBooking()).toMatchObject({ status: "seated", tableId: "table-5" });
    expect(restaurant.listDocuments(tabCollection)).toMatchObject([
      { state: "open", tableId: "table-5", covers: 4 },
    ]);
  });

  test("an occupied table is rejected", () => {
    restaurant.runCommand("waiter", openTableCommand, { tabId: "walk-in", tableId: "table-5", covers: 2 });

    expect(() => seatBooking()).toThrow("reservations.tableOccupied");
  });

  test("a cancelled booking cannot be seated", () => {
    cancelBooking();

    expect(() => seatBooking()).toThrow("reservations.cancelled");
  });

  test.each([
    ["seated again", () => seatBooking("table-6")],
    ["edited", () => saveBooking()],
    ["cancelled", cancelBooking],
    ["restored", restoreBooking],
    ["marked as a no-show", () => markNoShowAt("19:30")],
  ])("a seated booking cannot be %s", (_description, runStaleCommand) => {
    seatBooking();

    expect(runStaleCommand).toThrow("reservations.seated");
  });
});

describe("no-show", () => {
  test("it is rejected one second before the grace period ends", () => {
    expect(() => markNoShowAt("19:14:59")).toThrow("reservations.tooEarlyForNoShow");
  });

  test("it is accepted 15 minutes after the booking's time", () => {
    markNoShowAt("19:15:00");

    expect(getBooking().status).toBe("noShow");
  });

  test("a device clock that runs ahead cannot mark it early", () => {
    const issuedAt = parseMumbaiTime("2027-01-08T19:30");

    expect(() => restaurant.runCommand("captain", markNoShowCommand, BOOKING_KEY, issuedAt)).toThrow(
      "reservations.tooEarlyForNoShow",
    );
  });

  test("a restored no-show can be seated", () => {
    markNoShowAt("19:20");

    restoreBooking();
    seatBooking();

    expect(getBooking().status).toBe("seated");
  });
});
