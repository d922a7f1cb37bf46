import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { recordStaffAudit } from "../rules/staff-audit";
import { assertWithinStaffLimit } from "../rules/staff-limit";
import { getStaffForUpdate } from "../rules/team-access";
import { updateAccess } from "../rules/update-access";

export const reactivateStaffCommand = defineCommand({
  type: "team.reactivateStaff",
  schema: z.strictObject({ staffId: idSchema }),
  permission: "team.manage",
  canQueueOffline: false,
  execute(transaction, { staffId }, context): void {
    const staff = getStaffForUpdate(transaction, context.actor, staffId);
    if (staff.active) return;
    updateAccess(transaction, staff, { active: true }, context.now);
    serializeRestaurantEdit(transaction, context.restaurantId);
    assertWithinStaffLimit(transaction);
    recordStaffAudit(context, staff);
  },
});
