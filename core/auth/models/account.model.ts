import { z } from "zod";
import { roleSchema } from "@/core/common/permissions";
import { paidPlanSchema } from "./entitlement.model";

export const ACCOUNTS_COLLECTION_NAME = "accounts";

const membershipSchema = z.object({
  restaurantId: z.string(),
  restaurantName: z.string(),
  staffName: z.string(),
  role: roleSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

/** `accounts/{userId}`: the server derives it from the user's Staff records and entitlement. */
export const accountSchema = z.object({
  email: z.string(),
  currentRestaurantId: z.string().nullable().default(null),
  /** Active memberships only. */
  memberships: z.array(membershipSchema).default([]),
  hasInactiveMembership: z.boolean().default(false),
  paidPlan: paidPlanSchema.nullable().default(null),
  receivedRestaurantIds: z.array(z.string()).default([]),
});
export type Account = z.infer<typeof accountSchema>;

export function getCurrentMembership(account: Account): Membership | null {
  return account.memberships.find(({ restaurantId }) => restaurantId === account.currentRestaurantId) ?? null;
}
