import type { ReactElement } from "react";
import { View } from "react-native";
import { tw } from "@/presentation/theme/lib/tw";
import { useGuestRequests } from "../hooks/use-guest-requests";
import { GuestCallRow } from "./guest-call-row";
import { GuestOrderCard } from "./guest-order-card";

/** One column on a phone, and several on a tablet. */
const REQUEST_CELL_STYLE = tw`w-80 shrink grow`;

export function GuestRequests(): ReactElement | null {
  const { calls, tableOrders } = useGuestRequests();
  if (calls.length === 0 && tableOrders.length === 0) return null;
  return (
    <View style={tw`flex-row flex-wrap items-start gap-2 pb-2`}>
      {calls.map((call) => (
        <View key={call.id} style={REQUEST_CELL_STYLE}>
          <GuestCallRow call={call} />
        </View>
      ))}
      {tableOrders.map(({ order, table }) => (
        <View key={order.id} style={REQUEST_CELL_STYLE}>
          <GuestOrderCard order={order} table={table} />
        </View>
      ))}
    </View>
  );
}
