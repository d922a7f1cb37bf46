import { isEqual } from "es-toolkit";
import { DAY_MS } from "./time";

/** Keeps the largest possible dish within Firestore's document size. */
const MAX_PAST_VERSIONS = 10;

/** An entry of a history, which is ordered oldest first. */
interface PastVersion {
  replacedAt: number;
}

/** The versions that a time from `clampDeviceTime` can still select. */
export function listUnexpiredVersions<T extends PastVersion>(history: readonly T[], now: number): T[] {
  return history.filter(({ replacedAt }) => replacedAt > now - DAY_MS);
}

/** Returns the unexpired versions of `history`, followed by `before` if it differs from `after`. */
export function appendVersion<Fields extends object>(
  history: readonly (Fields & PastVersion)[],
  before: Fields,
  after: Fields,
  now: number,
): (Fields & PastVersion)[] {
  const versions = listUnexpiredVersions(history, now);
  if (!isEqual(before, after)) versions.push({ ...before, replacedAt: now });
  return versions.slice(-MAX_PAST_VERSIONS);
}

/** Returns `undefined` if the current version was already in force at `timestamp`. */
export function findVersionAt<T extends PastVersion>(
  history: readonly T[],
  timestamp: number,
): T | undefined {
  return history.find(({ replacedAt }) => timestamp < replacedAt);
}
