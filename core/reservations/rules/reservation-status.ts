import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import type { Reservation } from "../models/reservation.model";

export const NO_SHOW_GRACE_MINUTES = 15;

/** The earliest time at which `reservation` can be marked as a no-show. */
export function getNoShowTime(reservation: Reservation): number {
  return reservation.at + NO_SHOW_GRACE_MINUTES * MINUTE_MS;
}

export function assertIsBooked({ status, name }: Reservation): void {
  if (status !== "booked") throw new RejectionError(`reservations.${status}`, { name });
}

/** True for a party that is expected or has been seated. */
export function isReservationActive({ status }: Reservation): boolean {
  return status === "booked" || status === "seated";
}
