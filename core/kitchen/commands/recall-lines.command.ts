import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { getLineQueries, lineIdsSchema } from "@/core/orders/commands/advance-lines.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { updateLine } from "@/core/orders/rules/update-line";

/** Moves lines back to `status` after a wrong tap. Served, voided and earlier lines are skipped. */
export const recallLinesCommand = defineCommand({
  type: "kitchen.recallLines",
  schema: z.strictObject({ lineIds: lineIdsSchema, status: z.enum(["pending", "preparing"]) }),
  permission: "kitchen.operate",
  canQueueOffline: true,
  getPrefetchQueries: ({ lineIds }) => getLineQueries(lineIds),
  execute(transaction, { lineIds, status }): void {
    for (const line of transaction.getAllOrReject(orderLineCollection, lineIds)) {
      const isAhead = line.status === "ready" || (line.status === "preparing" && status === "pending");
      if (isAhead && !line.voided) updateLine(transaction, line.id, { status });
    }
  },
});
