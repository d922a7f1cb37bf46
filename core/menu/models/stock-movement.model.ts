import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

/** The net change that one command made to one stock item. */
const stockMovementSchema = z.object({
  id: z.string(),
  stockItemId: z.string(),
  /** The commit order within the stock item. `createdAt` does not order concurrent commands. */
  sequence: z.int(),
  commandType: z.string(),
  deltaMilli: z.int(),
  /** The quantity after the change. */
  qtyMilli: z.int(),
  reason: z.string().nullable(),
  actorName: z.string(),
  createdAt: timestampSchema,
});
export type StockMovement = z.infer<typeof stockMovementSchema>;

export const stockMovementCollection: Collection<StockMovement> = {
  name: "stockMovements",
  schema: stockMovementSchema,
  readPermission: "stock.manage",
};
