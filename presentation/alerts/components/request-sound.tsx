import { waitingDeliveryOrdersQuery } from "@/core/delivery/queries/delivery.queries";
import { useGuestRequests } from "@/presentation/guests/hooks/use-guest-requests";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { useEventSound } from "../hooks/use-event-sound";

/** Plays the device's sound for a guest call, or a waiting QR or delivery order, while its screen is focused. */
export function RequestSound(): null {
  const { calls, tableOrders } = useGuestRequests();
  const guestRequests = [...calls, ...tableOrders.map(({ order }) => order)];
  const deliveryOrders = useDocuments(waitingDeliveryOrdersQuery);
  useEventSound([
    ...guestRequests.map(({ id, createdAt }) => ({ eventId: id, occurredAt: createdAt })),
    ...deliveryOrders.map(({ id, changedAt }) => ({ eventId: `${id}/${changedAt}`, occurredAt: changedAt })),
  ]);
  return null;
}
