import { describe, expect, test } from "vitest";
import { DEFAULT_HOURS } from "@/core/offers/rules/weekly-hours";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import { findBookingWarnings, type BookingContext } from "@/core/reservations/rules/booking-warnings";
import { findNextReservation, rankFreeTables } from "@/core/reservations/rules/table-availability";
import { tableCollection } from "@/core/tables/models/table.model";
import { parseMumbaiTime } from "../../support/sample-offers";

function parseTime(time: string) {
  return parseMumbaiTime(`2027-01-08T${time}`);
}

function buildTable(seats: number, currentTabId: string | null = null) {
  return tableCollection.schema.parse({
    id: `seats-${seats}`,
    label: String(seats),
    seats,
    qrToken: "",
    currentTabId,
  });
}

function buildReservation(time: string, fields: Partial<Reservation> = {}): Reservation {
  return {
    id: time,
    name: "Mehta",
    partySize: 4,
    at: parseTime(time),
    status: "booked",
    tableId: "seats-4",
    note: "",
    ...fields,
  };
}

const TABLES = [buildTable(2), buildTable(3), buildTable(4), buildTable(5, "tab"), buildTable(8)];

describe("rankFreeTables", () => {
  function rankTableSizes(tableId: string | null, otherReservations: Reservation[] = []) {
    const reservation = buildReservation("19:00", { tableId });
    return rankFreeTables(reservation, TABLES, [reservation, ...otherReservations], reservation.at).map(
      ({ table }) => table.seats,
    );
  }

  test("it lists the free tables that fit first, each group closest in size first", () => {
    expect(rankTableSizes(null)).toEqual([4, 8, 3, 2]);
  });

  test("the assigned table precedes a closer fit", () => {
    expect(rankTableSizes("seats-8")).toEqual([8, 4, 3, 2]);
  });

  test("a table that another party has booked soon follows the other tables that fit", () => {
    expect(rankTableSizes(null, [buildReservation("19:30")])).toEqual([8, 4, 3, 2]);
  });
});

describe("findNextReservation", () => {
  test.each([
    ["13:20", "13:00"],
    ["14:30", "19:00"],
  ])("at %s, with unseated bookings for 13:00 and 19:00, it returns %s", (time, expectedId) => {
    const reservations = [buildReservation("13:00"), buildReservation("19:00")];

    expect(findNextReservation(reservations, "seats-4", parseTime(time))?.id).toBe(expectedId);
  });

  test.each<Partial<Reservation>>([{ status: "seated" }, { status: "cancelled" }, { tableId: "seats-8" }])(
    "it ignores a booking with %j",
    (fields) => {
      expect(
        findNextReservation([buildReservation("19:00", fields)], "seats-4", parseTime("18:00")),
      ).toBeNull();
    },
  );
});

describe("findBookingWarnings", () => {
  function listWarningKinds(context: Partial<BookingContext>, fields: Partial<Reservation> = {}) {
    const defaults = {
      reservations: [],
      tables: TABLES,
      hours: null,
      timezone: "Asia/Kolkata",
      now: parseTime("12:00"),
    };
    return findBookingWarnings(buildReservation("19:00", fields), { ...defaults, ...context }).map(
      ({ kind }) => kind,
    );
  }

  test.each([
    ["17:30", []],
    ["17:31", ["tableConflict"]],
    ["20:29", ["tableConflict"]],
    ["20:30", []],
  ])("a booking for 19:00 on a table booked for %s gives %j", (time, expectedKinds) => {
    expect(listWarningKinds({ reservations: [buildReservation(time)] })).toEqual(expectedKinds);
  });

  test("an edited booking does not conflict with itself", () => {
    expect(listWarningKinds({ reservations: [buildReservation("19:00")] })).toEqual([]);
  });

  test("a cancelled booking does not conflict", () => {
    expect(listWarningKinds({ reservations: [buildReservation("19:30", { status: "cancelled" })] })).toEqual(
      [],
    );
  });

  test("it warns when overlapping bookings need every table", () => {
    const context = { tables: [buildTable(4)], reservations: [buildReservation("19:30", { tableId: null })] };

    expect(listWarningKinds(context, { tableId: null })).toEqual(["fullyBooked"]);
  });

  test("it warns about a closed date", () => {
    expect(listWarningKinds({ hours: { ...DEFAULT_HOURS, closedDates: ["2027-01-08"] } })).toEqual([
      "closed",
    ]);
  });

  test("it warns about a party larger than its table", () => {
    expect(listWarningKinds({}, { partySize: 5 })).toEqual(["tableTooSmall"]);
  });

  test("it warns about a time that has passed", () => {
    expect(listWarningKinds({ now: parseTime("19:01") })).toEqual(["pastTime"]);
  });
});
