import type { Actor } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { tableCollection, type Table } from "@/core/tables/models/table.model";
import { canServeTable, createNotAssignedError } from "@/core/tables/rules/table-access";
import type { Tab } from "../models/tab.model";
import { getOpenTabOrReject } from "./update-tab";

/** `tab` is `null` if it has yet to be opened, and `table` is `null` if the tab has none. */
export function canEditTab(actor: Actor, tab: Tab | null, table: Table | null): boolean {
  return table === null || tab?.waiterId === actor.id || canServeTable(actor, table);
}

export function assertCanEditTab(transaction: Transaction, tab: Tab, actor: Actor): void {
  const table = tab.tableId ? transaction.get(tableCollection, tab.tableId) : null;
  if (table && !canEditTab(actor, tab, table)) throw createNotAssignedError(table);
}

/** Like `getOpenTabOrReject`, but also rejects unless `actor` can edit the tab. */
export function getEditableTabOrReject(transaction: Transaction, tabId: string, actor: Actor): Tab {
  const tab = getOpenTabOrReject(transaction, tabId);
  assertCanEditTab(transaction, tab, actor);
  return tab;
}
