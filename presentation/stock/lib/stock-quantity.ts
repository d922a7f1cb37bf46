import { MAX_STOCK_MILLI, STOCK_DECIMALS } from "@/core/menu/models/stock-item.model";
import { i18n } from "@/helpers/i18n";
import { createNumberTextSchema } from "@/presentation/shared/forms/text-schemas";

/** Formats thousandths with no trailing zeros: `12.5`. */
export function formatStockNumber(qtyMilli: number): string {
  return String(qtyMilli / 10 ** STOCK_DECIMALS);
}

/** `12.5 kg`. */
export function formatStockQuantity(qtyMilli: number, unit: string): string {
  return `${formatStockNumber(qtyMilli)} ${unit}`;
}

/** `+2 kg` or `−0.25 kg`. */
export function formatStockDelta(deltaMilli: number, unit: string): string {
  return (deltaMilli < 0 ? "−" : "+") + formatStockQuantity(Math.abs(deltaMilli), unit);
}

/** Parses a typed quantity into thousandths. */
export const stockQuantityTextSchema = createNumberTextSchema(STOCK_DECIMALS).refine(
  (qtyMilli) => qtyMilli <= MAX_STOCK_MILLI,
  { error: () => i18n.t("validation.tooLarge", { limit: formatStockNumber(MAX_STOCK_MILLI) }) },
);
