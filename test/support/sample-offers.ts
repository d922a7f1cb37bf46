import { range } from "es-toolkit";
import { parseMinuteOfDay } from "@/core/common/time";

export const EVERY_WEEKDAY = range(7);

/** `wallTime` is `YYYY-MM-DDTHH:mm`, optionally with seconds. 8 January 2027 is a Friday. */
export function parseMumbaiTime(wallTime: string) {
  return Date.parse(`${wallTime}+05:30`);
}

export function buildWindow(start: string, end: string) {
  return { start: parseMinuteOfDay(start), end: parseMinuteOfDay(end) };
}

/** 20% off the sample ₹200 Paneer Tikka, every day from 17:00 to 19:00. */
export const HAPPY_HOUR_RULE = {
  id: "happy-hour",
  name: "Happy hour",
  days: EVERY_WEEKDAY,
  ...buildWindow("17:00", "19:00"),
  targetIds: ["tikka"],
  kind: "percent" as const,
  value: 20,
};
