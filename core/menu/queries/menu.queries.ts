import { createQuery } from "@/core/common/query";
import { categoryCollection } from "../models/category.model";
import { menuItemCollection } from "../models/menu-item.model";

export const categoriesQuery = createQuery(categoryCollection, {
  orderBy: ["sortIndex", "asc"],
  storageKey: "categories",
});

export const menuItemsQuery = createQuery(menuItemCollection, {
  orderBy: ["name", "asc"],
  storageKey: "menuItems",
});
