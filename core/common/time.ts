import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { clamp, memoize } from "es-toolkit";

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const LOCAL_DATE_FORMAT = "YYYY-MM-DD";

export interface Clock {
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };

/** India has no daylight saving, and some Hermes builds for iOS reject the name `Asia/Kolkata`. */
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

const getZoneFormat = memoize(
  (timeZone: string): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    }),
);

export function isValidTimezone(timezone: string): boolean {
  try {
    getZoneOffsetMs(0, timezone);
    return true;
  } catch {
    return false;
  }
}

/** The dayjs timezone plugin parses `toLocaleString` output, which is wrong on Hermes, so this reads parts. */
function getZoneOffsetMs(timestamp: number, timezone: string): number {
  if (timezone === "Asia/Kolkata") return INDIA_OFFSET_MS;
  const parts = getZoneFormat(timezone).formatToParts(timestamp);
  const getPart = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  const hour = getPart("hour") % 24;
  const wallTime = Date.UTC(getPart("year"), getPart("month") - 1, getPart("day"), hour, getPart("minute"));
  return wallTime - Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

/** Returns the wall-clock time in `timezone`. Read or format its fields; its `valueOf()` is not an instant. */
export function getLocalTime(timestamp: number, timezone: string): Dayjs {
  return dayjs.utc(timestamp + getZoneOffsetMs(timestamp, timezone));
}

export function parseLocalDate(localDate: string): Dayjs {
  return dayjs.utc(localDate);
}

export function addDays(localDate: string, dayCount: number): string {
  return parseLocalDate(localDate).add(dayCount, "day").format(LOCAL_DATE_FORMAT);
}

/** Returns the instant at which the wall clock in `timezone` shows `localDate` and `minuteOfDay`. */
export function getTimestamp(localDate: string, minuteOfDay: number, timezone: string): number {
  const wallTime = parseLocalDate(localDate).valueOf() + minuteOfDay * MINUTE_MS;
  const estimate = wallTime - getZoneOffsetMs(wallTime, timezone);
  return wallTime - getZoneOffsetMs(estimate, timezone);
}

export interface BusinessCalendar {
  timezone: string;
  dayEndHour: number;
}

/** Times before `dayEndHour` belong to the previous date. */
export function getBusinessDate(timestamp: number, { timezone, dayEndHour }: BusinessCalendar): string {
  return getLocalTime(timestamp, timezone).subtract(dayEndHour, "hour").format(LOCAL_DATE_FORMAT);
}

/** Clamps a time reported by a device to the 24 hours before `now`. */
export function clampDeviceTime(timestamp: number, now: number): number {
  return clamp(timestamp, now - DAY_MS, now);
}

/** Formats minutes since midnight as `HH:mm`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return dayjs.utc(minuteOfDay * MINUTE_MS).format("HH:mm");
}

export function parseMinuteOfDay(time: string): number {
  return dayjs.utc(`1970-01-01T${time}`).valueOf() / MINUTE_MS;
}
