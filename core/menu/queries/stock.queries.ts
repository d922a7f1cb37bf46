import { createQuery, type Query } from "@/core/common/query";
import { menuItemCollection, type MenuItem } from "../models/menu-item.model";
import { stockItemCollection } from "../models/stock-item.model";
import { stockMovementCollection, type StockMovement } from "../models/stock-movement.model";

export const stockItemsQuery = createQuery(stockItemCollection, {
  orderBy: ["name", "asc"],
  storageKey: "stockItems",
});

export function getLinkedMenuItemsQuery(stockItemId: string): Query<MenuItem> {
  return createQuery(menuItemCollection, { where: [["stockItemId", "==", stockItemId]] });
}

/** The latest `limit` movements of one stock item, newest first. */
export function getStockMovementsQuery(stockItemId: string, limit: number): Query<StockMovement> {
  return createQuery(stockMovementCollection, {
    where: [["stockItemId", "==", stockItemId]],
    orderBy: ["sequence", "desc"],
    limit,
  });
}
