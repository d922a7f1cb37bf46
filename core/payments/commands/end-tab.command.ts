import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import { tabCollection } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { assertCanEditTab } from "@/core/orders/rules/tab-access";
import { closeTab, resolveTab } from "@/core/orders/rules/update-tab";
import { releaseOverpayment } from "../rules/release-overpayment";

/** Ends a tab that owes nothing. It is a no-op for a tab that has already ended. */
export const endTabCommand = defineCommand({
  type: "payments.endTab",
  schema: z.strictObject({ tabId: idSchema }),
  permission: "payments.take",
  canQueueOffline: true,
  getPrefetchQueries: ({ tabId }) => [createDocumentQuery(tabCollection, tabId), getTabLinesQuery(tabId)],
  execute(transaction, { tabId }, { actor, issuedAt }): void {
    const tab = resolveTab(transaction, tabId) ?? transaction.getOrReject(tabCollection, tabId);
    if (tab.state !== "open") return;
    assertCanEditTab(transaction, tab, actor);
    if (tab.balance > 0) throw new RejectionError("payments.balanceNotZero");
    if (tab.balance < 0) releaseOverpayment(transaction, tab);
    closeTab(transaction, tab.id, issuedAt);
  },
});
