import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import {
  idSchema,
  minuteOfDaySchema,
  nameSchema,
  timestampSchema,
  weekdaySchema,
} from "@/core/common/fields";
import { weekdaysSchema } from "./hours.model";

export const MAX_PRICE_RULES = 100;
const MAX_TARGETS_PER_RULE = 500;

export const percentOffSchema = z.int().min(1).max(100);

export const priceRuleDetailsSchema = z.strictObject({
  name: nameSchema,
  days: weekdaysSchema,
  targetIds: z.array(idSchema).min(1).max(MAX_TARGETS_PER_RULE),
});

/** The fields that determine a price. */
export const ruleTermsSchema = z.object({
  /** Empty before the rule's creation and after its deletion, when it applies on no day. */
  days: z.array(weekdaySchema),
  start: minuteOfDaySchema,
  end: minuteOfDaySchema,
  /** Menu item ids and category ids. */
  targetIds: z.array(z.string()),
  kind: z.enum(["percent", "fixed"]),
  /** The percentage off, or the fixed price in minor units. */
  value: z.int(),
});

const priceRuleSchema = ruleTermsSchema.extend({
  id: z.string(),
  name: z.string(),
  /** Recently replaced terms, oldest first. They price the lines that were added before the change. */
  termsHistory: z.array(ruleTermsSchema.extend({ replacedAt: timestampSchema })).default([]),
});
export type PriceRule = z.infer<typeof priceRuleSchema>;
export type PriceRuleInput = Omit<PriceRule, "termsHistory">;

export const priceRuleCollection: Collection<PriceRule> = {
  name: "priceRules",
  schema: priceRuleSchema,
  readPermission: "orders.take",
};
