import type { Dayjs } from "dayjs";
import type { Transaction } from "@/core/common/transaction";
import { serialCounterCollection } from "../models/serial-counter.model";

const SERIES_PREFIXES = { invoice: "", creditNote: "CN" } as const;
const MONTHS_BEFORE_APRIL = 3;

/** Returns the series of the financial year that contains `localTime`, such as `26-27`. It starts on 1 April. */
export function getSeriesId(kind: keyof typeof SERIES_PREFIXES, localTime: Dayjs): string {
  const startYear = localTime.subtract(MONTHS_BEFORE_APRIL, "month");
  return `${SERIES_PREFIXES[kind]}${startYear.format("YY")}-${startYear.add(1, "year").format("YY")}`;
}

export function formatSerialNumber(seriesId: string, sequence: number): string {
  return `${seriesId}/${String(sequence).padStart(6, "0")}`;
}

/** The counter is rewritten in the same batch as the numbered document, so the series has no gaps. */
export function allocateSerialNumber(transaction: Transaction, seriesId: string): string {
  const lastNumber = (transaction.get(serialCounterCollection, seriesId)?.lastNumber ?? 0) + 1;
  transaction.set(serialCounterCollection, { id: seriesId, lastNumber });
  return formatSerialNumber(seriesId, lastNumber);
}
