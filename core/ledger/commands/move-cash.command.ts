import { z } from "zod";
import { defineCommand, type Command } from "@/core/common/command";
import { amountSchema, idSchema, reasonSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { currentShiftCollection, MAX_CASH_MOVEMENTS, type CashMovement } from "../models/shift.model";
import { currentShiftQuery } from "../queries/shift.queries";
import { getOrCreateShift } from "../rules/current-shift";

const moveCashSchema = z.strictObject({ id: idSchema, amount: amountSchema.min(1), reason: reasonSchema });
type MoveCash = z.infer<typeof moveCashSchema>;

/** The movement joins the shift that is open when it arrives. A repeated `id` is a no-op. */
function defineMoveCashCommand(kind: CashMovement["kind"]): Command<MoveCash, void> {
  return defineCommand({
    type: `shifts.${kind}`,
    schema: moveCashSchema,
    permission: "shifts.manage",
    canQueueOffline: true,
    moneyKind: "drawer",
    getPrefetchQueries: () => [currentShiftQuery],
    execute(transaction, { id, amount, reason }, context): void {
      const shift = getOrCreateShift(transaction, context);
      if (shift.cashMovements.some((movement) => movement.id === id)) return;
      if (shift.cashMovements.length >= MAX_CASH_MOVEMENTS) {
        throw new RejectionError("shifts.tooManyMovements", { limit: MAX_CASH_MOVEMENTS });
      }
      const movement = {
        id,
        kind,
        amount,
        reason,
        actorName: context.actor.name,
        createdAt: context.issuedAt,
      };
      transaction.set(currentShiftCollection, {
        ...shift,
        cashMovements: [...shift.cashMovements, movement],
      });
      context.recordAudit({ subject: "", reason, amount });
    },
  });
}

export const payInCommand = defineMoveCashCommand("payIn");
export const payOutCommand = defineMoveCashCommand("payOut");
