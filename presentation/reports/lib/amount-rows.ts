import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { paymentMethodSchema } from "@/core/payments/models/payment.model";
import { i18n } from "@/helpers/i18n";

export interface AmountRow {
  label: string;
  amount: number;
}

const ADJUSTMENT_FIGURES = ["discounts", "voids", "comps", "refunds", "writeOffs"] as const;

export function listAdjustmentRows(totals: SalesTotals): AmountRow[] {
  return ADJUSTMENT_FIGURES.map((figure) => ({
    label: i18n.t(`reports:figures.${figure}`),
    amount: totals[figure],
  }));
}

/** Omits delivery platforms when they collected nothing. */
export function listMethodRows({ byMethod }: SalesTotals): AmountRow[] {
  return paymentMethodSchema.options
    .filter((method) => method !== "platform" || byMethod.platform)
    .map((method) => ({ label: i18n.t(`reports:methods.${method}`), amount: byMethod[method] ?? 0 }));
}
