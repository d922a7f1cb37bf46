import { kebabCase } from "es-toolkit";
import { HOUR_MS, MINUTE_MS } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { reservationCollection } from "@/core/reservations/models/reservation.model";

const SLOT_MS = 30 * MINUTE_MS;

const DEMO_RESERVATIONS = [
  { name: "Anita Mehta", partySize: 4, tableId: "table-6", note: "Birthday", offsetHours: 0 },
  { name: "Farhan Ali", partySize: 2, tableId: null, note: "", offsetHours: 0.5 },
  { name: "Kavya Rao", partySize: 6, tableId: "table-8", note: "High chair", offsetHours: 1.5 },
  { name: "Joseph Thomas", partySize: 5, tableId: "table-16", note: "", offsetHours: 24 },
];

/** Books tables from the next half hour after `now`. */
export function createDemoReservations(transaction: Transaction, now: number): void {
  const nextSlot = Math.ceil(now / SLOT_MS) * SLOT_MS;
  for (const { offsetHours, ...details } of DEMO_RESERVATIONS) {
    transaction.create(reservationCollection, {
      ...details,
      id: kebabCase(details.name),
      at: nextSlot + offsetHours * HOUR_MS,
      status: "booked",
    });
  }
}
