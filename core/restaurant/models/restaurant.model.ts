import { z } from "zod";
import { RESTAURANTS_COLLECTION_NAME, type Collection } from "@/core/common/collection";
import { nameSchema, timestampSchema } from "@/core/common/fields";
import { isValidTimezone } from "@/core/common/time";

export const restaurantDetailsSchema = z.strictObject({
  name: nameSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
  taxPct: z.number().min(0).max(100).multipleOf(0.001),
  timezone: nameSchema.refine(isValidTimezone),
});

/** A later hour would put most of a day's sales on the previous date. */
export const MAX_DAY_END_HOUR = 12;
export const dayEndHourSchema = z.int().min(0).max(MAX_DAY_END_HOUR);

const restaurantSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  taxPct: z.number(),
  timezone: z.string(),
  ownerId: z.string(),
  /** Every active owner. Stored here so that one precondition guards the last-owner invariant. */
  ownerIds: z.array(z.string()),
  /** It does not change when the ownership does. `null` if it was not recorded. */
  creatorId: z.string().nullable().default(null),
  createdAt: timestampSchema,
  dayEndHour: z.int().default(4),
  stations: z.array(z.string()).default(["Kitchen", "Grill", "Bar"]),
  /** Rounds the total of each new tab to a whole major unit. */
  roundsTotals: z.boolean().default(false),
  /** Set by the first sale. It locks `currency`. */
  hasSales: z.boolean().default(false),
});
export type Restaurant = z.infer<typeof restaurantSchema>;

export const restaurantCollection: Collection<Restaurant> = {
  name: RESTAURANTS_COLLECTION_NAME,
  schema: restaurantSchema,
  readPermission: "restaurant.view",
};
