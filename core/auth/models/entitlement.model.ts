import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { timestampSchema } from "@/core/common/fields";

export const PRO_PLAN_ID = "pro";

export const paidPlanSchema = z.object({
  planId: z.string(),
  /** `null` for a purchase that does not expire. */
  expiresAt: timestampSchema.nullable(),
});
export type PaidPlan = z.infer<typeof paidPlanSchema>;

const entitlementSchema = z.object({
  /** The Firebase Auth user id. */
  id: z.string(),
  paidPlan: paidPlanSchema.nullable().default(null),
  /** Stored here so that one precondition guards the plan's limit across restaurants. */
  ownedRestaurantIds: z.array(z.string()).default([]),
  /** The subset of `ownedRestaurantIds` that another user created. */
  receivedRestaurantIds: z.array(z.string()).default([]),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** A top-level collection. A user reads their own `paidPlan` from their account. */
export const entitlementCollection: Collection<Entitlement> = {
  name: "entitlements",
  schema: entitlementSchema,
  readPermission: null,
};
