import { dropRightWhile, dropWhile } from "es-toolkit";
import { formatMinuteOfDay } from "@/core/common/time";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { countDays, type DateRange } from "@/core/common/date-range";
import { listRevenueByDate, listRevenueByHour, listRevenueByMonth } from "@/core/ledger/rules/report-figures";
import { formatLocalDate } from "@/presentation/shared/lib/format-time";
import type { AmountRow } from "./amount-rows";

export interface RevenuePoint extends AmountRow {
  axisLabel: string;
}

const DAYS_PER_WEEK = 7;

export function createDailySeries(totals: SalesTotals, range: DateRange): RevenuePoint[] {
  const axisPattern = countDays(range) <= DAYS_PER_WEEK ? "ddd\nD" : "D\nMMM";
  return listRevenueByDate(totals, range).map(({ period, revenue }) => ({
    label: formatLocalDate(period, "ddd D MMM"),
    axisLabel: formatLocalDate(period, axisPattern),
    amount: revenue,
  }));
}

export function createMonthlySeries(totals: SalesTotals, range: DateRange): RevenuePoint[] {
  return listRevenueByMonth(totals, range).map(({ period, revenue }) => ({
    label: formatLocalDate(`${period}-01`, "MMMM YYYY"),
    axisLabel: formatLocalDate(`${period}-01`, "MMM\n’YY"),
    amount: revenue,
  }));
}

/** Runs from the first hour that has revenue to the last. */
export function createHourlySeries(totals: SalesTotals, dayEndHour: number): RevenuePoint[] {
  const points = listRevenueByHour(totals, dayEndHour).map(({ period: hour, revenue }) => ({
    label: `${formatMinuteOfDay(hour * 60)}–${formatMinuteOfDay((hour + 1) * 60)}`,
    axisLabel: String(hour),
    amount: revenue,
  }));
  const isEmpty = ({ amount }: RevenuePoint): boolean => amount === 0;
  return dropRightWhile(dropWhile(points, isEmpty), isEmpty);
}
