import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { openGuestCallsQuery, pendingGuestOrdersQuery } from "@/core/guests/queries/guest.queries";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { canServeTable } from "@/core/tables/rules/table-access";
import { useEventSound } from "@/presentation/alerts/hooks/use-event-sound";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { tw } from "@/presentation/theme/lib/tw";
import { GuestCallRow } from "./guest-call-row";
import { GuestOrderCard } from "./guest-order-card";

/** One column on a phone, and several on a tablet. */
const REQUEST_CELL_STYLE = tw`w-80 shrink grow`;

/** Every open call, then the pending QR orders of the tables that the user serves. The oldest come first. */
export function GuestRequests(): ReactElement | null {
  const actor = useActor();
  const tables = useDocuments(tablesQuery);
  const calls = sortBy(useDocuments(openGuestCallsQuery), ["createdAt"]);
  const tableOrders = sortBy(useDocuments(pendingGuestOrdersQuery), ["createdAt"])
    .map((order) => ({ order, table: tables.find(({ id }) => id === order.tableId) }))
    .filter(({ table }) => !table || canServeTable(actor, table));
  const requests = [...calls, ...tableOrders.map(({ order }) => order)];
  useEventSound(requests.map(({ id, createdAt }) => ({ eventId: id, occurredAt: createdAt })));

  if (requests.length === 0) return null;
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
