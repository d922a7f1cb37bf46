import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";
import { salesTotalsSchema } from "./sales-totals.model";

const shiftSchema = z.object({
  id: z.string(),
  /** The id that tabs and payments reference. It becomes `id` when the shift closes. */
  shiftId: z.string(),
  openedAt: timestampSchema,
  openingFloat: z.int().default(0),
  /** Guards the invariant that a shift closes with no open tab. */
  openTabIds: z.array(z.string()).default([]),
  totals: salesTotalsSchema,
  closedAt: timestampSchema.nullable().default(null),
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
