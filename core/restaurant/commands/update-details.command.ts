import { defineCommand } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import { dayEndHourSchema, restaurantCollection, restaurantDetailsSchema } from "../models/restaurant.model";

export const updateDetailsCommand = defineCommand({
  type: "restaurant.updateDetails",
  schema: restaurantDetailsSchema.extend({ dayEndHour: dayEndHourSchema }),
  permission: "restaurant.edit",
  canQueueOffline: false,
  execute(transaction, details, context): void {
    const { id, hasSales, currency } = transaction.getOrReject(restaurantCollection, context.restaurantId);
    if (hasSales && details.currency !== currency) throw new RejectionError("restaurant.currencyLocked");
    transaction.update(restaurantCollection, id, details);
    const subject = [details.name, details.currency, `${details.taxPct}%`, details.timezone].join(" · ");
    context.recordAudit({ subject, reason: null, amount: null });
  },
});
