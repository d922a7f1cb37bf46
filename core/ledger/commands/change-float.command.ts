import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { amountSchema } from "@/core/common/fields";
import { currentShiftCollection, shiftIdSchema } from "../models/shift.model";
import { currentShiftQuery } from "../queries/shift.queries";
import { getOpenShiftOrReject } from "../rules/current-shift";

export const changeFloatCommand = defineCommand({
  type: "shifts.changeFloat",
  schema: z.strictObject({ shiftId: shiftIdSchema, openingFloat: amountSchema }),
  permission: "shifts.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [currentShiftQuery],
  execute(transaction, { shiftId, openingFloat }, context): void {
    transaction.set(currentShiftCollection, { ...getOpenShiftOrReject(transaction, shiftId), openingFloat });
    context.recordAudit({ subject: "", reason: null, amount: openingFloat });
  },
});
