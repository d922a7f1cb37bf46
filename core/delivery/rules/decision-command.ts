import { z } from "zod";
import { defineCommand, type Command, type CommandContext, type CommandType } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { deliveryOrderCollection, type DeliveryOrder } from "../models/delivery-order.model";
import { getOrderAuditDetails } from "./order-label";

/** Defines a command that moves a waiting order to `status`. Repeating the same decision is a no-op. */
export function defineDecisionCommand(
  type: CommandType,
  status: DeliveryOrder["status"],
  applyDecision: (transaction: Transaction, order: DeliveryOrder, context: CommandContext) => void,
): Command<{ id: string }, void> {
  return defineCommand({
    type,
    schema: z.strictObject({ id: idSchema }),
    permission: "orders.take",
    canQueueOffline: false,
    getPrefetchQueries: ({ id }) => [createDocumentQuery(deliveryOrderCollection, id)],
    execute(transaction, { id }, context): void {
      const order = transaction.getOrReject(deliveryOrderCollection, id);
      if (order.status === status) return;
      if (order.status === "cancelled") throw new RejectionError("delivery.orderCancelled");
      if (order.status !== "waiting") throw new RejectionError("delivery.alreadyDecided");
      transaction.update(deliveryOrderCollection, id, { status, changedAt: context.now });
      applyDecision(transaction, order, context);
      context.recordAudit(getOrderAuditDetails(order));
    },
  });
}
