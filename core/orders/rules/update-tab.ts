import { isEqual, sumBy } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { tableCollection } from "@/core/tables/models/table.model";
import { tabCollection, type Tab } from "../models/tab.model";
import { getTabLinesQuery } from "../queries/order.queries";
import { calculateTabTotals, getBilledAmount } from "./tab-totals";
import { getLineTabFields, updateLine } from "./update-line";

/** Follows merge pointers to the surviving tab. Returns `null` if `tabId` does not exist. */
export function resolveTab(transaction: Transaction, tabId: string): Tab | null {
  // On a device, a predicted pointer and a confirmed one can form a cycle.
  const visitedIds = new Set<string>();
  let tab = transaction.get(tabCollection, tabId);
  while (tab?.mergedIntoId && !visitedIds.has(tab.id)) {
    visitedIds.add(tab.id);
    tab = transaction.get(tabCollection, tab.mergedIntoId);
  }
  return tab;
}

/** Like `resolveTab`, but continues from an ended tab to the tab that holds its late lines. */
export function resolveLatestTab(transaction: Transaction, tabId: string): Tab | null {
  const tab = resolveTab(transaction, tabId);
  return tab?.lateLinesTabId ? resolveLatestTab(transaction, tab.lateLinesTabId) : tab;
}

export function getOpenTabOrReject(transaction: Transaction, tabId: string): Tab {
  const tab = resolveTab(transaction, tabId) ?? transaction.getOrReject(tabCollection, tabId);
  if (tab.state !== "open") throw new RejectionError("orders.tabClosed");
  return tab;
}

/** Every update of a tab uses this function, which recalculates totals and updates denormalized line fields. */
export function updateTab(transaction: Transaction, tabId: string, fields: Partial<Tab>): Tab {
  const before = transaction.getOrReject(tabCollection, tabId);
  const edited = { ...before, ...fields };
  if (edited.subtotal > LIMITS.amount) throw new RejectionError("orders.totalTooLarge");
  const after = transaction.set(tabCollection, { ...edited, ...calculateTabTotals(edited) });
  const lineFields = getLineTabFields(after);
  if (!isEqual(lineFields, getLineTabFields(before))) {
    for (const line of transaction.query(getTabLinesQuery(tabId)))
      updateLine(transaction, line.id, lineFields);
  }
  return after;
}

/** Frees the table of `tab`, unless another tab occupies it. */
export function releaseTable(transaction: Transaction, tab: Tab): void {
  const table = tab.tableId ? transaction.get(tableCollection, tab.tableId) : null;
  if (table?.currentTabId === tab.id) {
    transaction.update(tableCollection, table.id, {
      state: "free",
      currentTabId: null,
      releaseCount: table.releaseCount + 1,
    });
  }
}

/** Ends an open tab and frees its table. A tab that is empty or wholly voided ends as `voided`. */
export function closeTab(transaction: Transaction, tabId: string, closedAt: number): Tab {
  const lines = transaction.query(getTabLinesQuery(tabId));
  const hasOrder = lines.some((line) => !line.voided);
  const passThroughAmount = sumBy(lines, (line) => (line.isPassThrough ? getBilledAmount(line) : 0));
  const tab = updateTab(transaction, tabId, {
    state: hasOrder ? "closed" : "voided",
    closedAt,
    passThroughAmount,
  });
  releaseTable(transaction, tab);
  return tab;
}
