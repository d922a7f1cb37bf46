import type { ModifierGroup } from "@/core/menu/models/modifier.model";

/** `Half, Full +₹120.00`. */
export function formatOptions({ options }: ModifierGroup, formatMoney: (amount: number) => string): string {
  return options
    .map(({ name, priceDelta }) => {
      const sign = priceDelta > 0 ? "+" : "";
      return priceDelta === 0 ? name : `${name} ${sign}${formatMoney(priceDelta)}`;
    })
    .join(", ");
}
