import type { Transaction } from "@/core/common/transaction";
import { menuItemCollection, type MenuItem } from "../models/menu-item.model";
import { stockItemCollection, type StockItem } from "../models/stock-item.model";
import { getLinkedMenuItemsQuery } from "../queries/stock.queries";

export function isLowStock(stockItem: StockItem): boolean {
  return stockItem.qtyMilli <= stockItem.thresholdMilli;
}

/** Returns `Infinity` for a dish that consumes no stock. */
export function countRemainingPortions(item: MenuItem, stockItem: StockItem | null): number {
  if (!stockItem || item.stockMilliPerUnit === 0) return Infinity;
  return Math.floor(stockItem.qtyMilli / item.stockMilliPerUnit);
}

/** False only if a manager marked the dish sold out. Stock does not affect it. */
export function isManuallyEnabled(item: MenuItem): boolean {
  return item.available || item.isOutOfStock;
}

/** Returns `item` with its availability derived from stock. A dish disabled manually stays disabled. */
export function applyStockAvailability(item: MenuItem, stockItem: StockItem | null): MenuItem {
  const available = countRemainingPortions(item, stockItem) > 0;
  if (!isManuallyEnabled(item) || available === item.available) return item;
  return { ...item, available, isOutOfStock: !available };
}

function updateLinkedDishes(transaction: Transaction, stockItem: StockItem): void {
  const items = transaction.query(getLinkedMenuItemsQuery(stockItem.id));
  for (const item of items) {
    const updatedItem = applyStockAvailability(item, stockItem);
    if (updatedItem !== item) transaction.set(menuItemCollection, updatedItem);
  }
  const maxPortionMilli = Math.max(0, ...items.map(({ stockMilliPerUnit }) => stockMilliPerUnit));
  transaction.update(stockItemCollection, stockItem.id, { maxPortionMilli });
}

/**
 * Adds `deltaMilli` to a stock item, clamped at 0, and updates the availability of its linked dishes.
 * Returns the delta that was applied, which is 0 if the stock item was deleted.
 */
export function changeStock(transaction: Transaction, stockItemId: string, deltaMilli: number): number {
  const before = transaction.get(stockItemCollection, stockItemId);
  if (!before) return 0;
  const qtyMilli = Math.max(0, before.qtyMilli + deltaMilli);
  const after = transaction.update(stockItemCollection, stockItemId, { qtyMilli });
  // While there is a portion of every linked dish, none changes availability and none needs to be read.
  const lowerQtyMilli = Math.min(before.qtyMilli, qtyMilli);
  if (lowerQtyMilli < (before.maxPortionMilli ?? Infinity)) updateLinkedDishes(transaction, after);
  return qtyMilli - before.qtyMilli;
}
