import type { CommandContext } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { stockItemCollection } from "../models/stock-item.model";
import { stockMovementCollection } from "../models/stock-movement.model";

/**
 * Writes one movement for each stock item whose quantity `transaction` has changed. It skips an item that
 * already has a movement in `transaction`, so a command can call it with a `reason` before the server does.
 */
export function recordStockMovements(
  transaction: Transaction,
  context: CommandContext,
  commandType: string,
  reason: string | null = null,
): void {
  const recordedIds = new Set(
    transaction.getChangesIn(stockMovementCollection).map(({ after }) => after?.stockItemId),
  );
  for (const { id, before, after } of transaction.getChangesIn(stockItemCollection)) {
    if (!after || recordedIds.has(id)) continue;
    const deltaMilli = after.qtyMilli - (before?.qtyMilli ?? 0);
    if (deltaMilli === 0) continue;
    const sequence = after.movementCount + 1;
    transaction.update(stockItemCollection, id, { movementCount: sequence });
    transaction.create(stockMovementCollection, {
      id: `${context.commandId}-${id}`,
      stockItemId: id,
      sequence,
      commandType,
      deltaMilli,
      qtyMilli: after.qtyMilli,
      reason,
      actorName: context.actor.name,
      createdAt: context.issuedAt,
    });
  }
}
