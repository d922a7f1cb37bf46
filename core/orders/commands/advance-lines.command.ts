import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { createDocumentQuery, type Query } from "@/core/common/query";
import { LINE_STATUSES, lineStatusSchema, orderLineCollection } from "../models/order-line.model";
import { updateLine } from "../rules/update-line";

export const lineIdsSchema = z.array(idSchema).min(1).max(LIMITS.linesPerTab);

export function getLineQueries(lineIds: readonly string[]): Query[] {
  return lineIds.map((id) => createDocumentQuery(orderLineCollection, id));
}

/** Moves lines forward to `status`. Lines at or past it are skipped, so two concurrent taps advance one step. */
export const advanceLinesCommand = defineCommand({
  type: "kitchen.advanceLines",
  schema: z.strictObject({ lineIds: lineIdsSchema, status: lineStatusSchema }),
  permission: "tickets.update",
  canQueueOffline: true,
  getPrefetchQueries: ({ lineIds }) => getLineQueries(lineIds),
  execute(transaction, { lineIds, status }): void {
    for (const line of transaction.getAllOrReject(orderLineCollection, lineIds)) {
      const isBehind = LINE_STATUSES.indexOf(line.status) < LINE_STATUSES.indexOf(status);
      if (isBehind && !line.held && !line.voided) updateLine(transaction, line.id, { status });
    }
  },
});
