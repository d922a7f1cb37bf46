import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { isLineHeld } from "@/core/orders/rules/line-progress";
import { updateLine } from "@/core/orders/rules/update-line";

/**
 * Releases the course of `lineId` on its tab, at every station, and starts its timer. A line identifies the
 * course because it follows a merge, and the kitchen role cannot read a merged tab's pointer.
 */
export const fireCourseCommand = defineCommand({
  type: "kitchen.fireCourse",
  schema: z.strictObject({ lineId: idSchema }),
  permission: "tickets.update",
  canQueueOffline: true,
  getPrefetchQueries: ({ lineId }) => [createDocumentQuery(orderLineCollection, lineId)],
  execute(transaction, { lineId }, context): void {
    const { tabId, course } = transaction.getOrReject(orderLineCollection, lineId);
    for (const line of transaction.query(getTabLinesQuery(tabId))) {
      if (line.course === course && isLineHeld(line)) {
        updateLine(transaction, line.id, { held: false, firedAt: context.issuedAt });
      }
    }
  },
});
