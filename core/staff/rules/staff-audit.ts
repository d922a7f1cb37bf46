import { capitalize } from "es-toolkit";
import type { CommandContext } from "@/core/common/command";
import type { Role } from "@/core/common/permissions";
import type { Staff } from "../models/staff.model";

/** Logs `Asha · Waiter`, or `Asha · Waiter → Captain` when `newRole` is given. */
export function recordStaffAudit(context: CommandContext, { name, role }: Staff, newRole?: Role): void {
  const roles = newRole ? [role, newRole] : [role];
  context.recordAudit({
    subject: `${name} · ${roles.map(capitalize).join(" → ")}`,
    reason: null,
    amount: null,
  });
}
