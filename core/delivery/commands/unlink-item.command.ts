import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { nameSchema } from "@/core/common/fields";
import { deliveryLinkCollection, platformIdSchema } from "../models/delivery-link.model";
import { isSameItemName } from "../rules/match-items";

export const unlinkItemCommand = defineCommand({
  type: "delivery.unlinkItem",
  schema: z.strictObject({ platform: platformIdSchema, name: nameSchema }),
  permission: "delivery.manage",
  canQueueOffline: false,
  execute(transaction, { platform, name }): void {
    const { itemLinks } = transaction.getOrReject(deliveryLinkCollection, platform);
    transaction.update(deliveryLinkCollection, platform, {
      itemLinks: itemLinks.filter((itemLink) => !isSameItemName(itemLink.name, name)),
    });
  },
});
