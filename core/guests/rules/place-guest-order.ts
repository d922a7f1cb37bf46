import { sumBy } from "es-toolkit";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import {
  findReturnCause,
  isWithinOpeningHours,
  priceLineRequest,
  type PricingContext,
} from "@/core/orders/rules/line-request";
import { getPricingQueries } from "@/core/orders/rules/send-lines";
import { getLineAmount } from "@/core/orders/rules/tab-totals";
import { tableCollection } from "@/core/tables/models/table.model";
import { GUEST_ORDER_LIMITS, guestOrderCollection, type GuestOrder } from "../models/guest-order.model";
import { getPendingTableOrdersQuery } from "../queries/guest.queries";

export interface GuestOrderRequest {
  id: string;
  tableId: string;
  lines: Pick<LineRequest, "itemId" | "name" | "qty" | "selections" | "note">[];
  /** The subtotal that the guest saw. It is compared with the server's and never billed. */
  expectedSubtotal: number;
}

function quoteLine(
  transaction: Transaction,
  line: LineRequest,
  context: PricingContext,
): GuestOrder["lines"][number] {
  if (!isWithinOpeningHours(transaction, line, context)) throw new RejectionError("guests.restaurantClosed");
  const cause = findReturnCause(transaction, line);
  if (cause) throw new RejectionError(`pos.${cause}`, { name: line.name });
  return { ...line, unitPrice: priceLineRequest(transaction, line, context).unitPrice };
}

/** Stores an order for staff to accept. It changes no tab and no stock. A repeated `request.id` changes nothing. */
export function placeGuestOrder(
  transaction: Transaction,
  request: GuestOrderRequest,
  context: PricingContext,
): void {
  if (transaction.get(guestOrderCollection, request.id)) return;
  const lineRequests = request.lines.map((line, index) => ({
    ...line,
    id: `qr-${request.id}-${index}`,
    course: 1,
    addedAt: context.now,
  }));
  const pendingOrdersQuery = getPendingTableOrdersQuery(request.tableId);
  // The empty update serializes the orders of one table, which guards `pendingPerTable`.
  const table = transaction.update(tableCollection, request.tableId, {});
  transaction.prefetch([pendingOrdersQuery, ...getPricingQueries(lineRequests)]);
  if (transaction.query(pendingOrdersQuery).length >= GUEST_ORDER_LIMITS.pendingPerTable) {
    throw new RejectionError("guests.tooManyPendingOrders");
  }

  const lines = lineRequests.map((line) => quoteLine(transaction, line, context));
  const subtotal = sumBy(lines, getLineAmount);
  if (subtotal !== request.expectedSubtotal) throw new RejectionError("guests.priceChanged");
  const order = guestOrderCollection.schema.parse({
    id: request.id,
    tableId: table.id,
    tableLabel: table.label,
    tabId: table.currentTabId,
    tableReleaseCount: table.releaseCount,
    lines,
    subtotal,
    createdAt: context.now,
  });
  transaction.create(guestOrderCollection, order);
}
