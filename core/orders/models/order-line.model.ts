import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";
import { lineModifierSchema } from "@/core/menu/models/modifier.model";
import { orderSourceSchema, tabTypeSchema } from "./tab.model";

export const LINE_STATUSES = ["pending", "preparing", "ready", "served"] as const;
export const lineStatusSchema = z.enum(LINE_STATUSES);
export type LineStatus = z.infer<typeof lineStatusSchema>;

const orderLineSchema = z.object({
  id: z.string(),
  tabId: z.string(),
  /** `null` for a free-text line from a delivery platform. */
  itemId: z.string().nullable(),
  nameSnapshot: z.string(),
  /** Includes modifier deltas. */
  unitPrice: z.int(),
  modifiers: z.array(lineModifierSchema),
  note: z.string(),
  qty: z.int(),
  course: z.int(),
  station: z.string(),
  status: lineStatusSchema.default("pending"),
  held: z.boolean(),
  voided: z.boolean().default(false),
  comped: z.boolean().default(false),
  /** True for money that staff collect for a delivery platform. It is billed, but is not revenue. */
  isPassThrough: z.boolean().default(false),
  /** Why and by whom the line was voided or comped. */
  reason: z.string().nullable().default(null),
  actorId: z.string().nullable().default(null),
  /** True from a void until a cook acknowledges it. */
  isVoidUnacknowledged: z.boolean().default(false),
  reviewFlag: z.enum(["unknownItem", "acceptedOffline"]).nullable().default(null),
  /** What was deducted for this line, so that a void restores exactly that. */
  stockUsage: z.object({ stockItemId: z.string(), qtyMilli: z.int() }).nullable().default(null),
  createdAt: timestampSchema,

  /** A ticket is the lines that share `sendId`, `station` and `course`. */
  sendId: z.string(),
  ticketNumber: z.string(),
  /** Orders the lines of one send. */
  sortIndex: z.int(),
  /** `null` while the line is held. */
  firedAt: timestampSchema.nullable(),
  printCount: z.int().default(0),

  // Denormalized from the tab, which the kitchen role cannot read.
  tabLabel: z.string(),
  tabType: tabTypeSchema,
  tabSource: orderSourceSchema.default("pos"),
  waiterId: z.string(),
  waiterName: z.string(),
  isTabOpen: z.boolean(),

  /** Derived by `updateLine`. Listeners filter on it. */
  isLive: z.boolean().default(true),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderLineCollection: Collection<OrderLine> = {
  name: "orderLines",
  schema: orderLineSchema,
  readPermission: "restaurant.view",
};
