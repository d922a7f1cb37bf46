import { compact } from "es-toolkit";
import { useIsFocused } from "expo-router";
import { getKitchenEventId } from "@/core/kitchen/rules/line-events";
import { includesStation } from "@/core/kitchen/rules/stations";
import { useLineChanges } from "@/presentation/alerts/hooks/use-line-changes";
import { playSoundForEvents } from "@/presentation/alerts/lib/play-alert-sound";
import { printFiredTickets } from "@/presentation/printing/store/print-jobs.store";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";

/** Plays a sound for each send, fire and void at `stations`, and prints their new tickets if that is enabled. */
export function useTicketArrivals(stations: readonly string[]): void {
  const client = useRestaurantClient();
  const { timezone } = useRestaurant();
  const isFocused = useIsFocused();

  useLineChanges((allChanges) => {
    const changes = allChanges.filter(({ after }) => includesStation(stations, after.station));
    if (isFocused) playSoundForEvents(compact(changes.map(getKitchenEventId)));
    const { printer, printsNewTickets } = useDeviceSettings.getState();
    if (printsNewTickets && printer?.printerId)
      void printFiredTickets(changes, { client, timezone, target: printer });
  });
}
