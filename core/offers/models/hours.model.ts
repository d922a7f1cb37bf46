import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { localDateSchema, minuteOfDaySchema, weekdaySchema } from "@/core/common/fields";

/** Includes `start` and excludes `end`. If `end <= start`, the span ends on the next day. */
export const weeklySpanSchema = z.strictObject({
  weekday: weekdaySchema,
  start: minuteOfDaySchema,
  end: minuteOfDaySchema,
});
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
