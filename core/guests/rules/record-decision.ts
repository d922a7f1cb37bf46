import type { CommandContext } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { tableCollection } from "@/core/tables/models/table.model";
import { assertCanServeTable } from "@/core/tables/rules/table-access";
import { guestOrderCollection, type GuestOrder } from "../models/guest-order.model";

/** Rejects if the order's table is assigned to other waiters. Anyone may decide for a removed table. */
export function recordDecision(
  transaction: Transaction,
  order: GuestOrder,
  status: "accepted" | "declined",
  { actor, now }: CommandContext,
): void {
  const table = transaction.get(tableCollection, order.tableId);
  if (table) assertCanServeTable(actor, table);
  transaction.update(guestOrderCollection, order.id, { status, decidedBy: actor.id, decidedAt: now });
}
