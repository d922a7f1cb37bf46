import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { localDateSchema, minuteOfDaySchema, weekdaySchema } from "@/core/common/fields";

export const MAX_WINDOWS_PER_DAY = 6;
export const MAX_CLOSED_DATES = 400;

export const weekdaysSchema = z.array(weekdaySchema).min(1).max(7);

/** Includes `start` and excludes `end`. If `end <= start`, the window ends on the next day. */
export const timeWindowSchema = z.strictObject({ start: minuteOfDaySchema, end: minuteOfDaySchema });
export type TimeWindow = z.infer<typeof timeWindowSchema>;

/** A time window that starts on `weekday`. */
const weeklySpanSchema = timeWindowSchema.extend({ weekday: weekdaySchema });
export type WeeklySpan = z.infer<typeof weeklySpanSchema>;

const hoursSchema = z.object({
  id: z.string(),
  /** Empty means always open. */
  spans: z.array(weeklySpanSchema),
  closedDates: z.array(localDateSchema),
});
export type Hours = z.infer<typeof hoursSchema>;

/** Holds one document, `SINGLETON_ID`. */
export const hoursCollection: Collection<Hours> = {
  name: "hours",
  schema: hoursSchema,
  readPermission: "orders.take",
};
