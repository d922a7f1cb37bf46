import { SINGLETON_ID } from "@/core/common/collection";
import type { Hours, TimeWindow } from "../models/hours.model";
import { ALL_DAY_WINDOW } from "./time-windows";

/** The hours of a restaurant that has not stored any. */
export const DEFAULT_HOURS: Hours = { id: SINGLETON_ID, spans: [], closedDates: [] };

/** Returns the windows that start on `weekday`. An empty result means that the day is closed. */
export function getDayWindows({ spans }: Hours, weekday: number): TimeWindow[] {
  if (spans.length === 0) return [ALL_DAY_WINDOW];
  return spans.filter((span) => span.weekday === weekday).map(({ start, end }) => ({ start, end }));
}
