import type { ReservationDetails } from "@/core/reservations/models/reservation.model";

/** The payload of `saveReservationCommand`: four guests named `id`, at 19:00 on 8 January 2027. */
export function buildBooking(id: string, fields: Partial<ReservationDetails> = {}) {
  return {
    id,
    name: id,
    phone: "",
    partySize: 4,
    date: "2027-01-08",
    minuteOfDay: 19 * 60,
    tableId: null,
    note: "",
    ...fields,
  };
}
