import type { Dayjs } from "dayjs";
import { LOCAL_DATE_FORMAT } from "@/core/common/time";
import type { Hours } from "../models/hours.model";
import { findSpanStartDay } from "./weekly-span";

/** A closed date cancels the spans that start on it, not a span that continues from the day before. */
export function isOpenAt(hours: Hours | null, localTime: Dayjs): boolean {
  if (!hours) return true;
  const startDays =
    hours.spans.length === 0 ? [localTime] : hours.spans.map((span) => findSpanStartDay(span, localTime));
  return startDays.some((day) => day !== null && !hours.closedDates.includes(day.format(LOCAL_DATE_FORMAT)));
}
