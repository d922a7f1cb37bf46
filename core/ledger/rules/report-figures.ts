import { groupBy, orderBy, range, sumBy } from "es-toolkit";
import { scaleAmount } from "@/core/common/money";
import type { SalesTotals } from "../models/sales-totals.model";
import { getMonthId, listDates, type DateRange } from "@/core/common/date-range";

const HOURS_PER_DAY = 24;

export type DishSales = SalesTotals["byItem"][string] & { id: string };
export type StaffSales = SalesTotals["byStaff"][string] & { id: string };

export interface PeriodRevenue<Period> {
  period: Period;
  revenue: number;
}

/** Excludes refunds, because a refund can belong to an order outside the range. */
export function calculateAverageBill({ revenue, refunds, orders }: SalesTotals): number {
  return orders > 0 ? scaleAmount(revenue + refunds, 1, orders) : 0;
}

/** Ranks by quantity, then by amount. */
export function listTopDishes(totals: SalesTotals, limit: number): DishSales[] {
  const dishes = Object.entries(totals.byItem).map(([id, row]) => ({ id, ...row }));
  const soldDishes = dishes.filter(({ qty }) => qty > 0);
  return orderBy(soldDishes, ["qty", "amount", "name"], ["desc", "desc", "asc"]).slice(0, limit);
}

export function listStaffSales(totals: SalesTotals): StaffSales[] {
  const rows = Object.entries(totals.byStaff).map(([id, row]) => ({ id, ...row }));
  const activeRows = rows.filter(({ orders, sales, voids }) => orders !== 0 || sales !== 0 || voids !== 0);
  return orderBy(activeRows, ["sales", "name"], ["desc", "asc"]);
}

export function listRevenueByDate(totals: SalesTotals, dateRange: DateRange): PeriodRevenue<string>[] {
  return listDates(dateRange).map((period) => ({ period, revenue: totals.byDate[period] ?? 0 }));
}

/** Each `period` is `YYYY-MM`. */
export function listRevenueByMonth(totals: SalesTotals, dateRange: DateRange): PeriodRevenue<string>[] {
  const daysByMonth = groupBy(listRevenueByDate(totals, dateRange), ({ period }) => getMonthId(period));
  return Object.entries(daysByMonth).map(([period, days]) => ({
    period,
    revenue: sumBy(days, ({ revenue }) => revenue),
  }));
}

/** All 24 local hours, starting at `dayEndHour`. */
export function listRevenueByHour(totals: SalesTotals, dayEndHour: number): PeriodRevenue<number>[] {
  return range(HOURS_PER_DAY).map((index) => {
    const period = (dayEndHour + index) % HOURS_PER_DAY;
    return { period, revenue: totals.byHour[period] ?? 0 };
  });
}

/** One day's revenue up to the end of `localHour`, so that a day in progress has a comparable baseline. */
export function sumRevenueThroughHour(totals: SalesTotals, localHour: number, dayEndHour: number): number {
  const hours = listRevenueByHour(totals, dayEndHour);
  const lastIndex = hours.findIndex(({ period }) => period === localHour);
  return sumBy(hours.slice(0, lastIndex + 1), ({ revenue }) => revenue);
}

/** A whole percentage, or `null` if `baseline` is not positive. */
export function calculatePercentChange(value: number, baseline: number): number | null {
  return baseline > 0 ? Math.round(((value - baseline) * 100) / baseline) : null;
}
