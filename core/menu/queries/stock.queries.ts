import { HISTORY_PAGE_SIZE, type HistoryQuery } from "@/core/common/paging";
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

export function getStockMovementsQuery(stockItemId: string): HistoryQuery<StockMovement> {
  return {
    collection: stockMovementCollection,
    where: [["stockItemId", "==", stockItemId]],
    orderBy: ["sequence", "desc"],
    limit: HISTORY_PAGE_SIZE,
  };
}
