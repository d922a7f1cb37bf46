import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { getLineQueries, lineIdsSchema } from "@/core/orders/commands/advance-lines.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { updateLine } from "@/core/orders/rules/update-line";

/** Counts a KOT of `lineIds`, so that every device marks the next copy as a reprint. */
export const recordPrintCommand = defineCommand({
  type: "kitchen.recordPrint",
  schema: z.strictObject({ lineIds: lineIdsSchema }),
  permission: "tickets.update",
  canQueueOffline: true,
  getPrefetchQueries: ({ lineIds }) => getLineQueries(lineIds),
  execute(transaction, { lineIds }): void {
    for (const line of transaction.getAllOrReject(orderLineCollection, lineIds)) {
      updateLine(transaction, line.id, { printCount: line.printCount + 1 });
    }
  },
});
