import { noop } from "es-toolkit";
import { SINGLETON_ID } from "@/core/common/collection";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { Transaction } from "@/core/common/transaction";
import { menuIndexCollection } from "../models/menu-index.model";
import type { MenuItem } from "../models/menu-item.model";
import { menuItemsQuery } from "../queries/menu.queries";

/** A name is unique within its category. */
export function getDishKey({ categoryId, name }: Pick<MenuItem, "categoryId" | "name">): string {
  return `${categoryId}/${normalizeName(name)}`;
}

export function assertDishCount(dishCount: number): void {
  if (dishCount > LIMITS.menuItems)
    throw new RejectionError("menu.tooManyDishes", { limit: LIMITS.menuItems });
}

/** The document is absent before the first edit and on devices. The index is then derived from the menu. */
function readMenuIndex(transaction: Transaction): Map<string, string> {
  const menuIndex = transaction.get(menuIndexCollection, SINGLETON_ID);
  if (menuIndex) return new Map(menuIndex.entries.map(({ key, itemId }) => [key, itemId]));
  return new Map(transaction.query(menuItemsQuery).map((item) => [getDishKey(item), item.id]));
}

/** Lets `editIndex` mutate the map from dish key to item id, and stores it. Call it before writing any dish. */
export function updateMenuIndex(
  transaction: Transaction,
  editIndex: (itemIdsByKey: Map<string, string>) => void,
): void {
  const itemIdsByKey = readMenuIndex(transaction);
  editIndex(itemIdsByKey);
  assertDishCount(itemIdsByKey.size);
  const entries = Array.from(itemIdsByKey, ([key, itemId]) => ({ key, itemId }));
  transaction.set(menuIndexCollection, { id: SINGLETON_ID, entries });
}

/** Rewrites the index unchanged, so that the command conflicts with every concurrent menu edit. */
export function serializeMenuEdit(transaction: Transaction): void {
  updateMenuIndex(transaction, noop);
}
