import { SINGLETON_ID } from "@/core/common/collection";
import { defineCommand } from "@/core/common/command";
import { dateRangeSchema, isDateRangeOrdered } from "@/core/common/date-range";
import { hoursCollection } from "../models/hours.model";

export const removeClosedDatesCommand = defineCommand({
  type: "offers.removeClosedDates",
  schema: dateRangeSchema.refine(isDateRangeOrdered),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, { from, to }): void {
    const hours = transaction.getOrReject(hoursCollection, SINGLETON_ID);
    const closedDates = hours.closedDates.filter((date) => date < from || date > to);
    transaction.set(hoursCollection, { ...hours, closedDates });
  },
});
