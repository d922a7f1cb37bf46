import { getLocalTime, LOCAL_DATE_FORMAT, MINUTE_MS, parseLocalDate } from "@/core/common/time";
import { i18n } from "@/helpers/i18n";
import "dayjs/locale/hi";

/** `19:05`, in the restaurant's timezone. */
export function formatClockTime(timestamp: number, timezone: string): string {
  return getLocalTime(timestamp, timezone).format("HH:mm");
}

/** Formats `YYYY-MM-DD` in the app's language, with a dayjs `pattern`. */
export function formatLocalDate(localDate: string, pattern = "D MMM YYYY"): string {
  return parseLocalDate(localDate).locale(i18n.language).format(pattern);
}

/** `8 Jan 2027, 19:05`, in the restaurant's timezone. */
export function formatDateTime(timestamp: number, timezone: string): string {
  const localDate = getLocalTime(timestamp, timezone).format(LOCAL_DATE_FORMAT);
  return `${formatLocalDate(localDate)}, ${formatClockTime(timestamp, timezone)}`;
}

/** `12 min` or `1 h 5 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return hours > 0 ? i18n.t("duration.hours", { hours, minutes }) : i18n.t("duration.minutes", { minutes });
}
