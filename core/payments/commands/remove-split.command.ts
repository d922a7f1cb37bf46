import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { getOpenTabOrReject, updateTab } from "@/core/orders/rules/update-tab";

/** Payments for parts stay on the tab. */
export const removeSplitCommand = defineCommand({
  type: "payments.removeSplit",
  schema: z.strictObject({ tabId: idSchema }),
  permission: "payments.take",
  canQueueOffline: true,
  execute(transaction, { tabId }): void {
    updateTab(transaction, getOpenTabOrReject(transaction, tabId).id, { split: null });
  },
});
