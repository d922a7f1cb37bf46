import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema, nameSchema } from "@/core/common/fields";
import { staffCollection } from "../models/staff.model";
import { getStaffForUpdate } from "../rules/team-access";

/** It is audited because the activity log identifies people by name. */
export const renameStaffCommand = defineCommand({
  type: "team.renameStaff",
  schema: z.strictObject({ staffId: idSchema, name: nameSchema }),
  permission: "team.manage",
  canQueueOffline: false,
  execute(transaction, { staffId, name }, context): void {
    const staff = getStaffForUpdate(transaction, context.actor, staffId);
    if (staff.name === name) return;
    transaction.update(staffCollection, staffId, { name });
    context.recordAudit({ subject: `${staff.name} → ${name}`, reason: null, amount: null });
  },
});
