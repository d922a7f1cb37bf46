import type { Actor } from "@/core/common/command";
import { hasPermission } from "@/core/common/permissions";
import { RejectionError } from "@/core/common/rejection";
import type { Table } from "../models/table.model";

export function canServeTable(actor: Actor, table: Table): boolean {
  return (
    hasPermission(actor.role, "tables.serveAll") ||
    table.waiterIds.length === 0 ||
    table.waiterIds.includes(actor.id)
  );
}

export function createNotAssignedError({ label }: Table): RejectionError {
  return new RejectionError("tables.notAssigned", { label });
}

export function assertCanServeTable(actor: Actor, table: Table): void {
  if (!canServeTable(actor, table)) throw createNotAssignedError(table);
}
