import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { Transaction } from "@/core/common/transaction";
import { MAX_STOCK_ITEMS, type StockItem } from "../models/stock-item.model";
import { stockItemsQuery } from "../queries/stock.queries";

/** Checks name uniqueness and the item count. Call `serializeRestaurantEdit` with it. */
export function assertStockItemIsValid(transaction: Transaction, stockItem: StockItem): void {
  const otherItems = transaction.query(stockItemsQuery).filter(({ id }) => id !== stockItem.id);
  if (otherItems.length >= MAX_STOCK_ITEMS)
    throw new RejectionError("stock.tooManyItems", { limit: MAX_STOCK_ITEMS });
  const duplicate = otherItems.find(({ name }) => normalizeName(name) === normalizeName(stockItem.name));
  if (duplicate) throw new RejectionError("stock.duplicateName", { name: duplicate.name });
}
