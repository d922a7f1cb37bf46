import { createQuery, type Query } from "@/core/common/query";
import { menuItemCollection, type MenuItem } from "../models/menu-item.model";
import { stockItemCollection } from "../models/stock-item.model";

export const stockItemsQuery = createQuery(stockItemCollection, {
  orderBy: ["name", "asc"],
  storageKey: "stockItems",
});

export function getLinkedMenuItemsQuery(stockItemId: string): Query<MenuItem> {
  return createQuery(menuItemCollection, { where: [["stockItemId", "==", stockItemId]] });
}
