import type { CommandContext } from "@/core/common/command";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { replaceImage } from "@/core/images/rules/replace-image";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import type { DishDetails } from "../models/dish-details.model";
import { menuItemCollection, type MenuItem } from "../models/menu-item.model";
import { stockItemCollection } from "../models/stock-item.model";
import { getOrCreateCategory } from "./categories";
import { getDishKey, updateMenuIndex } from "./menu-index";
import { recordPriceChange } from "./price-history";
import { getStationOrReject } from "./stations";
import { applyStockAvailability } from "./stock";

/** Writes `details` over `before`, which is `null` for a new dish. */
export function saveDish(
  transaction: Transaction,
  before: MenuItem | null,
  { category: categoryInput, station, image, stockLink, ...fields }: DishDetails,
  context: CommandContext,
): void {
  const { stations } = transaction.getOrReject(restaurantCollection, context.restaurantId);
  const category = getOrCreateCategory(transaction, categoryInput);
  // Rewriting the stock item makes this command conflict with a concurrent change of its quantity.
  const stockItem =
    stockLink && transaction.update(stockItemCollection, stockLink.stockItemId, { maxPortionMilli: null });
  const editedItem = menuItemCollection.schema.parse({
    ...before,
    ...fields,
    ...(stockLink ?? { stockItemId: null, stockMilliPerUnit: 0 }),
    categoryId: category.id,
    station: getStationOrReject(stations, station),
    imageId: replaceImage(transaction, before?.imageId ?? null, image),
  });
  const after = applyStockAvailability(editedItem, stockItem);

  updateMenuIndex(transaction, (itemIdsByKey) => {
    if (before) itemIdsByKey.delete(getDishKey(before));
    if (itemIdsByKey.has(getDishKey(after))) {
      throw new RejectionError("menu.duplicateDish", { name: after.name, category: category.name });
    }
    itemIdsByKey.set(getDishKey(after), after.id);
  });
  transaction.set(menuItemCollection, before ? recordPriceChange(before, after, context.now) : after);
}
