import type { CommandContext } from "@/core/common/command";
import { getLocalTime } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { hoursQuery } from "@/core/offers/queries/offer.queries";
import { isOpenAt } from "@/core/offers/rules/opening-hours";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import {
  deliveryOrderCollection,
  type DeliveryOrder,
  type OrderIdentity,
} from "../models/delivery-order.model";
import type { PlatformOrder } from "../models/platform-order.model";
import { acceptOrder } from "./accept-order";
import { listSoldOutNames, matchItems } from "./match-items";

function findHoldCause(
  transaction: Transaction,
  { details, soldOutNames }: DeliveryOrder,
  { restaurantId, now }: CommandContext,
): DeliveryOrder["holdCause"] {
  if (!details) return "unreadable";
  if (soldOutNames.length > 0) return "soldOut";
  if (details.scheduledAt !== null) return "scheduled";
  const { timezone } = transaction.getOrReject(restaurantCollection, restaurantId);
  const [hours = null] = transaction.query(hoursQuery);
  return isOpenAt(hours, getLocalTime(now, timezone)) ? null : "closed";
}

export function buildWaitingOrder(identity: OrderIdentity, now: number): DeliveryOrder {
  return deliveryOrderCollection.schema.parse({
    ...identity,
    status: "waiting",
    receivedAt: now,
    changedAt: now,
  });
}

/** Stores a new order and accepts it, unless staff must decide. It is a no-op for a known order. */
export function importOrder(
  transaction: Transaction,
  identity: OrderIdentity,
  details: PlatformOrder | null,
  context: CommandContext,
): void {
  if (transaction.get(deliveryOrderCollection, identity.id)) return;
  const items = matchItems(transaction, identity.platform, details?.items ?? []);
  const soldOutNames = listSoldOutNames(transaction, items);
  const order = { ...buildWaitingOrder(identity, context.now), details, soldOutNames };
  const holdCause = findHoldCause(transaction, order, context);
  transaction.set(deliveryOrderCollection, { ...order, holdCause });
  if (holdCause === null) acceptOrder(transaction, order, context);
}
