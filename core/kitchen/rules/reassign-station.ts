import { uniq } from "es-toolkit";
import type { Transaction } from "@/core/common/transaction";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { getStationMenuItemsQuery } from "@/core/menu/queries/menu.queries";
import { serializeMenuEdit } from "@/core/menu/rules/menu-index";
import { liveLinesQuery } from "@/core/orders/queries/order.queries";
import { updateLine } from "@/core/orders/rules/update-line";
import { restaurantCollection, type Restaurant } from "@/core/restaurant/models/restaurant.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import { staffQuery } from "@/core/staff/queries/staff.queries";

/** Replaces `source` with `target` in the restaurant, its dishes, its cooks and its live tickets. */
export function reassignStation(
  transaction: Transaction,
  restaurant: Restaurant,
  source: string,
  target: string,
): void {
  const replaceSource = (stations: string[]): string[] =>
    uniq(stations.map((station) => (station === source ? target : station)));
  const itemsQuery = getStationMenuItemsQuery(source);
  serializeMenuEdit(transaction);
  transaction.prefetch([itemsQuery, staffQuery, liveLinesQuery]);

  transaction.update(restaurantCollection, restaurant.id, { stations: replaceSource(restaurant.stations) });
  for (const { id } of transaction.query(itemsQuery)) {
    transaction.update(menuItemCollection, id, { station: target });
  }
  for (const { id, stations } of transaction.query(staffQuery)) {
    if (stations.includes(source))
      transaction.update(staffCollection, id, { stations: replaceSource(stations) });
  }
  for (const { id, station } of transaction.query(liveLinesQuery)) {
    if (station === source) updateLine(transaction, id, { station: target });
  }
}
