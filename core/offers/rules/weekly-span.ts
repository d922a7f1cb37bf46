import type { Dayjs } from "dayjs";
import type { WeeklySpan } from "../models/hours.model";

/** Returns the day on which the occurrence of `span` that contains `localTime` started, or `null`. */
export function findSpanStartDay(span: WeeklySpan, localTime: Dayjs): Dayjs | null {
  const minute = localTime.hour() * 60 + localTime.minute();
  const crossesMidnight = span.end <= span.start;
  if (localTime.day() === span.weekday && minute >= span.start && (crossesMidnight || minute < span.end)) {
    return localTime;
  }
  if (crossesMidnight && localTime.day() === (span.weekday + 1) % 7 && minute < span.end) {
    return localTime.subtract(1, "day");
  }
  return null;
}
