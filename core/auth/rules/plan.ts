import type { Transaction } from "@/core/common/transaction";
import {
  entitlementCollection,
  PRO_PLAN_ID,
  type Entitlement,
  type PaidPlan,
} from "../models/entitlement.model";

/** How many restaurants one user may own. */
export const RESTAURANT_LIMITS = { free: 1, [PRO_PLAN_ID]: 50 } as const;
export type PlanId = keyof typeof RESTAURANT_LIMITS;

export function getActivePlanId(paidPlan: PaidPlan | null, now: number): PlanId {
  if (paidPlan?.planId !== PRO_PLAN_ID) return "free";
  return paidPlan.expiresAt === null || now < paidPlan.expiresAt ? PRO_PLAN_ID : "free";
}

export function getEntitlement(transaction: Transaction, userId: string): Entitlement {
  return transaction.get(entitlementCollection, userId) ?? entitlementCollection.schema.parse({ id: userId });
}

export function canOwnAnotherRestaurant(
  { paidPlan, ownedRestaurantIds }: Omit<Entitlement, "id">,
  now: number,
): boolean {
  return ownedRestaurantIds.length < RESTAURANT_LIMITS[getActivePlanId(paidPlan, now)];
}
