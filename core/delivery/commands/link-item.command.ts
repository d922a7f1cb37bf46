import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema, nameSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { updateLine } from "@/core/orders/rules/update-line";
import { deliveryLinkCollection, MAX_ITEM_LINKS, platformIdSchema } from "../models/delivery-link.model";
import { unknownLinesQuery } from "../queries/delivery.queries";
import { isSameItemName } from "../rules/match-items";
import { getPlatformSource } from "../rules/order-label";

/**
 * Links the platform's item `name` to a dish for later orders, and clears the flag of its existing lines.
 * Those lines stay free text, because the ledger has already counted them under that name.
 */
export const linkItemCommand = defineCommand({
  type: "delivery.linkItem",
  schema: z.strictObject({ platform: platformIdSchema, name: nameSchema, itemId: idSchema }),
  permission: "delivery.manage",
  canQueueOffline: false,
  execute(transaction, { platform, name, itemId }): void {
    transaction.getOrReject(menuItemCollection, itemId);
    const link = transaction.get(deliveryLinkCollection, platform);
    if (link) {
      const otherLinks = link.itemLinks.filter((itemLink) => !isSameItemName(itemLink.name, name));
      if (otherLinks.length >= MAX_ITEM_LINKS) {
        throw new RejectionError("delivery.tooManyItemLinks", { limit: MAX_ITEM_LINKS });
      }
      transaction.update(deliveryLinkCollection, platform, { itemLinks: [...otherLinks, { name, itemId }] });
    }
    for (const line of transaction.query(unknownLinesQuery)) {
      if (line.tabSource === getPlatformSource(platform) && isSameItemName(line.nameSnapshot, name)) {
        updateLine(transaction, line.id, { reviewFlag: null });
      }
    }
  },
});
