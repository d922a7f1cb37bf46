import { defineCommand } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { getLineAmount } from "@/core/orders/rules/tab-totals";
import { updateLine } from "@/core/orders/rules/update-line";
import { getOpenTabOrReject, updateTab } from "@/core/orders/rules/update-tab";
import { getLineAuditDetails, lineAdjustmentSchema } from "../rules/line-adjustment";
import { extractLinePortion } from "../rules/line-portion";

/** Makes `qty` units of a line free. They are still cooked and use stock. An already comped line is a no-op. */
export const compLineCommand = defineCommand({
  type: "orders.compLine",
  schema: lineAdjustmentSchema,
  permission: "orders.adjust",
  canQueueOffline: true,
  getPrefetchQueries: ({ lineId }) => [createDocumentQuery(orderLineCollection, lineId)],
  execute(transaction, { lineId, qty, reason }, context): void {
    const line = transaction.getOrReject(orderLineCollection, lineId);
    if (line.comped) return;
    const tab = getOpenTabOrReject(transaction, line.tabId);
    if (line.voided) throw new RejectionError("orders.lineChanged", { name: line.nameSnapshot });

    const portion = extractLinePortion(transaction, line, qty, context.commandId);
    updateLine(transaction, portion.id, { comped: true, reason, actorId: context.actor.id });
    updateTab(transaction, tab.id, { subtotal: tab.subtotal - getLineAmount(portion) });
    context.recordAudit(getLineAuditDetails(portion, reason));
  },
});
