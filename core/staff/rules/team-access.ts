import type { Actor } from "@/core/common/command";
import { hasPermission, type Role } from "@/core/common/permissions";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { staffCollection, type Staff } from "../models/staff.model";

/** Whether `actor` may assign `role`, or change someone who has it. */
export function canManageRole(actor: Actor, role: Role): boolean {
  return hasPermission(actor.role, role === "owner" ? "restaurant.own" : "team.manage");
}

export function assertCanManageRole(actor: Actor, role: Role): void {
  if (!canManageRole(actor, role)) throw new RejectionError("team.ownerOnly");
}

/**
 * Returns the Staff record that `actor` is about to change. Rewriting the restaurant serializes team
 * changes, so of two people who deactivate each other at once, the second finds their access gone.
 */
export function getStaffForUpdate(transaction: Transaction, actor: Actor, staffId: string): Staff {
  const staff = transaction.getOrReject(staffCollection, staffId);
  assertCanManageRole(actor, staff.role);
  serializeRestaurantEdit(transaction, staff.restaurantId);
  return staff;
}
