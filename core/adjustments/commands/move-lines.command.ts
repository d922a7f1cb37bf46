import { sumBy, uniqBy } from "es-toolkit";
import { z } from "zod";
import { defineCommand, isActorAllowed } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getEditableTabOrReject } from "@/core/orders/rules/tab-access";
import { getBilledAmount } from "@/core/orders/rules/tab-totals";
import { extractLinePortion, linePortionSchema } from "../rules/line-portion";
import { transferLines } from "../rules/transfer-lines";

const linePortionsSchema = z
  .array(linePortionSchema)
  .min(1)
  .max(LIMITS.linesPerTab)
  .refine((portions) => uniqBy(portions, ({ lineId }) => lineId).length === portions.length, {
    error: "Each lineId must appear once",
  });

export const moveLinesCommand = defineCommand({
  type: "orders.moveLines",
  schema: z.strictObject({ sourceTabId: idSchema, targetTabId: idSchema, portions: linePortionsSchema }),
  permission: "orders.take",
  canQueueOffline: false,
  getPrefetchQueries: ({ sourceTabId, targetTabId, portions }) => [
    createDocumentQuery(tabCollection, sourceTabId),
    createDocumentQuery(tabCollection, targetTabId),
    ...portions.map(({ lineId }) => createDocumentQuery(orderLineCollection, lineId)),
  ],
  execute(transaction, { sourceTabId, targetTabId, portions }, context): void {
    const source = getEditableTabOrReject(transaction, sourceTabId, context.actor);
    const target = getEditableTabOrReject(transaction, targetTabId, context.actor);
    if (source.id === target.id) return;
    // Moving a line into or out of a discount changes what the guests pay.
    if ((source.discountRule || target.discountRule) && !isActorAllowed(context.actor, "orders.adjust")) {
      throw new RejectionError("orders.discountedTransfer");
    }

    const lines = portions.map(({ lineId, qty }, index) => {
      const line = transaction.getOrReject(orderLineCollection, lineId);
      if (line.tabId !== source.id || line.voided) {
        throw new RejectionError("orders.lineChanged", { name: line.nameSnapshot });
      }
      return extractLinePortion(transaction, line, qty, `${context.commandId}-${index}`);
    });
    transferLines(transaction, { sourceTabId: source.id, targetTabId: target.id, lines });
    if (transaction.getOrReject(tabCollection, source.id).balance < 0) {
      throw new RejectionError("orders.linesAlreadyPaid");
    }
    const subject = `${source.label} → ${target.label}`;
    context.recordAudit({ subject, reason: null, amount: sumBy(lines, getBilledAmount) });
  },
});
