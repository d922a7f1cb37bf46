import { sumBy } from "es-toolkit";
import type { CashMovement, Shift } from "../models/shift.model";

export function sumCashMovements(shift: Shift, kind: CashMovement["kind"]): number {
  return sumBy(shift.cashMovements, (movement) => (movement.kind === kind ? movement.amount : 0));
}

/** Cash payments net of change, less cash refunds. */
export function getNetCashTaken(shift: Shift): number {
  return shift.totals.byMethod.cash ?? 0;
}

export function calculateExpectedCash(shift: Shift): number {
  const netMovement = sumCashMovements(shift, "payIn") - sumCashMovements(shift, "payOut");
  return shift.openingFloat + getNetCashTaken(shift) + netMovement;
}

/** Negative when the drawer is short. */
export function calculateVariance(shift: Pick<Shift, "cashCounted" | "cashExpected">): number {
  return shift.cashCounted - shift.cashExpected;
}
