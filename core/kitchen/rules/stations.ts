import { uniq } from "es-toolkit";
import { z } from "zod";
import type { Staff } from "@/core/staff/models/staff.model";

export const stationChoiceSchema = z.object({ assignmentKey: z.string(), stations: z.array(z.string()) });
export type StationChoice = z.infer<typeof stationChoiceSchema>;

type Assignment = Pick<Staff, "id" | "restaurantId" | "stations">;

/** An empty `stations` selects every station. */
export function includesStation(stations: readonly string[], station: string): boolean {
  return stations.length === 0 || stations.includes(station);
}

/** The restaurant's stations, then any removed station that still has a ticket. */
export function listStations(
  restaurantStations: readonly string[],
  tickets: readonly { station: string }[],
): string[] {
  return uniq([...restaurantStations, ...tickets.map(({ station }) => station)]);
}

function getAssignmentKey({ restaurantId, id, stations }: Assignment): string {
  return JSON.stringify([restaurantId, id, stations]);
}

export function createStationChoice(assignment: Assignment, stations: string[]): StationChoice {
  return { assignmentKey: getAssignmentKey(assignment), stations };
}

/** `choice` applies until the assignment changes or a chosen station is gone. Then the assignment applies. */
export function resolveSelectedStations(
  choice: StationChoice | null,
  assignment: Assignment,
  availableStations: readonly string[],
): string[] {
  const isAvailable = (station: string): boolean => availableStations.includes(station);
  const isChoiceValid =
    choice?.assignmentKey === getAssignmentKey(assignment) && choice.stations.every(isAvailable);
  return isChoiceValid ? choice.stations : assignment.stations.filter(isAvailable);
}
