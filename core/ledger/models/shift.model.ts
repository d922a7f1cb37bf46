import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";
import { salesTotalsSchema } from "./sales-totals.model";

export const MAX_CASH_MOVEMENTS = 200;
const MAX_DOCUMENT_ID_LENGTH = 1500;

/** A shift takes the id of the command that opened it, and a server command's id need not match `idSchema`. */
export const shiftIdSchema = z.string().min(1).max(MAX_DOCUMENT_ID_LENGTH);

const cashMovementSchema = z.object({
  id: z.string(),
  kind: z.enum(["payIn", "payOut"]),
  amount: z.int(),
  reason: z.string(),
  actorName: z.string(),
  createdAt: timestampSchema,
});
export type CashMovement = z.infer<typeof cashMovementSchema>;

const shiftSchema = z.object({
  id: z.string(),
  /** The id that tabs and payments reference. It becomes `id` when the shift closes. */
  shiftId: z.string(),
  openedAt: timestampSchema,
  openingFloat: z.int().default(0),
  cashMovements: z.array(cashMovementSchema).default([]),
  /** Guards the invariant that a shift closes with no open tab. */
  openTabIds: z.array(z.string()).default([]),
  /** `byItem`, `byDate` and `byHour` stay empty, because every opened tab rewrites this document. */
  totals: salesTotalsSchema,

  // Set when the shift closes.
  closedAt: timestampSchema.nullable().default(null),
  closedBy: z.string().nullable().default(null),
  closedByName: z.string().nullable().default(null),
  cashExpected: z.int().default(0),
  cashCounted: z.int().default(0),
  forceCloseReason: z.string().nullable().default(null),
});
export type Shift = z.infer<typeof shiftSchema>;

/** Holds the open shift under `SINGLETON_ID`, so that a precondition can guard it. */
export const currentShiftCollection: Collection<Shift> = {
  name: "currentShift",
  schema: shiftSchema,
  readPermission: "shifts.manage",
};

/** Closed shifts, which are immutable. */
export const shiftCollection: Collection<Shift> = { ...currentShiftCollection, name: "shifts" };
