import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { tableCollection } from "@/core/tables/models/table.model";
import { getStaffForUpdate } from "../rules/team-access";
import { setWaiterTables } from "../rules/waiter-tables";

export const assignTablesCommand = defineCommand({
  type: "team.assignTables",
  schema: z.strictObject({ staffId: idSchema, tableIds: z.array(idSchema).max(LIMITS.tables) }),
  permission: "team.manage",
  canQueueOffline: false,
  execute(transaction, { staffId, tableIds }, { actor }): void {
    const { name, role, active } = getStaffForUpdate(transaction, actor, staffId);
    if (!active) throw new RejectionError("team.deactivated", { name });
    if (role !== "waiter") throw new RejectionError("team.notWaiter", { name });
    transaction.getAllOrReject(tableCollection, tableIds);
    setWaiterTables(transaction, staffId, tableIds);
  },
});
