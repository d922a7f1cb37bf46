import { difference } from "es-toolkit";
import type { Transaction } from "@/core/common/transaction";
import {
  entitlementCollection,
  PRO_PLAN_ID,
  type Entitlement,
  type PaidPlan,
} from "../models/entitlement.model";

/** The limit of `canCreateRestaurant` and of `canReceiveRestaurant`. */
export const RESTAURANT_LIMITS = { free: 1, [PRO_PLAN_ID]: 50 } as const;
export type PlanId = keyof typeof RESTAURANT_LIMITS;

export function getActivePlanId(paidPlan: PaidPlan | null, now: number): PlanId {
  if (paidPlan?.planId !== PRO_PLAN_ID) return "free";
  return paidPlan.expiresAt === null || now < paidPlan.expiresAt ? PRO_PLAN_ID : "free";
}

export function getEntitlement(transaction: Transaction, userId: string): Entitlement {
  return transaction.get(entitlementCollection, userId) ?? entitlementCollection.schema.parse({ id: userId });
}

function isBelowLimit(restaurantIds: string[], paidPlan: PaidPlan | null, now: number): boolean {
  return restaurantIds.length < RESTAURANT_LIMITS[getActivePlanId(paidPlan, now)];
}

/** Received restaurants do not count, because another user can add one without this user's consent. */
export function canCreateRestaurant(
  { paidPlan, ownedRestaurantIds, receivedRestaurantIds }: Omit<Entitlement, "id">,
  now: number,
): boolean {
  return isBelowLimit(difference(ownedRestaurantIds, receivedRestaurantIds), paidPlan, now);
}

/** Every owned restaurant counts, so that other accounts cannot supply an unbounded number. */
export function canReceiveRestaurant({ paidPlan, ownedRestaurantIds }: Entitlement, now: number): boolean {
  return isBelowLimit(ownedRestaurantIds, paidPlan, now);
}
