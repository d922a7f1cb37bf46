import { compact, isEqual, memoize } from "es-toolkit";
import { z } from "zod";
import { defineCommand, type CommandContext } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { importedDishSchema, MAX_DISHES_PER_CHUNK, type ImportedDish } from "../models/imported-dish.model";
import { menuItemCollection, type MenuItem } from "../models/menu-item.model";
import { stockItemCollection } from "../models/stock-item.model";
import { menuIndexQuery } from "../queries/menu.queries";
import { getOrCreateCategory } from "../rules/categories";
import { getDishKey, updateMenuIndex } from "../rules/menu-index";
import { mergeImportedDish } from "../rules/merge-imported-dish";
import { auditPriceChanges } from "../rules/price-audit";
import { recordPriceChange } from "../rules/price-history";
import { appendStations, getDefaultStation } from "../rules/stations";
import { applyStockAvailability } from "../rules/stock";

/** An imported dish with the ids of the existing or new documents that it maps to. */
type ResolvedDish = ImportedDish & Pick<MenuItem, "id" | "categoryId">;

function addMissingStations(
  transaction: Transaction,
  dishes: ImportedDish[],
  restaurantId: string,
): string[] {
  const restaurant = transaction.getOrReject(restaurantCollection, restaurantId);
  const stations = appendStations(restaurant.stations, compact(dishes.map(({ station }) => station)));
  if (stations.length > restaurant.stations.length) {
    transaction.update(restaurantCollection, restaurantId, { stations });
  }
  return stations;
}

/** Creates the missing categories and adds the new dishes to the index. */
function resolveDishes(transaction: Transaction, dishes: ImportedDish[], commandId: string): ResolvedDish[] {
  const resolvedDishes: ResolvedDish[] = [];
  const getCategoryId = memoize(
    (name: string) =>
      getOrCreateCategory(transaction, { id: `${commandId}-c${resolvedDishes.length}`, name }).id,
  );
  updateMenuIndex(transaction, (itemIdsByKey) => {
    dishes.forEach((dish, index) => {
      const categoryId = getCategoryId(dish.category);
      const key = getDishKey({ categoryId, name: dish.name });
      const id = itemIdsByKey.get(key) ?? `${commandId}-${index}`;
      itemIdsByKey.set(key, id);
      resolvedDishes.push({ ...dish, id, categoryId });
    });
  });
  return resolvedDishes;
}

function prefetchItemsAndStock(transaction: Transaction, dishes: ResolvedDish[]): void {
  transaction.prefetch(dishes.map(({ id }) => createDocumentQuery(menuItemCollection, id)));
  const stockItemIds = compact(dishes.map(({ id }) => transaction.get(menuItemCollection, id)?.stockItemId));
  transaction.prefetch(stockItemIds.map((id) => createDocumentQuery(stockItemCollection, id)));
}

function upsertDish(
  transaction: Transaction,
  dish: ResolvedDish,
  stations: string[],
  { commandId, now }: CommandContext,
): void {
  const { id, categoryId, name, basePrice } = dish;
  const before = transaction.get(menuItemCollection, id);
  if (!before) {
    const station = getDefaultStation(stations);
    const item = menuItemCollection.schema.parse({ id, categoryId, name, basePrice, station });
    transaction.create(menuItemCollection, mergeImportedDish(item, dish, stations, commandId));
    return;
  }
  const stockItem = before.stockItemId ? transaction.get(stockItemCollection, before.stockItemId) : null;
  const after = applyStockAvailability(mergeImportedDish(before, dish, stations, commandId), stockItem);
  if (!isEqual(before, after)) transaction.set(menuItemCollection, recordPriceChange(before, after, now));
}

/** Adds or updates one chunk of an import. It matches dishes by category and name, so a repeat changes nothing. */
export const importDishesCommand = defineCommand({
  type: "menu.importDishes",
  schema: z.strictObject({ dishes: z.array(importedDishSchema).min(1).max(MAX_DISHES_PER_CHUNK) }),
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [menuIndexQuery],
  execute(transaction, { dishes }, context): void {
    const stations = addMissingStations(transaction, dishes, context.restaurantId);
    const resolvedDishes = resolveDishes(transaction, dishes, context.commandId);
    prefetchItemsAndStock(transaction, resolvedDishes);
    for (const dish of resolvedDishes) upsertDish(transaction, dish, stations, context);
    auditPriceChanges(transaction, context);
  },
});
