import { z } from "zod";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";

export const MIN_SPLIT_PARTS = 2;
export const MAX_SPLIT_PARTS = 20;
/** The number of line entries across all parts. It bounds the size of the tab document. */
export const MAX_SPLIT_ASSIGNMENTS = 1000;

/** An index can exceed `MAX_SPLIT_PARTS`, because a balance left after the last part becomes a new part. */
export const splitIndexSchema = z.int().min(0).max(999).nullable();

export const partRequestSchema = z.strictObject({
  lines: z
    .array(z.strictObject({ lineId: idSchema, qty: z.int().min(1).max(LIMITS.lineQuantity) }))
    .max(LIMITS.linesPerTab),
});
export type PartRequest = z.infer<typeof partRequestSchema>;
