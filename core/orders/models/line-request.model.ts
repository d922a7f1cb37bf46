import { z } from "zod";
import { idSchema, nameSchema, noteSchema, timestampSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { modifierSelectionSchema } from "@/core/menu/models/modifier.model";

const MAX_SELECTIONS_PER_LINE = 60;

/** A dish as ordered, before the server prices it. */
export const lineRequestSchema = z.strictObject({
  id: idSchema,
  itemId: idSchema,
  /** Identifies the dish to staff if it has been deleted from the menu. */
  name: nameSchema,
  qty: z.int().min(1).max(LIMITS.lineQuantity),
  course: z.int().min(1).max(LIMITS.courses),
  selections: z.array(modifierSelectionSchema).max(MAX_SELECTIONS_PER_LINE),
  note: noteSchema,
  /** Prices and opening hours are evaluated at this time. */
  addedAt: timestampSchema,
});
export type LineRequest = z.infer<typeof lineRequestSchema>;
