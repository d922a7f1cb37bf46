import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { recordStaffAudit } from "../rules/staff-audit";
import { getStaffForUpdate } from "../rules/team-access";
import { updateAccess } from "../rules/update-access";

export const deactivateStaffCommand = defineCommand({
  type: "team.deactivateStaff",
  schema: z.strictObject({ staffId: idSchema }),
  permission: "team.manage",
  canQueueOffline: false,
  execute(transaction, { staffId }, context): void {
    const staff = getStaffForUpdate(transaction, context.actor, staffId);
    if (!staff.active) return;
    updateAccess(transaction, staff, { active: false }, context.now);
    recordStaffAudit(context, staff);
  },
});
