import type { ModifierGroup } from "@/core/menu/models/modifier.model";

type MoneyFormatter = (amount: number) => string;

/** `Full +₹120.00`, or only the name if `priceDelta` is 0. */
export function formatOption(
  { name, priceDelta }: ModifierGroup["options"][number],
  formatMoney: MoneyFormatter,
): string {
  const sign = priceDelta > 0 ? "+" : "";
  return priceDelta === 0 ? name : `${name} ${sign}${formatMoney(priceDelta)}`;
}

/** `Half, Full +₹120.00`. */
export function formatOptions({ options }: ModifierGroup, formatMoney: MoneyFormatter): string {
  return options.map((option) => formatOption(option, formatMoney)).join(", ");
}
