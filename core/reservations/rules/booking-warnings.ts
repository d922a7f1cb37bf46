import { getLocalTime } from "@/core/common/time";
import type { Hours } from "@/core/offers/models/hours.model";
import { isOpenAt } from "@/core/offers/rules/opening-hours";
import type { Table } from "@/core/tables/models/table.model";
import type { Reservation } from "../models/reservation.model";
import { findOverlappingReservations } from "./table-availability";

export type BookingWarning =
  | { kind: "pastTime" | "closed" | "fullyBooked" }
  | { kind: "tableConflict"; reservation: Reservation }
  | { kind: "tableTooSmall"; seats: number };

export type BookingDraft = Pick<Reservation, "id" | "at" | "partySize" | "tableId">;

export interface BookingContext {
  reservations: readonly Reservation[];
  tables: readonly Table[];
  hours: Hours | null;
  timezone: string;
  now: number;
}

/** Warnings are advisory: the server accepts a booking that has any of them. */
export function findBookingWarnings(
  draft: BookingDraft,
  { reservations, tables, hours, timezone, now }: BookingContext,
): BookingWarning[] {
  const table = tables.find(({ id }) => id === draft.tableId);
  const overlappingReservations = findOverlappingReservations(draft, reservations);
  const conflict = table && overlappingReservations.find(({ tableId }) => tableId === table.id);

  const warnings: BookingWarning[] = [];
  if (draft.at < now) warnings.push({ kind: "pastTime" });
  if (!isOpenAt(hours, getLocalTime(draft.at, timezone))) warnings.push({ kind: "closed" });
  if (conflict) warnings.push({ kind: "tableConflict", reservation: conflict });
  if (tables.length > 0 && overlappingReservations.length >= tables.length)
    warnings.push({ kind: "fullyBooked" });
  if (table && table.seats < draft.partySize) warnings.push({ kind: "tableTooSmall", seats: table.seats });
  return warnings;
}
