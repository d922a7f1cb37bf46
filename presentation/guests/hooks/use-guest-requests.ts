import { sortBy } from "es-toolkit";
import type { GuestCall } from "@/core/guests/models/guest-call.model";
import type { GuestOrder } from "@/core/guests/models/guest-order.model";
import { openGuestCallsQuery, pendingGuestOrdersQuery } from "@/core/guests/queries/guest.queries";
import type { Table } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { canServeTable } from "@/core/tables/rules/table-access";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";

interface OpenGuestRequests {
  calls: GuestCall[];
  tableOrders: { order: GuestOrder; table: Table | undefined }[];
}

/** Every open call, and the pending QR orders of the tables that the user serves. The oldest come first. */
export function useGuestRequests(): OpenGuestRequests {
  const actor = useActor();
  const tables = useDocuments(tablesQuery);
  const calls = sortBy(useDocuments(openGuestCallsQuery), ["createdAt"]);
  const tableOrders = sortBy(useDocuments(pendingGuestOrdersQuery), ["createdAt"])
    .map((order) => ({ order, table: tables.find(({ id }) => id === order.tableId) }))
    .filter(({ table }) => !table || canServeTable(actor, table));
  return { calls, tableOrders };
}
