import { isEqual, sumBy } from "es-toolkit";
import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { getEditableTabOrReject } from "@/core/orders/rules/tab-access";
import { updateTab } from "@/core/orders/rules/update-tab";
import {
  MAX_SPLIT_ASSIGNMENTS,
  MAX_SPLIT_PARTS,
  MIN_SPLIT_PARTS,
  partRequestSchema,
} from "../models/split.model";
import { createSplitParts, limitToAvailableLines } from "../rules/split-parts";

/** Divides the balance among `parts`, which replace the unpaid parts. Parts with no lines make an equal split. */
export const splitTabCommand = defineCommand({
  type: "payments.splitTab",
  schema: z.strictObject({
    tabId: idSchema,
    parts: z
      .array(partRequestSchema)
      .min(1)
      .max(MAX_SPLIT_PARTS)
      .refine((parts) => sumBy(parts, ({ lines }) => lines.length) <= MAX_SPLIT_ASSIGNMENTS),
  }),
  permission: "payments.take",
  canQueueOffline: true,
  getPrefetchQueries: ({ tabId }) => [createDocumentQuery(tabCollection, tabId), getTabLinesQuery(tabId)],
  execute(transaction, { tabId, parts: requests }, { actor }): void {
    const tab = getEditableTabOrReject(transaction, tabId, actor);
    const lines = transaction.query(getTabLinesQuery(tab.id));
    if (!isEqual(limitToAvailableLines(tab, lines, requests), requests)) {
      throw new RejectionError("payments.splitLinesChanged");
    }
    const parts = createSplitParts(tab, lines, requests);
    if (parts.length < MIN_SPLIT_PARTS || parts.length > MAX_SPLIT_PARTS) {
      throw new RejectionError("payments.partCount", { min: MIN_SPLIT_PARTS, max: MAX_SPLIT_PARTS });
    }
    if (parts.some(({ amount }) => amount === 0)) throw new RejectionError("payments.emptyPart");
    updateTab(transaction, tab.id, { split: { parts, lineCount: tab.lineCount } });
  },
});
