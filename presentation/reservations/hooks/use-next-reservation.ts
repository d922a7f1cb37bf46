import type { Query } from "@/core/common/query";
import { getBusinessDate, MINUTE_MS, type BusinessCalendar } from "@/core/common/time";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import { getReservationDayQueries } from "@/core/reservations/queries/reservation.queries";
import { findNextReservation } from "@/core/reservations/rules/table-availability";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";

/** Every UTC offset is a multiple of 15 minutes, so a business day always starts on such a boundary. */
const CLOCK_PRECISION_MS = 15 * MINUTE_MS;

let cachedEntry: { now: number; calendar: BusinessCalendar; query: Query<Reservation> } | null = null;

/** Timezone conversion is slow, and every table card passes the same arguments, so the last result is cached. */
function getTodayQuery(now: number, calendar: BusinessCalendar): Query<Reservation> {
  if (cachedEntry?.now !== now || cachedEntry.calendar !== calendar) {
    const { reservations } = getReservationDayQueries(getBusinessDate(now, calendar), calendar, true);
    cachedEntry = { now, calendar, query: reservations };
  }
  return cachedEntry.query;
}

/** The table's next booking today. All callers share one listener. */
export function useNextReservation(tableId: string): Reservation | null {
  const now = useNow(CLOCK_PRECISION_MS);
  const query = getTodayQuery(now, useRestaurant());
  return useLiveValue(query, ({ documents }) => findNextReservation(documents, tableId, now));
}
