import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { waitingDeliveryOrdersQuery } from "@/core/delivery/queries/delivery.queries";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { tw } from "@/presentation/theme/lib/tw";
import { WaitingOrderCard } from "./waiting-order-card";

/** The delivery orders that wait for a decision, oldest first. */
export function DeliveryRequests(): ReactElement | null {
  const orders = sortBy(useDocuments(waitingDeliveryOrdersQuery), ["receivedAt"]);
  if (orders.length === 0) return null;
  return (
    <View style={tw`gap-2 pb-2`}>
      {orders.map((order) => (
        <WaitingOrderCard key={order.id} order={order} />
      ))}
    </View>
  );
}
