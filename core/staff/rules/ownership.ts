import { union, without } from "es-toolkit";
import { entitlementCollection } from "@/core/auth/models/entitlement.model";
import { canReceiveRestaurant, getEntitlement } from "@/core/auth/rules/plan";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import type { Staff } from "../models/staff.model";

export function isActiveOwner({ role, active }: Staff): boolean {
  return active && role === "owner";
}

export function assertCanBecomeOwner(
  transaction: Transaction,
  { id, name }: Pick<Staff, "id" | "name">,
  now: number,
): void {
  if (!canReceiveRestaurant(getEntitlement(transaction, id), now)) {
    throw new RejectionError("team.ownerPlanLimit", { name });
  }
}

/** Records the ownership on the restaurant and on the owner's entitlement. */
export function addOwner(transaction: Transaction, { id, restaurantId }: Staff): void {
  const { ownerIds, creatorId } = transaction.getOrReject(restaurantCollection, restaurantId);
  transaction.update(restaurantCollection, restaurantId, { ownerIds: union(ownerIds, [id]) });
  const entitlement = getEntitlement(transaction, id);
  transaction.set(entitlementCollection, {
    ...entitlement,
    ownedRestaurantIds: union(entitlement.ownedRestaurantIds, [restaurantId]),
    receivedRestaurantIds: union(entitlement.receivedRestaurantIds, id === creatorId ? [] : [restaurantId]),
  });
}

/** Stops the restaurant from counting against the owner's plan. */
export function releaseOwnedRestaurant(transaction: Transaction, { id, restaurantId }: Staff): void {
  const entitlement = getEntitlement(transaction, id);
  transaction.set(entitlementCollection, {
    ...entitlement,
    ownedRestaurantIds: without(entitlement.ownedRestaurantIds, restaurantId),
    receivedRestaurantIds: without(entitlement.receivedRestaurantIds, restaurantId),
  });
}

/** Rejects if `owner` is the last one. `ownerId` passes to the longest-standing remaining owner. */
export function removeOwner(transaction: Transaction, owner: Staff): void {
  const restaurant = transaction.getOrReject(restaurantCollection, owner.restaurantId);
  const ownerIds = without(restaurant.ownerIds, owner.id);
  const [successorId] = ownerIds;
  if (!successorId) throw new RejectionError("team.lastOwner");
  const ownerId = restaurant.ownerId === owner.id ? successorId : restaurant.ownerId;
  transaction.update(restaurantCollection, restaurant.id, { ownerId, ownerIds });
  releaseOwnedRestaurant(transaction, owner);
}
