import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { ImportedDish } from "../models/imported-dish.model";
import type { MenuItem } from "../models/menu-item.model";
import { MAX_GROUPS_PER_DISH, type ModifierGroup } from "../models/modifier.model";
import { getStationOrReject } from "./stations";

/** False only if a manager marked the dish sold out. Stock does not affect it. */
export function isManuallyEnabled(item: MenuItem): boolean {
  return item.available || item.isOutOfStock;
}

/** An incoming group replaces the group of the same name but keeps its id, which unsent lines refer to. */
export function mergeModifierGroups(
  groups: readonly ModifierGroup[],
  incomingGroups: readonly ModifierGroup[],
  newIdPrefix: string,
): ModifierGroup[] {
  const groupsByName = new Map(groups.map((group) => [normalizeName(group.name), group]));
  incomingGroups.forEach((group, index) => {
    const id = groupsByName.get(normalizeName(group.name))?.id ?? `${newIdPrefix}-${index}`;
    groupsByName.set(normalizeName(group.name), { ...group, id });
  });
  return [...groupsByName.values()];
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
