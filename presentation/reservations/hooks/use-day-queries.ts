import { useMemo } from "react";
import {
  getReservationDayQueries,
  type ReservationDayQueries,
} from "@/core/reservations/queries/reservation.queries";
import { useBusinessDate, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";

/** Returns the reservation queries of `businessDate`, which defaults to today. */
export function useDayQueries(businessDate?: string): ReservationDayQueries {
  const restaurant = useRestaurant();
  const today = useBusinessDate();
  const date = businessDate ?? today;
  return useMemo(() => getReservationDayQueries(date, restaurant, date === today), [date, restaurant, today]);
}
