import { noop } from "es-toolkit";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { useDayQueries } from "../hooks/use-day-queries";

/** Keeps today's bookings and phone numbers saved on the device, also if Reservations is never opened. */
export function TodayReservationsListener(): null {
  const { reservations, contacts } = useDayQueries();
  useLiveValue(reservations, noop);
  useLiveValue(contacts, noop);
  return null;
}
