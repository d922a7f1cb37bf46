import { createQuery, type Filter, type Query } from "@/core/common/query";
import { addDays, getTimestamp, type BusinessCalendar } from "@/core/common/time";
import {
  reservationCollection,
  reservationContactCollection,
  type Reservation,
  type ReservationContact,
} from "../models/reservation.model";

export interface ReservationDayQueries {
  reservations: Query<Reservation>;
  contacts: Query<ReservationContact>;
}

/** The queries for one business day. Only those of the current day (`isToday`) are saved on the device. */
export function getReservationDayQueries(
  businessDate: string,
  { timezone, dayEndHour }: BusinessCalendar,
  isToday: boolean,
): ReservationDayQueries {
  const where: Filter<"at">[] = [
    ["at", ">=", getTimestamp(businessDate, dayEndHour * 60, timezone)],
    ["at", "<", getTimestamp(addDays(businessDate, 1), dayEndHour * 60, timezone)],
  ];
  return {
    reservations: createQuery(reservationCollection, {
      where,
      orderBy: ["at", "asc"],
      storageKey: isToday ? "reservations" : undefined,
    }),
    contacts: createQuery(reservationContactCollection, {
      where,
      storageKey: isToday ? "reservationContacts" : undefined,
    }),
  };
}
