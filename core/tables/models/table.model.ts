import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { idSchema, nameSchema, optionalNameSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";

export const tableDetailsSchema = z.strictObject({
  label: nameSchema.max(24),
  seats: z.int().min(1).max(LIMITS.covers),
  area: optionalNameSchema,
});

/** The minimum length keeps a token unguessable. */
export const qrTokenSchema = idSchema.min(20);

const tableSchema = z.object({
  id: z.string(),
  label: z.string(),
  seats: z.int(),
  area: z.string().default(""),
  qrToken: z.string(),
  state: z.enum(["free", "open", "billRequested"]).default("free"),
  /** Guards the invariant of one open tab per table. */
  currentTabId: z.string().nullable().default(null),
  /** How many times a party has left the table. It tells one party from the next. */
  releaseCount: z.int().default(0),
  /** Empty means that any waiter may serve the table. */
  waiterIds: z.array(z.string()).default([]),
});
export type Table = z.infer<typeof tableSchema>;

export const tableCollection: Collection<Table> = {
  name: "tables",
  schema: tableSchema,
  readPermission: "orders.take",
};
