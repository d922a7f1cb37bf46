import { createDocumentQuery } from "@/core/common/query";
import type { Transaction } from "@/core/common/transaction";
import { guestOrderCollection } from "@/core/guests/models/guest-order.model";
import { getOpenTableCallsQuery } from "@/core/guests/queries/guest.queries";
import type { GuestContext } from "./guest-context";
import type { StatusResponse } from "./guest-protocol";
import { getOrderMessage, renderOrderCard } from "./views/order-card";

/** Reports only the orders in `orderIds`, so a guest never sees another guest's order. */
export function readGuestStatus(
  transaction: Transaction,
  guest: GuestContext,
  orderIds: readonly string[],
): StatusResponse {
  const { menu, table } = guest;
  if (!table) return { menuVersion: menu.version, openCallKinds: [], orders: [] };

  const callsQuery = getOpenTableCallsQuery(table.id);
  const orderQueries = orderIds.map((id) => createDocumentQuery(guestOrderCollection, id));
  transaction.prefetch([callsQuery, ...orderQueries]);
  const orders = orderQueries
    .flatMap((query) => transaction.query(query))
    .filter(({ tableId }) => tableId === table.id);
  return {
    menuVersion: menu.version,
    openCallKinds: transaction.query(callsQuery).map(({ kind }) => kind),
    orders: orders.map((order) => ({
      id: order.id,
      status: order.status,
      message: getOrderMessage(guest, order),
      html: renderOrderCard(guest, order).toString(),
    })),
  };
}
