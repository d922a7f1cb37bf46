import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { roleSchema } from "@/core/common/permissions";
import { recordStaffAudit } from "../rules/staff-audit";
import { assertCanManageRole, getStaffForUpdate } from "../rules/team-access";
import { updateAccess } from "../rules/update-access";

export const changeRoleCommand = defineCommand({
  type: "team.changeRole",
  schema: z.strictObject({ staffId: idSchema, role: roleSchema }),
  permission: "team.manage",
  canQueueOffline: false,
  execute(transaction, { staffId, role }, context): void {
    assertCanManageRole(context.actor, role);
    const staff = getStaffForUpdate(transaction, context.actor, staffId);
    if (staff.role === role) return;
    updateAccess(transaction, staff, { role }, context.now);
    recordStaffAudit(context, staff, role);
  },
});
