import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema, nameSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { assertNameIsConfirmed } from "@/core/restaurant/rules/confirmation";
import { staffCollection } from "../models/staff.model";
import { recordStaffAudit } from "../rules/staff-audit";
import { getStaffForUpdate } from "../rules/team-access";
import { updateAccess } from "../rules/update-access";

/** Makes `staffId` an owner and the actor a manager. */
export const transferOwnershipCommand = defineCommand({
  type: "team.transferOwnership",
  schema: z.strictObject({ staffId: idSchema, confirmationName: nameSchema }),
  permission: "restaurant.own",
  canQueueOffline: false,
  execute(transaction, { staffId, confirmationName }, context): void {
    const { actor, restaurantId, now } = context;
    assertNameIsConfirmed(transaction.getOrReject(restaurantCollection, restaurantId), confirmationName);
    if (staffId === actor.id) throw new RejectionError("team.transferToSelf");
    const successor = getStaffForUpdate(transaction, actor, staffId);
    if (!successor.active) throw new RejectionError("team.deactivated", { name: successor.name });

    updateAccess(transaction, successor, { role: "owner" }, now);
    updateAccess(transaction, transaction.getOrReject(staffCollection, actor.id), { role: "manager" }, now);
    transaction.update(restaurantCollection, restaurantId, { ownerId: staffId });
    recordStaffAudit(context, successor, "owner");
  },
});
