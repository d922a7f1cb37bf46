import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { reasonSchema, timestampSchema } from "@/core/common/fields";
import { paymentMethodSchema, staffMethodSchema } from "./payment.model";

export const refundDetailsSchema = z.strictObject({ method: staffMethodSchema, reason: reasonSchema });

const refundSchema = z.object({
  id: z.string(),
  tabId: z.string(),
  /** A `sale` refund reduces revenue and gets a credit note. An `excess` refund returns money that was never revenue. */
  kind: z.enum(["sale", "excess"]),
  method: paymentMethodSchema,
  /** Includes `tax`. */
  amount: z.int(),
  tax: z.int(),
  reason: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  createdAt: timestampSchema,

  // Assigned by the ledger.
  creditNoteNumber: z.string().nullable().default(null),
  businessDate: z.string().nullable().default(null),
  shiftId: z.string().nullable().default(null),
});
export type Refund = z.infer<typeof refundSchema>;

export const refundCollection: Collection<Refund> = {
  name: "refunds",
  schema: refundSchema,
  readPermission: "payments.take",
};
