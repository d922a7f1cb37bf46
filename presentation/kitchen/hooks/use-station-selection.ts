import { useCallback, useMemo } from "react";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { createStationChoice, listStations, resolveSelectedStations } from "@/core/kitchen/rules/stations";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import { useSaveSetting } from "@/presentation/settings/hooks/use-save-setting";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { useActor, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";

export interface StationSelection {
  availableStations: string[];
  assignedStations: string[];
  /** Empty for the all-stations view. */
  selectedStations: string[];
  selectStations: (stations: string[]) => void;
}

export function useStationSelection(tickets: readonly Ticket[]): StationSelection {
  const restaurant = useRestaurant();
  const actor = useActor();
  const saveSetting = useSaveSetting();
  const choice = useDeviceSettings(({ stationChoice }) => stationChoice);
  const staff = useDocuments(staffQuery).find(({ id }) => id === actor.id);
  const assignment = useMemo(
    () => staff ?? { id: actor.id, restaurantId: restaurant.id, stations: [] },
    [actor.id, restaurant.id, staff],
  );
  const selectStations = useCallback(
    (stations: string[]) => saveSetting("stationChoice", createStationChoice(assignment, stations)),
    [assignment, saveSetting],
  );
  const availableStations = listStations(restaurant.stations, tickets);
  return {
    availableStations,
    assignedStations: resolveSelectedStations(null, assignment, availableStations),
    selectedStations: resolveSelectedStations(choice, assignment, availableStations),
    selectStations,
  };
}
