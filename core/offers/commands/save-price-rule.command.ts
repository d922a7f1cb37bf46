import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { amountSchema, idSchema } from "@/core/common/fields";
import { RejectionError } from "@/core/common/rejection";
import { timeWindowSchema } from "../models/hours.model";
import { MAX_PRICE_RULES, percentOffSchema, priceRuleDetailsSchema } from "../models/price-rule.model";
import { priceRulesQuery } from "../queries/offer.queries";
import { excludeDeletedRules, purgeExpiredRules, writePriceRule } from "../rules/rule-history";

const baseSchema = priceRuleDetailsSchema.extend({ id: idSchema, ...timeWindowSchema.shape });

/** Creates or replaces a price rule. Lines that were already added keep their prices. */
export const savePriceRuleCommand = defineCommand({
  type: "offers.savePriceRule",
  schema: z.discriminatedUnion("kind", [
    baseSchema.extend({ kind: z.literal("percent"), value: percentOffSchema }),
    baseSchema.extend({ kind: z.literal("fixed"), value: amountSchema }),
  ]),
  permission: "offers.manage",
  canQueueOffline: false,
  execute(transaction, rule, context): void {
    writePriceRule(transaction, rule, context.now);
    purgeExpiredRules(transaction, context.now);
    if (excludeDeletedRules(transaction.query(priceRulesQuery)).length > MAX_PRICE_RULES) {
      throw new RejectionError("offers.tooManyPriceRules", { limit: MAX_PRICE_RULES });
    }
    context.recordAudit({ subject: rule.name, reason: null, amount: null });
  },
});
