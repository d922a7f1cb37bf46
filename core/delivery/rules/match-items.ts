import { sumBy, uniq } from "es-toolkit";
import { createDocumentQuery } from "@/core/common/query";
import { normalizeName } from "@/core/common/text";
import type { Transaction } from "@/core/common/transaction";
import { menuItemCollection, type MenuItem } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { deliveryLinkCollection, type PlatformId } from "../models/delivery-link.model";
import type { PlatformItem } from "../models/platform-order.model";
import { getMenuItemsByNameQuery } from "../queries/delivery.queries";

export interface MatchedItem extends PlatformItem {
  dish: MenuItem | null;
}

export function isSameItemName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}

/** Matches by code, then by a manager's link, then by exact name. A name that two dishes share matches neither. */
export function matchItems(
  transaction: Transaction,
  platform: PlatformId,
  items: readonly PlatformItem[],
): MatchedItem[] {
  const itemLinks = transaction.get(deliveryLinkCollection, platform)?.itemLinks ?? [];
  const linkedIdsByName = new Map(itemLinks.map(({ name, itemId }) => [normalizeName(name), itemId]));
  const lookups = items.map((item) => {
    const idQueries = [item.code, linkedIdsByName.get(normalizeName(item.name))].flatMap((id) =>
      id ? [createDocumentQuery(menuItemCollection, id)] : [],
    );
    return { item, queries: [...idQueries, getMenuItemsByNameQuery(item.name)] };
  });
  transaction.prefetch(lookups.flatMap(({ queries }) => queries));
  return lookups.map(({ item, queries }) => {
    const match = queries.map((query) => transaction.query(query)).find((dishes) => dishes.length === 1);
    return { ...item, dish: match?.[0] ?? null };
  });
}

/** Items that share a stock item are counted together. */
export function listSoldOutNames(transaction: Transaction, items: readonly MatchedItem[]): string[] {
  const isSoldOut = (dish: MenuItem): boolean => {
    if (!dish.available) return true;
    const stockItem = dish.stockItemId ? transaction.get(stockItemCollection, dish.stockItemId) : null;
    if (!stockItem) return false;
    const requiredMilli = sumBy(items, (item) =>
      item.dish?.stockItemId === stockItem.id ? item.qty * item.dish.stockMilliPerUnit : 0,
    );
    return requiredMilli > stockItem.qtyMilli;
  };
  return uniq(items.flatMap(({ dish }) => (dish && isSoldOut(dish) ? [dish.name] : [])));
}
