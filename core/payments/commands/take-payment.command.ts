import { z } from "zod";
import { defineCommand, isActorAllowed } from "@/core/common/command";
import { amountSchema, idSchema, nameSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { paymentCollection } from "../models/payment.model";
import { splitIndexSchema } from "../models/split.model";
import { billSettingsQuery } from "../queries/payment.queries";
import { getConfirmer } from "../rules/payment-method";
import { holdPayment, settlePayment } from "../rules/settle-payment";

const tenderSchema = z.discriminatedUnion("method", [
  z.strictObject({ method: z.literal("cash"), tendered: amountSchema }),
  z.strictObject({ method: z.enum(["card", "upi"]), providerRef: nameSchema }),
]);
export type Tender = z.infer<typeof tenderSchema>;

/** A repeated `paymentId` is a no-op, so a double tap that issues two commands records one payment. */
export const takePaymentCommand = defineCommand({
  type: "payments.takePayment",
  schema: z.strictObject({
    paymentId: idSchema,
    tabId: idSchema,
    amount: amountSchema.min(1),
    tender: tenderSchema,
    splitIndex: splitIndexSchema.default(null),
  }),
  permission: "payments.take",
  canQueueOffline: true,
  moneyKind: "payment",
  runsAfterAccessLoss: true,
  getPrefetchQueries: ({ paymentId, tabId }) => [
    createDocumentQuery(paymentCollection, paymentId),
    createDocumentQuery(tabCollection, tabId),
    getTabLinesQuery(tabId),
    billSettingsQuery,
  ],
  execute(transaction, { paymentId, tabId, amount, tender, splitIndex }, { actor, issuedAt }): void {
    if (transaction.get(paymentCollection, paymentId)) return;
    if (tender.method === "cash" && tender.tendered < amount)
      throw new RejectionError("payments.tenderedTooLow");
    const payment = paymentCollection.schema.parse({
      ...tender,
      id: paymentId,
      tabId,
      tabLabel: "",
      status: "pending",
      amount,
      splitIndex,
      confirmedBy: getConfirmer(tender.method, actor),
      takenBy: actor.id,
      takenByName: actor.name,
      createdAt: issuedAt,
    });
    if (isActorAllowed(actor, "payments.take")) settlePayment(transaction, payment, issuedAt);
    else holdPayment(transaction, payment, "accessLost", issuedAt);
  },
});
