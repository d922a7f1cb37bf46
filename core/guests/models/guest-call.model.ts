import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

export const callKindSchema = z.enum(["waiter", "bill"]);
export type CallKind = z.infer<typeof callKindSchema>;

const guestCallSchema = z.object({
  id: z.string(),
  tableId: z.string(),
  tableLabel: z.string(),
  kind: callKindSchema,
  createdAt: timestampSchema,
  /** The id of the staff member who acknowledged the call, or `null` while it is open. */
  ackBy: z.string().nullable().default(null),
  ackAt: timestampSchema.nullable().default(null),
});
export type GuestCall = z.infer<typeof guestCallSchema>;

export const guestCallCollection: Collection<GuestCall> = {
  name: "guestCalls",
  schema: guestCallSchema,
  readPermission: "orders.take",
};
