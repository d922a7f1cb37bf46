import { defineCommand } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { voidLine } from "@/core/orders/rules/void-line";
import { getLineAuditDetails, lineAdjustmentSchema } from "../rules/line-adjustment";
import { extractLinePortion } from "../rules/line-portion";

/** Cancels `qty` units of an unserved line and restores their stock. An already voided line is a no-op. */
export const voidLineCommand = defineCommand({
  type: "orders.voidLine",
  schema: lineAdjustmentSchema,
  permission: "orders.adjust",
  canQueueOffline: true,
  getPrefetchQueries: ({ lineId }) => [createDocumentQuery(orderLineCollection, lineId)],
  execute(transaction, { lineId, qty, reason }, context): void {
    const line = transaction.getOrReject(orderLineCollection, lineId);
    if (line.voided) return;
    if (!line.isTabOpen) throw new RejectionError("orders.tabClosed");
    if (line.status === "served") throw new RejectionError("orders.lineServed", { name: line.nameSnapshot });

    const portion = extractLinePortion(transaction, line, qty, context.commandId);
    voidLine(transaction, portion, reason, context);
    context.recordAudit(getLineAuditDetails(portion, reason));
  },
});
