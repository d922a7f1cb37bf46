import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

/** `platform` is money that a delivery platform collected. */
export const paymentMethodSchema = z.enum(["cash", "card", "upi", "platform"]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** The methods that staff can record. */
export const staffMethodSchema = paymentMethodSchema.exclude(["platform"]);
export type StaffMethod = z.infer<typeof staffMethodSchema>;

const paymentSchema = z.object({
  id: z.string(),
  tabId: z.string(),
  tabLabel: z.string(),
  method: paymentMethodSchema,
  status: z.enum(["pending", "paid", "failed"]),
  /** The money that the restaurant kept, net of change. It includes `excess`. */
  amount: z.int(),
  /** The part of `amount` that was not applied to the tab. */
  excess: z.int().default(0),
  /** True while `excess` waits for a manager. */
  needsReview: z.boolean().default(false),
  /** Why there is an `excess`. It has no meaning while `excess` is 0. */
  reviewCause: z
    .enum(["overpaid", "alreadyPaid", "nothingOwed", "tabMissing", "accessLost"])
    .default("overpaid"),
  /** The part of `excess` that was returned. */
  excessRefunded: z.int().default(0),
  /** The part of the applied amount that was returned under a credit note. */
  saleRefunded: z.int().default(0),
  /** Cash only. The change is `tendered - amount`. */
  tendered: z.int().nullable().default(null),
  splitIndex: z.int().nullable().default(null),
  providerRef: z.string().nullable().default(null),
  /** Set only for a UPI provider's request: what it asked for. Once paid, `amount` is what arrived. */
  requestedAmount: z.int().nullable().default(null),
  /** Who confirmed a UPI payment that no provider verified. */
  confirmedBy: z.object({ id: z.string(), name: z.string() }).nullable().default(null),
  takenBy: z.string(),
  takenByName: z.string(),
  createdAt: timestampSchema,
  paidAt: timestampSchema.nullable().default(null),

  // Assigned by the ledger when the payment becomes `paid`.
  businessDate: z.string().nullable().default(null),
  shiftId: z.string().nullable().default(null),
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentCollection: Collection<Payment> = {
  name: "payments",
  schema: paymentSchema,
  readPermission: "payments.take",
};
