import { isEqual, pick } from "es-toolkit";
import { DAY_MS } from "@/core/common/time";
import type { MenuItem } from "../models/menu-item.model";
import type { ModifierSelection } from "../models/modifier.model";
import { areSelectionsValid } from "./modifiers";

/** Keeps the largest possible dish within Firestore's document size. */
const MAX_PAST_PRICES = 10;
const PRICE_FIELDS = ["basePrice", "modifierGroups"] as const;

/** Returns `after`, with the prices of `before` added to its history if they differ. */
export function recordPriceChange(before: MenuItem, after: MenuItem, now: number): MenuItem {
  const priceHistory = before.priceHistory.filter(({ replacedAt }) => replacedAt > now - DAY_MS);
  const previousPrices = pick(before, PRICE_FIELDS);
  if (!isEqual(previousPrices, pick(after, PRICE_FIELDS))) {
    priceHistory.push({ ...previousPrices, replacedAt: now });
  }
  return { ...after, priceHistory: priceHistory.slice(-MAX_PAST_PRICES) };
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
  const pastPrice = item.priceHistory.find(({ replacedAt }) => timestamp < replacedAt);
  if (!pastPrice) return item;
  const pastItem = { ...item, ...pick(pastPrice, PRICE_FIELDS) };
  return areSelectionsValid(pastItem, selections) ? pastItem : item;
}
