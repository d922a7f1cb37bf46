import type { Domain } from "@/core/common/domain";
import { assignStationsCommand } from "./commands/assign-stations.command";
import { assignTablesCommand } from "./commands/assign-tables.command";
import { changeRoleCommand } from "./commands/change-role.command";
import { deactivateStaffCommand } from "./commands/deactivate-staff.command";
import { reactivateStaffCommand } from "./commands/reactivate-staff.command";
import { renameStaffCommand } from "./commands/rename-staff.command";
import { transferOwnershipCommand } from "./commands/transfer-ownership.command";
import { staffCollection, staffContactCollection } from "./models/staff.model";

export const staffDomain: Domain = {
  collections: [staffCollection, staffContactCollection],
  commands: [
    changeRoleCommand,
    renameStaffCommand,
    assignStationsCommand,
    assignTablesCommand,
    deactivateStaffCommand,
    reactivateStaffCommand,
    transferOwnershipCommand,
  ],
};
