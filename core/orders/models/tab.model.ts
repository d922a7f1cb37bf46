import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";
import { tabSplitSchema } from "./tab-split.model";

export const tabTypeSchema = z.enum(["dineIn", "takeaway", "delivery"]);
export const orderSourceSchema = z.enum(["pos", "qr", "deliveryA", "deliveryB"]);

const tabSchema = z.object({
  id: z.string(),
  type: tabTypeSchema,
  source: orderSourceSchema,
  /** True once a guest's QR order has joined the tab, whoever opened it. */
  hasQrOrder: z.boolean().default(false),
  /** The table's label, the takeaway customer's name, or the delivery platform's name and order number. */
  label: z.string(),
  tableId: z.string().nullable().default(null),
  externalId: z.string().nullable().default(null),
  covers: z.int().default(0),
  customerName: z.string().nullable().default(null),
  openedBy: z.string(),
  waiterId: z.string(),
  waiterName: z.string(),
  /** A `merged` tab is only a pointer to `mergedIntoId`. */
  state: z.enum(["open", "closed", "voided", "merged"]).default("open"),
  mergedIntoId: z.string().nullable().default(null),
  /** On an ended tab: the tab that received the lines that arrived afterwards. */
  lateLinesTabId: z.string().nullable().default(null),
  /** Flags the tab for a manager. */
  needsReview: z.boolean().default(false),
  openedAt: timestampSchema,
  closedAt: timestampSchema.nullable().default(null),
  /** Includes voided lines. */
  lineCount: z.int().default(0),

  taxPct: z.number(),
  /** `total` is a multiple of this many minor units. */
  roundingUnit: z.int().default(1),
  /** `value` is a percentage or an amount in minor units, according to `kind`. */
  discountRule: z
    .object({ kind: z.enum(["percent", "amount"]), value: z.number(), reason: z.string() })
    .nullable()
    .default(null),
  /** The sum of the lines that are neither voided nor comped. */
  subtotal: z.int().default(0),
  paid: z.int().default(0),
  lastPaidAt: timestampSchema.nullable().default(null),
  split: tabSplitSchema.nullable().default(null),

  // Derived by `calculateTabTotals`.
  discount: z.int().default(0),
  tax: z.int().default(0),
  rounding: z.int().default(0),
  total: z.int().default(0),
  balance: z.int().default(0),

  /** The part of `subtotal` that is on pass-through lines. `closeTab` sets it. */
  passThroughAmount: z.int().default(0),

  // Assigned by the ledger when the tab ends.
  invoiceNumber: z.string().nullable().default(null),
  businessDate: z.string().nullable().default(null),
  shiftId: z.string().nullable().default(null),
});
export type Tab = z.infer<typeof tabSchema>;

export const tabCollection: Collection<Tab> = {
  name: "tabs",
  schema: tabSchema,
  readPermission: "orders.take",
};

const tabContactSchema = z.object({ id: z.string(), phone: z.string() });
export type TabContact = z.infer<typeof tabContactSchema>;

/** The customer's phone number, keyed by tab id. */
export const tabContactCollection: Collection<TabContact> = {
  name: "tabContacts",
  schema: tabContactSchema,
  readPermission: "orders.take",
};
