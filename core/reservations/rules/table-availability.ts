import { sortBy } from "es-toolkit";
import { MINUTE_MS } from "@/core/common/time";
import type { Table } from "@/core/tables/models/table.model";
import { sortTables } from "@/core/tables/rules/table-labels";
import type { Reservation } from "../models/reservation.model";
import { isReservationActive } from "./reservation-status";

/** How long a party is expected to occupy its table. */
const RESERVATION_DURATION_MS = 90 * MINUTE_MS;

/** Returns the other booked or seated reservations whose expected stay overlaps that of `slot`. */
export function findOverlappingReservations(
  slot: Pick<Reservation, "id" | "at">,
  reservations: readonly Reservation[],
): Reservation[] {
  return reservations
    .filter(isReservationActive)
    .filter(({ id, at }) => id !== slot.id && Math.abs(at - slot.at) < RESERVATION_DURATION_MS);
}

/** `reservations` is sorted by time. A late party counts until its expected stay would have ended. */
export function findNextReservation(
  reservations: readonly Reservation[],
  tableId: string,
  now: number,
): Reservation | null {
  const isExpected = ({ status, at }: Reservation): boolean =>
    status === "booked" && now < at + RESERVATION_DURATION_MS;
  return (
    reservations.find((reservation) => reservation.tableId === tableId && isExpected(reservation)) ?? null
  );
}

export interface TableChoice {
  table: Table;
  fitsParty: boolean;
  /** Another party's booking that needs the table during this party's stay. */
  conflictingReservation: Reservation | null;
}

/** Orders the free tables by: large enough, assigned to `reservation`, no conflict, closest in size. */
export function rankFreeTables(
  reservation: Reservation,
  tables: readonly Table[],
  reservations: readonly Reservation[],
  now: number,
): TableChoice[] {
  const expectedReservations = findOverlappingReservations(
    { id: reservation.id, at: now },
    reservations,
  ).filter(({ status }) => status === "booked");
  const conflictsByTableId = new Map(expectedReservations.map((expected) => [expected.tableId, expected]));
  const choices = sortTables(tables.filter(({ currentTabId }) => currentTabId === null)).map((table) => ({
    table,
    fitsParty: table.seats >= reservation.partySize,
    conflictingReservation: conflictsByTableId.get(table.id) ?? null,
  }));
  return sortBy(choices, [
    ({ fitsParty }) => !fitsParty,
    ({ table }) => table.id !== reservation.tableId,
    ({ conflictingReservation }) => conflictingReservation !== null,
    ({ table }) => Math.abs(table.seats - reservation.partySize),
  ]);
}
