import type { Collection } from "@/core/common/collection";
import { createDocumentQuery, createQuery, type Filter, type Query } from "@/core/common/query";
import { addDays } from "@/core/common/time";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { refundCollection, type Refund } from "@/core/payments/models/refund.model";
import { dayTotalsCollection, monthTotalsCollection, type PeriodTotals } from "../models/sales-totals.model";
import { getMonthId, getMonthRange, type DateRange } from "@/core/common/date-range";

function createRangeFilters<Field extends string>(
  field: Field,
  first: string,
  last: string,
): Filter<Field>[] {
  return [
    [field, ">=", first],
    [field, "<=", last],
  ];
}

export function getTodayTotalsQuery(today: string): Query<PeriodTotals> {
  return createDocumentQuery(dayTotalsCollection, today, "todayTotals");
}

/** The same weekday, one week before `today`. */
export function getLastWeekTotalsQuery(today: string): Query<PeriodTotals> {
  return createDocumentQuery(dayTotalsCollection, addDays(today, -7), "lastWeekTotals");
}

function getPeriodQueries(
  collection: Collection<PeriodTotals>,
  firstId: string,
  lastId: string,
): Query<PeriodTotals>[] {
  if (firstId > lastId) return [];
  return [createQuery(collection, { where: createRangeFilters("id", firstId, lastId) })];
}

/** Covers a range, in date order, with its whole months and at most 30 days at each end. */
export function getRangeTotalsQueries({ from, to }: DateRange): Query<PeriodTotals>[] {
  const wholeMonthsFrom = addDays(getMonthRange(addDays(from, -1)).to, 1);
  const wholeMonthsTo = addDays(getMonthRange(addDays(to, 1)).from, -1);
  if (wholeMonthsFrom > wholeMonthsTo) return getPeriodQueries(dayTotalsCollection, from, to);
  return [
    ...getPeriodQueries(dayTotalsCollection, from, addDays(wholeMonthsFrom, -1)),
    ...getPeriodQueries(monthTotalsCollection, getMonthId(wholeMonthsFrom), getMonthId(wholeMonthsTo)),
    ...getPeriodQueries(dayTotalsCollection, addDays(wholeMonthsTo, 1), to),
  ];
}

export function getRangeTabsQuery({ from, to }: DateRange): Query<Tab> {
  return createQuery(tabCollection, { where: createRangeFilters("businessDate", from, to) });
}

export function getRangeRefundsQuery({ from, to }: DateRange): Query<Refund> {
  return createQuery(refundCollection, { where: createRangeFilters("businessDate", from, to) });
}
