import { SINGLETON_ID } from "@/core/common/collection";
import type { CommandContext } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { currentShiftCollection, type Shift } from "../models/shift.model";

/** Returns the open shift, or a new one that the caller must store. */
export function getOrCreateShift(transaction: Transaction, { commandId, now }: CommandContext): Shift {
  return (
    transaction.get(currentShiftCollection, SINGLETON_ID) ??
    currentShiftCollection.schema.parse({ id: SINGLETON_ID, shiftId: commandId, openedAt: now, totals: {} })
  );
}

/** Rejects unless `shiftId` is the open shift, so a repeated or stale command cannot change the next one. */
export function getOpenShiftOrReject(transaction: Transaction, shiftId: string): Shift {
  const shift = transaction.get(currentShiftCollection, SINGLETON_ID);
  if (shift?.shiftId !== shiftId) throw new RejectionError("shifts.alreadyClosed");
  return shift;
}
