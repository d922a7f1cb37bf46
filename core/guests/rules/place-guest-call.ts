import type { Transaction } from "@/core/common/transaction";
import { tableCollection } from "@/core/tables/models/table.model";
import { guestCallCollection, type GuestCall } from "../models/guest-call.model";
import { getOpenTableCallsQuery } from "../queries/guest.queries";

type CallRequest = Pick<GuestCall, "id" | "tableId" | "kind" | "createdAt">;

/** Creates a call, unless the table has an open call of the same kind. */
export function placeGuestCall(transaction: Transaction, request: CallRequest): void {
  const table = transaction.getOrReject(tableCollection, request.tableId);
  // Only the end of a tab frees a table, so a table without a tab must keep its state.
  const state = request.kind === "bill" && table.currentTabId ? "billRequested" : table.state;
  const isDuplicate = transaction
    .query(getOpenTableCallsQuery(table.id))
    .some(({ kind }) => kind === request.kind);
  if (isDuplicate && state === table.state) return;

  // Rewriting the table also serializes concurrent calls from it.
  transaction.update(tableCollection, table.id, { state });
  if (!isDuplicate) {
    transaction.create(
      guestCallCollection,
      guestCallCollection.schema.parse({ ...request, tableLabel: table.label }),
    );
  }
}
