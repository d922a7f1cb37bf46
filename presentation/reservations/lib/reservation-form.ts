import {
  getBusinessDate,
  getLocalTime,
  LOCAL_DATE_FORMAT,
  MINUTE_MS,
  type BusinessCalendar,
} from "@/core/common/time";
import type { Reservation, ReservationDetails } from "@/core/reservations/models/reservation.model";

const DEFAULT_PARTY_SIZE = 2;
const DEFAULT_MINUTE_OF_DAY = 19 * 60;
const SLOT_MINUTES = 30;

type WallTime = Pick<ReservationDetails, "date" | "minuteOfDay">;

function getWallTime(timestamp: number, timezone: string): WallTime {
  const localTime = getLocalTime(timestamp, timezone);
  return {
    date: localTime.format(LOCAL_DATE_FORMAT),
    minuteOfDay: localTime.hour() * 60 + localTime.minute(),
  };
}

/** The evening of a future `businessDate`; otherwise the next half hour. */
function suggestWallTime(businessDate: string, now: number, calendar: BusinessCalendar): WallTime {
  if (businessDate > getBusinessDate(now, calendar))
    return { date: businessDate, minuteOfDay: DEFAULT_MINUTE_OF_DAY };
  const minutesToNextSlot = SLOT_MINUTES - (getLocalTime(now, calendar.timezone).minute() % SLOT_MINUTES);
  return getWallTime(now + minutesToNextSlot * MINUTE_MS, calendar.timezone);
}

export function getNewReservationDetails(
  businessDate: string,
  now: number,
  calendar: BusinessCalendar,
): ReservationDetails {
  const wallTime = suggestWallTime(businessDate, now, calendar);
  return { name: "", phone: "", partySize: DEFAULT_PARTY_SIZE, tableId: null, note: "", ...wallTime };
}

export function getStoredReservationDetails(
  { name, partySize, tableId, note, at }: Reservation,
  phone: string,
  timezone: string,
): ReservationDetails {
  return { name, phone, partySize, tableId, note, ...getWallTime(at, timezone) };
}
