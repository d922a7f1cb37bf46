import { sortBy } from "es-toolkit";
import type { TimeWindow } from "../models/hours.model";

export const ALL_DAY_WINDOW: TimeWindow = { start: 0, end: 0 };

export function isAllDayWindow({ start, end }: TimeWindow): boolean {
  return start === ALL_DAY_WINDOW.start && end === ALL_DAY_WINDOW.end;
}

/** Every window in `windows` starts on the same day. */
export function areWindowsDisjoint(windows: readonly TimeWindow[]): boolean {
  return sortBy(windows, ["start"]).every(({ start, end }, index, sortedWindows) => {
    const nextWindow = sortedWindows[index + 1];
    return !nextWindow || (start < end && end <= nextWindow.start);
  });
}
