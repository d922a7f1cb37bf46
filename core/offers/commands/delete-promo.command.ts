import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { replaceImage } from "@/core/images/rules/replace-image";
import { promoCollection } from "../models/promo.model";

export const deletePromoCommand = defineCommand({
  type: "offers.deletePromo",
  schema: z.strictObject({ id: idSchema }),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, { id }): void {
    replaceImage(transaction, transaction.getOrReject(promoCollection, id).imageId, null);
    transaction.delete(promoCollection, id);
  },
});
