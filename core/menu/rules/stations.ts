import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";

/** Returns the stored spelling of `name`. */
export function findStation(stations: readonly string[], name: string): string | undefined {
  return stations.find((station) => normalizeName(station) === normalizeName(name));
}

export function getStationOrReject(stations: readonly string[], name: string): string {
  const station = findStation(stations, name);
  if (station === undefined) throw new RejectionError("menu.unknownStation", { name });
  return station;
}

export function getDefaultStation([firstStation]: readonly string[]): string {
  if (firstStation === undefined) throw new Error("stations must hold at least one name");
  return firstStation;
}

/** Returns `stations` followed by each of `names` that it lacks. */
export function appendStations(stations: readonly string[], names: readonly string[]): string[] {
  const allStations = [...stations];
  for (const name of new Set(names)) {
    if (findStation(allStations, name) === undefined) allStations.push(name);
    if (allStations.length > LIMITS.stations) {
      throw new RejectionError("menu.tooManyStations", { limit: LIMITS.stations });
    }
  }
  return allStations;
}

export function assertStationNameIsUnique(stations: readonly string[], name: string): void {
  if (findStation(stations, name) !== undefined) throw new RejectionError("menu.duplicateStation", { name });
}
