import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { amountSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { currentShiftCollection } from "../models/shift.model";
import { currentShiftQuery } from "../queries/shift.queries";
import { getOrCreateShift } from "../rules/current-shift";

/** If an order opened the shift first, that shift receives `openingFloat`. */
export const openShiftCommand = defineCommand({
  type: "shifts.openShift",
  schema: z.strictObject({ openingFloat: amountSchema }),
  permission: "shifts.manage",
  canQueueOffline: true,
  moneyKind: "drawer",
  getPrefetchQueries: () => [currentShiftQuery],
  execute(transaction, { openingFloat }, context): void {
    const shift = getOrCreateShift(transaction, context);
    if (shift.openingFloat > 0) throw new RejectionError("shifts.alreadyOpen");
    transaction.set(currentShiftCollection, { ...shift, openingFloat });
    context.recordAudit({ subject: "", reason: null, amount: openingFloat });
  },
});
