import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { updateTab } from "@/core/orders/rules/update-tab";
import { getTabForDiscountChange } from "../rules/discounted-tab";

export const removeDiscountCommand = defineCommand({
  type: "orders.removeDiscount",
  schema: z.strictObject({ tabId: idSchema }),
  permission: "orders.adjust",
  canQueueOffline: true,
  execute(transaction, { tabId }, context): void {
    const tab = getTabForDiscountChange(transaction, tabId);
    if (!tab.discountRule) return;
    updateTab(transaction, tab.id, { discountRule: null });
    context.recordAudit({ subject: tab.label, reason: null, amount: tab.discount });
  },
});
