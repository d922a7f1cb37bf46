import { RejectionError } from "@/core/common/rejection";
import type { ImportedDish } from "../models/imported-dish.model";
import type { MenuItem } from "../models/menu-item.model";
import { MAX_GROUPS_PER_DISH } from "../models/modifier.model";
import { mergeModifierGroups } from "./modifiers";
import { getStationOrReject } from "./stations";

/** False only if a manager marked the dish sold out. Stock does not affect it. */
export function isManuallyEnabled(item: MenuItem): boolean {
  return item.available || item.isOutOfStock;
}

/** Returns `item` with each value that `dish` gives. `stations` must include the station of `dish`. */
export function mergeImportedDish(
  item: MenuItem,
  dish: ImportedDish,
  stations: readonly string[],
  newIdPrefix: string,
): MenuItem {
  const modifierGroups = mergeModifierGroups(item.modifierGroups, dish.modifierGroups, newIdPrefix);
  if (modifierGroups.length > MAX_GROUPS_PER_DISH) {
    throw new RejectionError("menu.tooManyGroups", { name: item.name, limit: MAX_GROUPS_PER_DISH });
  }
  const mergedItem: MenuItem = {
    ...item,
    basePrice: dish.basePrice,
    description: dish.description ?? item.description,
    station: dish.station === null ? item.station : getStationOrReject(stations, dish.station),
    diet: dish.diet ?? item.diet,
    modifierGroups,
  };
  if (dish.available === null || dish.available === isManuallyEnabled(item)) return mergedItem;
  return { ...mergedItem, available: dish.available, isOutOfStock: false };
}
