import { z } from "zod";

export const ROLES = ["owner", "manager", "captain", "waiter", "kitchen"] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

const OWNER_ROLES = ["owner"] as const;
const MANAGER_ROLES = [...OWNER_ROLES, "manager"] as const;
const HOST_ROLES = [...MANAGER_ROLES, "captain"] as const;
const FLOOR_ROLES = [...HOST_ROLES, "waiter"] as const;

/** The single source of authorization for navigation, buttons, Functions and the rules tests. */
const ROLES_BY_PERMISSION = {
  "restaurant.view": ROLES,
  "restaurant.edit": MANAGER_ROLES,
  "restaurant.own": OWNER_ROLES,
  "team.manage": MANAGER_ROLES,
  "tables.manage": MANAGER_ROLES,
  "tables.serveAll": HOST_ROLES,
  "menu.manage": MANAGER_ROLES,
  "stock.manage": MANAGER_ROLES,
  "offers.manage": MANAGER_ROLES,
  "hours.override": MANAGER_ROLES,
  "orders.take": FLOOR_ROLES,
  "orders.adjust": MANAGER_ROLES,
  "payments.take": FLOOR_ROLES,
  "payments.adjust": MANAGER_ROLES,
  "kitchen.operate": [...MANAGER_ROLES, "kitchen"],
  "tickets.update": ROLES,
  "reservations.manage": HOST_ROLES,
  "guestQr.manage": MANAGER_ROLES,
  "delivery.manage": MANAGER_ROLES,
  "shifts.manage": MANAGER_ROLES,
  "shifts.forceClose": OWNER_ROLES,
  "reports.view": MANAGER_ROLES,
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
