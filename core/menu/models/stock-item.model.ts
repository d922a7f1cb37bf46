import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { nameSchema } from "@/core/common/fields";

export const MAX_STOCK_ITEMS = 1000;
export const STOCK_DECIMALS = 3;
export const MAX_STOCK_MILLI = 1_000_000_000;

export const stockQuantitySchema = z.int().min(0).max(MAX_STOCK_MILLI);

export const stockItemDetailsSchema = z.strictObject({
  name: nameSchema,
  unit: nameSchema.max(16),
  thresholdMilli: stockQuantitySchema,
});

/** Quantities are integer thousandths of `unit`, so fractional deductions are exact. */
const stockItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  unit: z.string(),
  qtyMilli: z.int(),
  thresholdMilli: z.int(),
  /** The `sequence` of the item's latest stock movement. */
  movementCount: z.int().default(0),
  /** A cache of the largest `stockMilliPerUnit` among the linked dishes. `null` means that it is unknown. */
  maxPortionMilli: z.int().nullable().default(null),
});
export type StockItem = z.infer<typeof stockItemSchema>;

export const stockItemCollection: Collection<StockItem> = {
  name: "stockItems",
  schema: stockItemSchema,
  readPermission: "orders.take",
};
