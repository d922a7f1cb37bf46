import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";
import { platformIdSchema } from "./delivery-link.model";
import { platformOrderSchema } from "./platform-order.model";

const progressReportSchema = z.enum(["accepted", "ready", "declined"]);
export type ProgressReport = z.infer<typeof progressReportSchema>;

const deliveryOrderSchema = z.object({
  /** Derived from `platform` and `externalId`. It is also the id of the order's tab. */
  id: z.string(),
  platform: platformIdSchema,
  platformName: z.string(),
  externalId: z.string(),
  /** `null` if the order is unreadable, or was cancelled before it was fetched. */
  details: platformOrderSchema.nullable().default(null),
  /** A `dismissed` order is an unreadable one that staff handle on the platform itself. */
  status: z.enum(["waiting", "accepted", "declined", "dismissed", "cancelled"]),
  /** Why the order was not accepted automatically. */
  holdCause: z
    .enum(["closed", "soldOut", "scheduled", "unreadable", "declineRefused"])
    .nullable()
    .default(null),
  soldOutNames: z.array(z.string()).default([]),
  receivedAt: timestampSchema,
  /** When `status` last changed. */
  changedAt: timestampSchema,
  sentReports: z.array(progressReportSchema).default([]),
  /** True from a decision until the platform has the order's final report. */
  hasOpenReports: z.boolean().default(false),
});
export type DeliveryOrder = z.infer<typeof deliveryOrderSchema>;
export type OrderIdentity = Pick<DeliveryOrder, "id" | "platform" | "platformName" | "externalId">;

export const deliveryOrderCollection: Collection<DeliveryOrder> = {
  name: "deliveryOrders",
  schema: deliveryOrderSchema,
  readPermission: "orders.take",
};
