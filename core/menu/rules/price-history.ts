import { pick } from "es-toolkit";
import { appendVersion, findVersionAt } from "@/core/common/version-history";
import type { MenuItem } from "../models/menu-item.model";
import type { ModifierSelection } from "../models/modifier.model";
import { areSelectionsValid } from "./modifiers";

const PRICE_FIELDS = ["basePrice", "modifierGroups", "categoryId"] as const;

type Prices = Omit<MenuItem["priceHistory"][number], "replacedAt">;

/** Returns `after`, with the prices of `before` added to its history if they differ. */
export function recordPriceChange(before: MenuItem, after: MenuItem, now: number): MenuItem {
  const priceHistory = appendVersion<Prices>(
    before.priceHistory,
    pick(before, PRICE_FIELDS),
    pick(after, PRICE_FIELDS),
    now,
  );
  return { ...after, priceHistory };
}

/**
 * Returns `item` with the prices in force at `timestamp`. If `selections` could not be ordered at that time,
 * the line was edited after the change, and the current prices apply.
 */
export function getItemPricedAt(
  item: MenuItem,
  timestamp: number,
  selections: readonly ModifierSelection[],
): MenuItem {
  const pastPrice = findVersionAt(item.priceHistory, timestamp);
  if (!pastPrice) return item;
  const pastItem = {
    ...item,
    ...pick(pastPrice, PRICE_FIELDS),
    categoryId: pastPrice.categoryId ?? item.categoryId,
  };
  return areSelectionsValid(pastItem, selections) ? pastItem : item;
}
