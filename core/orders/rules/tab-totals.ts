import { calculatePercentage, scaleAmount } from "@/core/common/money";
import type { OrderLine } from "../models/order-line.model";
import type { Tab } from "../models/tab.model";

type TotalsInput = Pick<Tab, "subtotal" | "discountRule" | "taxPct" | "roundingUnit" | "paid">;
type TabTotals = Pick<Tab, "discount" | "tax" | "rounding" | "total" | "balance">;

export function getLineAmount(line: Pick<OrderLine, "unitPrice" | "qty">): number {
  return line.unitPrice * line.qty;
}

export function isLineBillable(line: OrderLine): boolean {
  return !line.voided && !line.comped;
}

/** What `line` adds to its tab's subtotal. */
export function getBilledAmount(line: OrderLine): number {
  return isLineBillable(line) ? getLineAmount(line) : 0;
}

function calculateDiscount({ subtotal, discountRule }: TotalsInput): number {
  if (!discountRule) return 0;
  const { kind, value } = discountRule;
  return Math.min(subtotal, kind === "percent" ? calculatePercentage(subtotal, value) : value);
}

export function calculateTabTotals(tab: TotalsInput): TabTotals {
  const discount = calculateDiscount(tab);
  const taxableAmount = tab.subtotal - discount;
  const tax = calculatePercentage(taxableAmount, tab.taxPct);
  const unroundedTotal = taxableAmount + tax;
  const total = scaleAmount(unroundedTotal, 1, tab.roundingUnit) * tab.roundingUnit;
  return { discount, tax, rounding: total - unroundedTotal, total, balance: total - tab.paid };
}
