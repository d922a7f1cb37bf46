import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { minuteOfDaySchema, weekdaySchema } from "@/core/common/fields";

const priceRuleSchema = z.object({
  id: z.string(),
  name: z.string(),
  days: z.array(weekdaySchema),
  start: minuteOfDaySchema,
  end: minuteOfDaySchema,
  /** Menu item ids and category ids. */
  targetIds: z.array(z.string()),
  kind: z.enum(["percent", "fixed"]),
  /** The percentage off, or the fixed price in minor units. */
  value: z.int(),
});
export type PriceRule = z.infer<typeof priceRuleSchema>;

export const priceRuleCollection: Collection<PriceRule> = {
  name: "priceRules",
  schema: priceRuleSchema,
  readPermission: "orders.take",
};
