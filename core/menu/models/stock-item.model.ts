import { z } from "zod";
import type { Collection } from "@/core/common/collection";

/** Quantities are integer thousandths of `unit`, so fractional deductions are exact. */
const stockItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  unit: z.string(),
  qtyMilli: z.int(),
  thresholdMilli: z.int(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

export const stockItemCollection: Collection<StockItem> = {
  name: "stockItems",
  schema: stockItemSchema,
  readPermission: "orders.take",
};
