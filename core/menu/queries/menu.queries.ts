import { SINGLETON_ID } from "@/core/common/collection";
import { createDocumentQuery, createQuery, type Query } from "@/core/common/query";
import { categoryCollection } from "../models/category.model";
import { menuIndexCollection } from "../models/menu-index.model";
import { menuItemCollection, type MenuItem } from "../models/menu-item.model";

export const categoriesQuery = createQuery(categoryCollection, {
  orderBy: ["sortIndex", "asc"],
  storageKey: "categories",
});

export const menuItemsQuery = createQuery(menuItemCollection, {
  orderBy: ["name", "asc"],
  storageKey: "menuItems",
});

export function getStationMenuItemsQuery(station: string): Query<MenuItem> {
  return createQuery(menuItemCollection, { where: [["station", "==", station]] });
}

export function getFirstCategoryItemQuery(categoryId: string): Query<MenuItem> {
  return createQuery(menuItemCollection, { where: [["categoryId", "==", categoryId]], limit: 1 });
}

/** Every menu edit prefetches the index. Its precondition guards only the reads that do not precede it. */
export const menuIndexQuery = createDocumentQuery(menuIndexCollection, SINGLETON_ID);
