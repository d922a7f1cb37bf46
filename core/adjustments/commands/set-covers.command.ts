import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { coversSchema } from "@/core/orders/commands/open-table.command";
import { getEditableTabOrReject } from "@/core/orders/rules/tab-access";
import { updateTab } from "@/core/orders/rules/update-tab";

export const setCoversCommand = defineCommand({
  type: "orders.setCovers",
  schema: z.strictObject({ tabId: idSchema, covers: coversSchema }),
  permission: "orders.take",
  canQueueOffline: true,
  execute(transaction, { tabId, covers }, { actor }): void {
    const tab = getEditableTabOrReject(transaction, tabId, actor);
    if (tab.type !== "dineIn") throw new RejectionError("orders.notDineIn");
    updateTab(transaction, tab.id, { covers });
  },
});
