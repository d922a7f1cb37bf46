import { range, sortBy } from "es-toolkit";
import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import {
  hoursCollection,
  MAX_WINDOWS_PER_DAY,
  timeWindowSchema,
  weekdaysSchema,
} from "../models/hours.model";
import { hoursQuery } from "../queries/offer.queries";
import { areWindowsDisjoint, isAllDayWindow } from "../rules/time-windows";
import { DEFAULT_HOURS, getDayWindows } from "../rules/weekly-hours";

const WEEKDAYS = range(7);

/** Replaces the hours of `weekdays` and keeps those of the other days. Empty `windows` closes `weekdays`. */
export const setWeeklyHoursCommand = defineCommand({
  type: "offers.setWeeklyHours",
  schema: z.strictObject({
    weekdays: weekdaysSchema,
    windows: z.array(timeWindowSchema).max(MAX_WINDOWS_PER_DAY).refine(areWindowsDisjoint),
  }),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, { weekdays, windows }): void {
    const [hours = DEFAULT_HOURS] = transaction.query(hoursQuery);
    const spans = WEEKDAYS.flatMap((weekday) => {
      const dayWindows = weekdays.includes(weekday)
        ? sortBy(windows, ["start"])
        : getDayWindows(hours, weekday);
      return dayWindows.map(({ start, end }) => ({ weekday, start, end }));
    });
    // Stored with no spans, a week of closed days would mean always open.
    if (spans.length === 0) throw new RejectionError("offers.noOpenDay");
    const isAlwaysOpen = spans.length === WEEKDAYS.length && spans.every(isAllDayWindow);
    transaction.set(hoursCollection, { ...hours, spans: isAlwaysOpen ? [] : spans });
  },
});
