import { union } from "es-toolkit";
import { defineCommand } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import { addDays, getBusinessDate } from "@/core/common/time";
import { countDays, dateRangeSchema, isDateRangeOrdered, listDates } from "@/core/common/date-range";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { hoursCollection, MAX_CLOSED_DATES } from "../models/hours.model";
import { hoursQuery } from "../queries/offer.queries";
import { DEFAULT_HOURS } from "../rules/weekly-hours";

/** A queued line can be a day old, and its span can have started on the day before that. */
const RETAINED_PAST_DAY_COUNT = 2;

function assertWithinLimit(dateCount: number): void {
  if (dateCount > MAX_CLOSED_DATES) {
    throw new RejectionError("offers.tooManyClosedDates", { limit: MAX_CLOSED_DATES });
  }
}

/** Closes every date of a range, and drops the stored dates that can no longer affect an order. */
export const addClosedDatesCommand = defineCommand({
  type: "offers.addClosedDates",
  schema: dateRangeSchema.refine(isDateRangeOrdered),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, dateRange, { restaurantId, now }): void {
    const today = getBusinessDate(now, transaction.getOrReject(restaurantCollection, restaurantId));
    if (dateRange.to < today) throw new RejectionError("offers.datesInPast");
    assertWithinLimit(countDays(dateRange));

    const [hours = DEFAULT_HOURS] = transaction.query(hoursQuery);
    const oldestRetainedDate = addDays(today, -RETAINED_PAST_DAY_COUNT);
    const closedDates = union(hours.closedDates, listDates(dateRange))
      .filter((date) => date >= oldestRetainedDate)
      .sort();
    assertWithinLimit(closedDates.length);
    transaction.set(hoursCollection, { ...hours, closedDates });
  },
});
