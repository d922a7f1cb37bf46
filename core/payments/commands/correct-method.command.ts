import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema, optionalNameSchema, reasonSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { paymentCollection, staffMethodSchema } from "../models/payment.model";
import { canCorrectMethod, getConfirmer } from "../rules/payment-method";

export const correctMethodCommand = defineCommand({
  type: "payments.correctMethod",
  schema: z.strictObject({
    paymentId: idSchema,
    method: staffMethodSchema,
    providerRef: optionalNameSchema.nullable(),
    reason: reasonSchema,
  }),
  permission: "payments.adjust",
  canQueueOffline: false,
  execute(transaction, { paymentId, method, providerRef, reason }, context): void {
    const payment = transaction.getOrReject(paymentCollection, paymentId);
    if (!canCorrectMethod(payment)) throw new RejectionError("payments.methodIsVerified");
    if (payment.method === method) return;
    transaction.update(paymentCollection, paymentId, {
      method,
      tendered: null,
      providerRef: method !== "cash" && providerRef ? providerRef : null,
      confirmedBy: getConfirmer(method, context.actor),
    });
    const subject = `${payment.tabLabel} · ${payment.method} → ${method}`;
    context.recordAudit({ subject, reason, amount: payment.amount });
  },
});
