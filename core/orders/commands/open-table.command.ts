import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { createDocumentQuery } from "@/core/common/query";
import { tableCollection } from "@/core/tables/models/table.model";
import { assertCanServeTable } from "@/core/tables/rules/table-access";
import { tabCollection } from "../models/tab.model";
import { openTableTab } from "../rules/open-tab";

export const coversSchema = z.int().min(1).max(LIMITS.covers);

export const openTableCommand = defineCommand({
  type: "floor.openTable",
  schema: z.strictObject({ tabId: idSchema, tableId: idSchema, covers: coversSchema }),
  permission: "orders.take",
  canQueueOffline: true,
  getPrefetchQueries: ({ tabId, tableId }) => [
    createDocumentQuery(tabCollection, tabId),
    createDocumentQuery(tableCollection, tableId),
  ],
  execute(transaction, { tabId, tableId, covers }, context): void {
    if (transaction.get(tabCollection, tabId)) return;
    const table = transaction.getOrReject(tableCollection, tableId);
    assertCanServeTable(context.actor, table);
    openTableTab(transaction, table, { id: tabId, covers, source: "pos" }, context);
  },
});
