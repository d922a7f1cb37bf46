import type { Category } from "./category.model";
import type { MenuItem } from "./menu-item.model";

export interface Menu {
  /** In display order. */
  categories: readonly Category[];
  items: readonly MenuItem[];
  stations: readonly string[];
}
