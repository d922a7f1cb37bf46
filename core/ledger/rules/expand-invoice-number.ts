import type { Dayjs } from "dayjs";
import { formatSerialNumber, getSeriesId } from "./serial-number";

const TYPED_NUMBER_PATTERN = /^#?(?:(\d{2}-\d{2})\/)?(\d{1,6})$/;

/**
 * Returns the full invoice numbers that typed `text` can mean, or none if it is not one. A number with no
 * series, such as `41`, can belong to the financial year of `localTime` or to the year before.
 */
export function expandInvoiceNumber(text: string, localTime: Dayjs): string[] {
  const [, typedSeriesId, digits] = TYPED_NUMBER_PATTERN.exec(text.trim()) ?? [];
  if (!digits) return [];
  const recentSeriesIds = [localTime, localTime.subtract(1, "year")].map((time) =>
    getSeriesId("invoice", time),
  );
  return (typedSeriesId ? [typedSeriesId] : recentSeriesIds).map((seriesId) =>
    formatSerialNumber(seriesId, Number(digits)),
  );
}
