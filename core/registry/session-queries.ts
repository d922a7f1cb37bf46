import { canReadCollection } from "@/core/common/collection";
import type { Role } from "@/core/common/permissions";
import type { Query } from "@/core/common/query";
import { waitingDeliveryOrdersQuery } from "@/core/delivery/queries/delivery.queries";
import { openGuestCallsQuery, pendingGuestOrdersQuery } from "@/core/guests/queries/guest.queries";
import { currentShiftQuery } from "@/core/ledger/queries/shift.queries";
import { categoriesQuery, menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { hoursQuery, priceRulesQuery } from "@/core/offers/queries/offer.queries";
import {
  getSessionLinesQuery,
  openTabsQuery,
  recentlyEndedTabsQuery,
  returnedLinesQuery,
} from "@/core/orders/queries/order.queries";
import { billSettingsQuery } from "@/core/payments/queries/payment.queries";
import { getRestaurantQuery } from "@/core/restaurant/queries/restaurant.queries";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import { tablesQuery } from "@/core/tables/queries/table.queries";

function filterReadable(queries: Query[], role: Role): Query[] {
  return queries.filter(({ collection }) => canReadCollection(role, collection));
}

/** The session queries that the first screen waits for. */
export function getStartupQueries(restaurantId: string, role: Role): Query[] {
  return filterReadable(
    [getRestaurantQuery(restaurantId), tablesQuery, openTabsQuery, getSessionLinesQuery(role)],
    role,
  );
}

/** The queries that a device keeps open and saved for the whole session. */
export function getSessionQueries(restaurantId: string, role: Role): Query[] {
  const backgroundQueries = [
    billSettingsQuery,
    categoriesQuery,
    currentShiftQuery,
    hoursQuery,
    menuItemsQuery,
    openGuestCallsQuery,
    pendingGuestOrdersQuery,
    priceRulesQuery,
    recentlyEndedTabsQuery,
    returnedLinesQuery,
    staffQuery,
    stockItemsQuery,
    waitingDeliveryOrdersQuery,
  ];
  return [...getStartupQueries(restaurantId, role), ...filterReadable(backgroundQueries, role)];
}
