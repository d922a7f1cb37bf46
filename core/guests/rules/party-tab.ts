import type { CommandContext } from "@/core/common/command";
import { MINUTE_MS } from "@/core/common/time";
import type { Transaction } from "@/core/common/transaction";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { createTab, openLateLinesTab, openTableTab } from "@/core/orders/rules/open-tab";
import { resolveLatestTab } from "@/core/orders/rules/update-tab";
import { tableCollection, type Table } from "@/core/tables/models/table.model";
import type { GuestOrder } from "../models/guest-order.model";

/** A tab that opens later than this after an order at a free table may belong to another party. */
const SEATING_TIMEOUT_MS = 30 * MINUTE_MS;

/** Whether the party that placed `order` at the free `table` can be assumed to be there still. */
function isSameParty(transaction: Transaction, order: GuestOrder, table: Table, now: number): boolean {
  if (table.releaseCount !== order.tableReleaseCount) return false;
  const seatedAt = table.currentTabId
    ? transaction.getOrReject(tabCollection, table.currentTabId).openedAt
    : now;
  return seatedAt - order.createdAt <= SEATING_TIMEOUT_MS;
}

/** The order follows its party's tab through moves and merges, and never joins the next party's. */
export function getOrOpenPartyTab(
  transaction: Transaction,
  order: GuestOrder,
  covers: number,
  context: CommandContext,
): Tab {
  const tab = order.tabId ? resolveLatestTab(transaction, order.tabId) : null;
  if (tab) return tab.state === "open" ? tab : openLateLinesTab(transaction, tab, context);
  const table = transaction.getOrReject(tableCollection, order.tableId);
  // The id derives from the order, so two devices that accept concurrently predict the same tab.
  const fields = { id: `qr-${order.id}`, covers, source: "qr" } as const;
  if (isSameParty(transaction, order, table, context.now)) {
    return openTableTab(transaction, table, fields, context);
  }
  return createTab(
    transaction,
    { ...fields, type: "dineIn", label: table.label, needsReview: true },
    context,
  );
}
