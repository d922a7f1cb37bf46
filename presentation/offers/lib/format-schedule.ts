import { addDays, formatMinuteOfDay } from "@/core/common/time";
import type { DateRange } from "@/core/common/date-range";
import type { TimeWindow } from "@/core/offers/models/hours.model";
import { isAllDayWindow } from "@/core/offers/rules/time-windows";
import { i18n } from "@/helpers/i18n";
import { formatLocalDate } from "@/presentation/shared/lib/format-time";
import { groupConsecutiveRuns } from "./consecutive-runs";

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const REFERENCE_SUNDAY = "2023-01-01";

export function formatWeekday(weekday: number, pattern: "ddd" | "dddd" = "ddd"): string {
  return formatLocalDate(addDays(REFERENCE_SUNDAY, weekday), pattern);
}

/** `Every day` or `Mon–Wed, Sat`. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const sortedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  if (sortedWeekdays.length === WEEKDAYS_FROM_MONDAY.length) return i18n.t("offers:schedule.everyDay");
  return groupConsecutiveRuns(sortedWeekdays, (weekday) => (weekday + 1) % WEEKDAYS_FROM_MONDAY.length)
    .map(({ from, to }) =>
      from === to ? formatWeekday(from) : `${formatWeekday(from)}–${formatWeekday(to)}`,
    )
    .join(", ");
}

/** `All day` or `17:00–19:00`. */
export function formatTimeWindow(timeWindow: TimeWindow): string {
  if (isAllDayWindow(timeWindow)) return i18n.t("offers:schedule.allDay");
  return `${formatMinuteOfDay(timeWindow.start)}–${formatMinuteOfDay(timeWindow.end)}`;
}

/** `26 Jan 2027` or `24 Jan 2027 – 26 Jan 2027`. `pattern` is a dayjs format. */
export function formatDateRange({ from, to }: DateRange, pattern?: string): string {
  const firstDate = formatLocalDate(from, pattern);
  return from === to ? firstDate : `${firstDate} – ${formatLocalDate(to, pattern)}`;
}
