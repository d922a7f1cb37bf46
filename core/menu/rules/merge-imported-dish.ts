import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { ImportedDish } from "../models/imported-dish.model";
import type { MenuItem } from "../models/menu-item.model";
import { MAX_GROUPS_PER_DISH, type ModifierGroup } from "../models/modifier.model";
import { mergeModifierGroups } from "./modifiers";
import { getStationOrReject } from "./stations";
import { isManuallyEnabled } from "./stock";

const PORTION_GROUP_NAME = /^(portion|size|portion size|plate|पोर्शन|साइज\u093C?)s?$/;

/** Drops a portion group that the sheet's prices supersede. Its deltas would otherwise be added to them. */
function listRetainedGroups({ modifierGroups }: MenuItem, dish: ImportedDish): ModifierGroup[] {
  if (!dish.definesPortions) return modifierGroups;
  const incomingNames = dish.modifierGroups.map(({ name }) => normalizeName(name));
  return modifierGroups.filter((group) => {
    const name = normalizeName(group.name);
    return incomingNames.includes(name) || !PORTION_GROUP_NAME.test(name);
  });
}

/** Returns `item` with each value that `dish` gives. `stations` must include the station of `dish`. */
export function mergeImportedDish(
  item: MenuItem,
  dish: ImportedDish,
  stations: readonly string[],
  newIdPrefix: string,
): MenuItem {
  const modifierGroups = mergeModifierGroups(
    listRetainedGroups(item, dish),
    dish.modifierGroups,
    newIdPrefix,
  );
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
