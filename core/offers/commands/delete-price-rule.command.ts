import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { priceRuleCollection } from "../models/price-rule.model";

export const deletePriceRuleCommand = defineCommand({
  type: "offers.deletePriceRule",
  schema: z.strictObject({ id: idSchema }),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, { id }, context): void {
    const { name } = transaction.getOrReject(priceRuleCollection, id);
    transaction.delete(priceRuleCollection, id);
    context.recordAudit({ subject: name, reason: null, amount: null });
  },
});
