import type { Actor } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { tableCollection } from "@/core/tables/models/table.model";
import { assertCanServeTable } from "@/core/tables/rules/table-access";
import type { Tab } from "../models/tab.model";
import { getOpenTabOrReject } from "./update-tab";

/** Like `getOpenTabOrReject`, but `actor` must be the tab's waiter or be allowed to serve its table. */
export function getEditableTabOrReject(transaction: Transaction, tabId: string, actor: Actor): Tab {
  const tab = getOpenTabOrReject(transaction, tabId);
  const table = tab.tableId ? transaction.get(tableCollection, tab.tableId) : null;
  if (table && tab.waiterId !== actor.id) assertCanServeTable(actor, table);
  return tab;
}
