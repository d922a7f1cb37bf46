import { z } from "zod";
import { amountSchema } from "@/core/common/fields";
import { callKindSchema, type CallKind } from "@/core/guests/models/guest-call.model";
import { GUEST_ORDER_LIMITS, type GuestOrder } from "@/core/guests/models/guest-order.model";
import { lineRequestSchema } from "@/core/orders/models/line-request.model";

const MAX_TRACKED_ORDERS = 10;

const orderIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

const cartLineSchema = lineRequestSchema.pick({ id: true, name: true, selections: true, note: true }).extend({
  dishKey: z.string().min(1).max(128),
  qty: z.int().min(1).max(GUEST_ORDER_LIMITS.lineQuantity),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const cartRequestSchema = z.strictObject({
  lines: z.array(cartLineSchema).min(1).max(GUEST_ORDER_LIMITS.lines),
});

export const orderRequestSchema = cartRequestSchema.extend({
  id: orderIdSchema,
  expectedSubtotal: amountSchema,
});

export const callRequestSchema = z.strictObject({ kind: callKindSchema });

export const statusRequestSchema = z.strictObject({
  orderIds: z.array(orderIdSchema).max(MAX_TRACKED_ORDERS),
});

/** The JSON body of each `POST` endpoint under a guest link. */
export interface RequestBodies {
  cart: z.infer<typeof cartRequestSchema>;
  orders: z.infer<typeof orderRequestSchema>;
  calls: z.infer<typeof callRequestSchema>;
  status: z.infer<typeof statusRequestSchema>;
}

export interface StatusResponse {
  menuVersion: string;
  openCallKinds: CallKind[];
  orders: (Pick<GuestOrder, "id" | "status"> & { message: string; html: string })[];
}
