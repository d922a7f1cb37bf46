import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

const restaurantDeletionSchema = z.object({
  /** The restaurant's id. */
  id: z.string(),
  requestedAt: timestampSchema,
});

/** A top-level collection of tombstones. Each reserves a deleted restaurant's id until its data is gone. */
export const restaurantDeletionCollection: Collection<z.infer<typeof restaurantDeletionSchema>> = {
  name: "restaurantDeletions",
  schema: restaurantDeletionSchema,
  readPermission: null,
};
