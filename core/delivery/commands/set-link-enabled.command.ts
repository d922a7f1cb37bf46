import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { deliveryLinkCollection, platformIdSchema } from "../models/delivery-link.model";

export const setLinkEnabledCommand = defineCommand({
  type: "delivery.setLinkEnabled",
  schema: z.strictObject({ platform: platformIdSchema, enabled: z.boolean() }),
  permission: "delivery.manage",
  canQueueOffline: false,
  execute(transaction, { platform, enabled }): void {
    transaction.update(deliveryLinkCollection, platform, { enabled });
  },
});
