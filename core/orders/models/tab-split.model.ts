import { z } from "zod";

const splitPartSchema = z.object({
  /** What a payment's `splitIndex` refers to. A paid part keeps its index when the rest is split again. */
  index: z.int(),
  amount: z.int(),
  isPaid: z.boolean(),
  /** Empty in an equal split. */
  lines: z.array(z.object({ lineId: z.string(), qty: z.int() })),
});
export type SplitPart = z.infer<typeof splitPartSchema>;

/** Unpaid amounts go stale when the tab changes. Read them with `calculateSplitParts`. */
export const tabSplitSchema = z.object({
  parts: z.array(splitPartSchema),
  /** The tab's `lineCount` when the amounts were calculated. */
  lineCount: z.int(),
});
