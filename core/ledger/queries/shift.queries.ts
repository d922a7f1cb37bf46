import { SINGLETON_ID } from "@/core/common/collection";
import type { HistoryQuery } from "@/core/common/paging";
import { createDocumentQuery, createQuery, type Query } from "@/core/common/query";
import { addDays, type BusinessCalendar } from "@/core/common/time";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { currentShiftCollection, shiftCollection, type Shift } from "../models/shift.model";
import { getBusinessDayStart, type DateRange } from "@/core/common/date-range";

/** Bounds the size of the batch that closes a shift. The next close serves any remaining lines. */
const MAX_LINES_SERVED_ON_CLOSE = 3000;
/** With at most 71 totals, the report of a year stays under 100 reads. */
const SHIFTS_PER_PAGE = 10;

export const currentShiftQuery = createDocumentQuery(currentShiftCollection, SINGLETON_ID, "currentShift");

export const liveLinesOfEndedTabsQuery = createQuery(orderLineCollection, {
  where: [
    ["isLive", "==", true],
    ["isTabOpen", "==", false],
  ],
  limit: MAX_LINES_SERVED_ON_CLOSE,
});

/** Filters by field, because a `shiftId` from a URL may not be a valid document path. */
export function getClosedShiftQuery(shiftId: string): Query<Shift> {
  return createQuery(shiftCollection, { where: [["id", "==", shiftId]] });
}

/** The shifts that closed within `range`, latest first. */
export function getShiftHistoryQuery(range: DateRange, calendar: BusinessCalendar): HistoryQuery<Shift> {
  return {
    collection: shiftCollection,
    where: [
      ["closedAt", ">=", getBusinessDayStart(range.from, calendar)],
      ["closedAt", "<", getBusinessDayStart(addDays(range.to, 1), calendar)],
    ],
    orderBy: ["closedAt", "desc"],
    limit: SHIFTS_PER_PAGE,
  };
}
