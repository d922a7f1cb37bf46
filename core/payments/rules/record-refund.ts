import type { CommandContext } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import type { Payment } from "../models/payment.model";
import { refundCollection, type Refund } from "../models/refund.model";

/** Stores a refund of `payment` and lists it in the activity log. */
export function recordRefund(
  transaction: Transaction,
  payment: Payment,
  fields: Pick<Refund, "id" | "kind" | "method" | "amount" | "tax" | "reason">,
  context: CommandContext,
): void {
  const refund = refundCollection.schema.parse({
    ...fields,
    tabId: payment.tabId,
    actorId: context.actor.id,
    actorName: context.actor.name,
    createdAt: context.issuedAt,
  });
  transaction.create(refundCollection, refund);
  context.recordAudit({ subject: payment.tabLabel, reason: refund.reason, amount: refund.amount });
}
