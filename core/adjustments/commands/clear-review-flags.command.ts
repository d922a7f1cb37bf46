import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { updateLine } from "@/core/orders/rules/update-line";
import { updateTab } from "@/core/orders/rules/update-tab";

/** Clears the review flags of a tab and its lines. The tab may have ended. */
export const clearReviewFlagsCommand = defineCommand({
  type: "orders.clearReviewFlags",
  schema: z.strictObject({ tabId: idSchema }),
  permission: "orders.adjust",
  canQueueOffline: true,
  execute(transaction, { tabId }, context): void {
    const tab = transaction.getOrReject(tabCollection, tabId);
    const flaggedLines = transaction
      .query(getTabLinesQuery(tabId))
      .filter(({ reviewFlag }) => reviewFlag !== null);
    if (!tab.needsReview && flaggedLines.length === 0) return;
    for (const { id } of flaggedLines) updateLine(transaction, id, { reviewFlag: null });
    updateTab(transaction, tabId, { needsReview: false });
    context.recordAudit({ subject: tab.label, reason: null, amount: null });
  },
});
