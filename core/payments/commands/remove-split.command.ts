import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { getEditableTabOrReject } from "@/core/orders/rules/tab-access";
import { updateTab } from "@/core/orders/rules/update-tab";

/** Payments for parts stay on the tab. */
export const removeSplitCommand = defineCommand({
  type: "payments.removeSplit",
  schema: z.strictObject({ tabId: idSchema }),
  permission: "payments.take",
  canQueueOffline: true,
  execute(transaction, { tabId }, { actor }): void {
    updateTab(transaction, getEditableTabOrReject(transaction, tabId, actor).id, { split: null });
  },
});
