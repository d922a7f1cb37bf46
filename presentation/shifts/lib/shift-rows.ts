import { formatMoney } from "@/core/common/money";
import type { CashMovement, Shift } from "@/core/ledger/models/shift.model";
import { getNetCashTaken, sumCashMovements } from "@/core/ledger/rules/shift-cash";
import { i18n } from "@/helpers/i18n";
import type { AmountRow } from "@/presentation/reports/lib/amount-rows";

/** Unary minus would turn 0 into -0, which formats with a sign. */
function negateAmount(amount: number): number {
  return 0 - amount;
}

export function getSignedAmount({ kind, amount }: CashMovement): number {
  return kind === "payIn" ? amount : negateAmount(amount);
}

/** The rows add up to the expected cash. */
export function listCashRows(shift: Shift): AmountRow[] {
  const { cashRefunds } = shift.totals;
  return [
    { label: i18n.t("shifts:cash.float"), amount: shift.openingFloat },
    { label: i18n.t("shifts:cash.payments"), amount: getNetCashTaken(shift) + cashRefunds },
    { label: i18n.t("shifts:cash.payIns"), amount: sumCashMovements(shift, "payIn") },
    { label: i18n.t("shifts:cash.payOuts"), amount: negateAmount(sumCashMovements(shift, "payOut")) },
    { label: i18n.t("shifts:cash.refunds"), amount: negateAmount(cashRefunds) },
  ];
}

export function formatVariance(variance: number, currency: string): string {
  if (variance === 0) return i18n.t("shifts:variance.exact");
  const amount = formatMoney(Math.abs(variance), currency);
  return i18n.t(variance < 0 ? "shifts:variance.short" : "shifts:variance.over", { amount });
}
