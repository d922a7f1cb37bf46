import { sumBy } from "es-toolkit";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import { countRemainingPortions } from "@/core/menu/rules/stock";
import type { LineRequest } from "../models/line-request.model";

/** The portions of `item` that its stock still covers after `lines`, or `Infinity` if it consumes no stock. */
export function countAddablePortions(
  item: MenuItem,
  lines: readonly LineRequest[],
  itemsById: ReadonlyMap<string, MenuItem>,
  stockItems: readonly StockItem[],
): number {
  const stockItem = stockItems.find(({ id }) => id === item.stockItemId);
  if (!stockItem) return Infinity;
  const draftedMilli = sumBy(lines, ({ itemId, qty }) => {
    const draftedItem = itemsById.get(itemId);
    return draftedItem?.stockItemId === stockItem.id ? qty * draftedItem.stockMilliPerUnit : 0;
  });
  const qtyMilli = Math.max(0, stockItem.qtyMilli - draftedMilli);
  return countRemainingPortions(item, { ...stockItem, qtyMilli });
}
