import type { CommandContext } from "@/core/common/command";
import { clampDeviceTime, getLocalTime } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import {
  deletedMenuItemCollection,
  menuItemCollection,
  type MenuItem,
} from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { areSelectionsValid, resolveModifiers } from "@/core/menu/rules/modifiers";
import { getItemPricedAt } from "@/core/menu/rules/price-history";
import { findStation, getDefaultStation } from "@/core/menu/rules/stations";
import { countRemainingPortions } from "@/core/menu/rules/stock";
import { hoursQuery, priceRulesQuery } from "@/core/offers/queries/offer.queries";
import { isOpenAt } from "@/core/offers/rules/opening-hours";
import { calculateUnitPrice, getRulesInForceAt } from "@/core/offers/rules/pricing";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import type { LineRequest } from "../models/line-request.model";
import type { ReturnedLine } from "../models/returned-line.model";
import type { PricedLine } from "./add-line";

export type PricingContext = Pick<CommandContext, "restaurantId" | "now">;

export function isWithinOpeningHours(
  transaction: Transaction,
  request: LineRequest,
  context: PricingContext,
): boolean {
  const [hours = null] = transaction.query(hoursQuery);
  const { timezone } = transaction.getOrReject(restaurantCollection, context.restaurantId);
  return isOpenAt(hours, getLocalTime(clampDeviceTime(request.addedAt, context.now), timezone));
}

/** Returns why the kitchen cannot make `request`, or `null` if it can. */
export function findReturnCause(
  transaction: Transaction,
  request: LineRequest,
): ReturnedLine["cause"] | null {
  const item = transaction.get(menuItemCollection, request.itemId);
  if (!item) return "removedFromMenu";
  const stockItem = item.stockItemId ? transaction.get(stockItemCollection, item.stockItemId) : null;
  if (!item.available || countRemainingPortions(item, stockItem) < request.qty) return "soldOut";
  return areSelectionsValid(item, request.selections) ? null : "optionsChanged";
}

/** Falls back to the tombstone of a deleted dish, whose station may since have been renamed or removed. */
function getOrderedItem(transaction: Transaction, itemId: string, context: PricingContext): MenuItem {
  const item = transaction.get(menuItemCollection, itemId);
  if (item) return item;
  const tombstone = transaction.getOrReject(deletedMenuItemCollection, itemId);
  const { stations } = transaction.getOrReject(restaurantCollection, context.restaurantId);
  return { ...tombstone, station: findStation(stations, tombstone.station) ?? getDefaultStation(stations) };
}

/** Prices `request` with the menu prices and the rules that were in force at `request.addedAt`. */
export function priceLineRequest(
  transaction: Transaction,
  request: LineRequest,
  context: PricingContext,
): PricedLine {
  const { timezone } = transaction.getOrReject(restaurantCollection, context.restaurantId);
  const addedAt = clampDeviceTime(request.addedAt, context.now);
  const item = getItemPricedAt(
    getOrderedItem(transaction, request.itemId, context),
    addedAt,
    request.selections,
  );
  const activeRules = getRulesInForceAt(transaction.query(priceRulesQuery), addedAt, timezone);
  const modifiers = resolveModifiers(item, request.selections);
  return {
    id: request.id,
    itemId: item.id,
    nameSnapshot: item.name,
    unitPrice: calculateUnitPrice(item, modifiers, activeRules),
    modifiers,
    note: request.note,
    qty: request.qty,
    course: request.course,
    station: item.station,
    reviewFlag: null,
  };
}
