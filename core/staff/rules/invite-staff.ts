import { assertPermission, type CommandContext } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { staffCollection, type Staff } from "../models/staff.model";
import { createStaff, type NewStaff } from "./create-staff";
import { assertCanBecomeOwner } from "./ownership";
import { recordStaffAudit } from "./staff-audit";
import { assertWithinStaffLimit } from "./staff-limit";
import { assertCanManageRole } from "./team-access";

export function inviteStaff(transaction: Transaction, invitee: NewStaff, context: CommandContext): Staff {
  // `context.actor` was read before the transaction, and may have lost access since.
  const inviter = transaction.getOrReject(staffCollection, context.actor.id);
  assertPermission(inviter, "team.manage");
  assertCanManageRole(inviter, invitee.role);

  const existingStaff = transaction.get(staffCollection, invitee.id);
  if (existingStaff) {
    const code = existingStaff.active ? "team.alreadyOnTeam" : "team.deactivated";
    throw new RejectionError(code, { name: existingStaff.name });
  }
  if (invitee.role === "owner") assertCanBecomeOwner(transaction, invitee, context.now);
  const staff = createStaff(transaction, invitee);
  serializeRestaurantEdit(transaction, staff.restaurantId);
  assertWithinStaffLimit(transaction);
  recordStaffAudit(context, staff);
  return staff;
}
