import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { priceRuleCollection } from "../models/price-rule.model";
import { buildRuleTombstone, isRuleDeleted, purgeExpiredRules, writePriceRule } from "../rules/rule-history";

export const deletePriceRuleCommand = defineCommand({
  type: "offers.deletePriceRule",
  schema: z.strictObject({ id: idSchema }),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, { id }, context): void {
    const rule = transaction.getOrReject(priceRuleCollection, id);
    if (isRuleDeleted(rule)) {
      throw new RejectionError("common.notFound", { collection: priceRuleCollection.name, id });
    }
    writePriceRule(transaction, buildRuleTombstone(rule), context.now);
    purgeExpiredRules(transaction, context.now);
    context.recordAudit({ subject: rule.name, reason: null, amount: null });
  },
});
