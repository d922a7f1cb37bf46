import { createQuery, type Filter, type Query } from "@/core/common/query";
import { addDays, type BusinessCalendar } from "@/core/common/time";
import { getBusinessDayStart } from "@/core/common/date-range";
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
  calendar: BusinessCalendar,
  isToday: boolean,
): ReservationDayQueries {
  const where: Filter<"at">[] = [
    ["at", ">=", getBusinessDayStart(businessDate, calendar)],
    ["at", "<", getBusinessDayStart(addDays(businessDate, 1), calendar)],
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
