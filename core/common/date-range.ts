import { z } from "zod";
import { localDateSchema } from "./fields";
import { addDays, getTimestamp, LOCAL_DATE_FORMAT, parseLocalDate, type BusinessCalendar } from "./time";

/** Dates as `YYYY-MM-DD`. Both ends are inclusive. */
export const dateRangeSchema = z.strictObject({ from: localDateSchema, to: localDateSchema });
export type DateRange = z.infer<typeof dateRangeSchema>;

/** Two years. */
export const MAX_RANGE_DAYS = 731;

export const RANGE_PRESETS = [
  "today",
  "yesterday",
  "last7Days",
  "last30Days",
  "thisMonth",
  "lastMonth",
  "last12Months",
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getMonthId(businessDate: string): string {
  return businessDate.slice(0, "YYYY-MM".length);
}

export function getMonthRange(businessDate: string): DateRange {
  const to = parseLocalDate(businessDate).endOf("month").format(LOCAL_DATE_FORMAT);
  return { from: `${getMonthId(businessDate)}-01`, to };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const yesterday = addDays(today, -1);
  const monthStart = getMonthRange(today).from;
  const yearStart = parseLocalDate(monthStart).subtract(11, "month").format(LOCAL_DATE_FORMAT);
  const ranges: Record<RangePreset, DateRange> = {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    last7Days: { from: addDays(today, -6), to: today },
    last30Days: { from: addDays(today, -29), to: today },
    thisMonth: { from: monthStart, to: today },
    lastMonth: getMonthRange(addDays(monthStart, -1)),
    last12Months: { from: yearStart, to: today },
  };
  return ranges[preset];
}

export function isDateRangeOrdered({ from, to }: DateRange): boolean {
  return from <= to;
}

export function countDays({ from, to }: DateRange): number {
  return parseLocalDate(to).diff(parseLocalDate(from), "day") + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

/** Splits `range` into consecutive ranges of at most `dayCount` days. */
export function splitRange(range: DateRange, dayCount: number): DateRange[] {
  return Array.from({ length: Math.ceil(countDays(range) / dayCount) }, (_, index) => {
    const from = addDays(range.from, index * dayCount);
    const to = addDays(from, dayCount - 1);
    return { from, to: to < range.to ? to : range.to };
  });
}

export function getBusinessDayStart(businessDate: string, calendar: BusinessCalendar): number {
  return getTimestamp(businessDate, calendar.dayEndHour * 60, calendar.timezone);
}
