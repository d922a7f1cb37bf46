import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { getLineQueries, lineIdsSchema } from "@/core/orders/commands/advance-lines.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { updateLine } from "@/core/orders/rules/update-line";

/** Records that a cook has seen the voids of `lineIds`, which removes them from the Kitchen Display. */
export const acknowledgeVoidsCommand = defineCommand({
  type: "kitchen.acknowledgeVoids",
  schema: z.strictObject({ lineIds: lineIdsSchema }),
  permission: "kitchen.operate",
  canQueueOffline: true,
  getPrefetchQueries: ({ lineIds }) => getLineQueries(lineIds),
  execute(transaction, { lineIds }): void {
    for (const line of transaction.getAllOrReject(orderLineCollection, lineIds)) {
      if (line.isVoidUnacknowledged) updateLine(transaction, line.id, { isVoidUnacknowledged: false });
    }
  },
});
