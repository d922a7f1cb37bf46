import { z } from "zod";
import { defineCommand, isActorAllowed } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { getEditableTabOrReject } from "@/core/orders/rules/tab-access";
import { updateTab } from "@/core/orders/rules/update-tab";
import { staffCollection } from "@/core/staff/models/staff.model";

/** Changes the tab's waiter, who gets its ready-food alerts and is credited with its sale. */
export const reassignTabCommand = defineCommand({
  type: "orders.reassignTab",
  schema: z.strictObject({ tabId: idSchema, waiterId: idSchema }),
  permission: "orders.take",
  canQueueOffline: true,
  execute(transaction, { tabId, waiterId }, context): void {
    const tab = getEditableTabOrReject(transaction, tabId, context.actor);
    if (tab.waiterId === waiterId) return;
    const waiter = transaction.getOrReject(staffCollection, waiterId);
    if (!isActorAllowed(waiter, "orders.take")) {
      throw new RejectionError("orders.waiterUnavailable", { name: waiter.name });
    }
    updateTab(transaction, tab.id, { waiterId, waiterName: waiter.name });
    const subject = `${tab.label} · ${tab.waiterName} → ${waiter.name}`;
    context.recordAudit({ subject, reason: null, amount: null });
  },
});
