import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { getEditableTabOrReject } from "@/core/orders/rules/tab-access";
import { releaseTable, updateTab } from "@/core/orders/rules/update-tab";
import { tableCollection } from "@/core/tables/models/table.model";
import { assertCanServeTable } from "@/core/tables/rules/table-access";

/**
 * Moves a dine-in tab to a free table. It cannot queue offline: if it were rejected later, the next party at
 * the old table would join this tab.
 */
export const moveTabCommand = defineCommand({
  type: "orders.moveTab",
  schema: z.strictObject({ tabId: idSchema, tableId: idSchema }),
  permission: "orders.take",
  canQueueOffline: false,
  getPrefetchQueries: ({ tabId, tableId }) => [
    createDocumentQuery(tabCollection, tabId),
    createDocumentQuery(tableCollection, tableId),
    getTabLinesQuery(tabId),
  ],
  execute(transaction, { tabId, tableId }, context): void {
    const tab = getEditableTabOrReject(transaction, tabId, context.actor);
    if (tab.type !== "dineIn") throw new RejectionError("orders.notDineIn");
    const table = transaction.getOrReject(tableCollection, tableId);
    if (table.currentTabId === tab.id) return;
    if (table.currentTabId) throw new RejectionError("orders.tableOccupied", { label: table.label });
    assertCanServeTable(context.actor, table);

    const previousTable = tab.tableId ? transaction.get(tableCollection, tab.tableId) : null;
    const state = previousTable?.state === "billRequested" ? "billRequested" : "open";
    releaseTable(transaction, tab);
    transaction.update(tableCollection, table.id, { state, currentTabId: tab.id });
    updateTab(transaction, tab.id, { tableId, label: table.label });
    context.recordAudit({ subject: `${tab.label} → ${table.label}`, reason: null, amount: null });
  },
});
