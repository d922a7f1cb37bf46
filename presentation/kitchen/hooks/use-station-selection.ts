import { identity } from "es-toolkit";
import { useCallback, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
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

/** Returns the previous array while `stations` has the same names. */
function useStableStations(stations: string[]): string[] {
  return useShallow<string[], string[]>(identity)(stations);
}

/** Each field keeps its identity until its value changes. */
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
  const availableStations = useStableStations(listStations(restaurant.stations, tickets));
  return {
    availableStations,
    assignedStations: useStableStations(resolveSelectedStations(null, assignment, availableStations)),
    selectedStations: useStableStations(resolveSelectedStations(choice, assignment, availableStations)),
    selectStations,
  };
}
