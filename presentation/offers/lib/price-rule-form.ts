import { z } from "zod";
import { formatDecimalAmount } from "@/core/common/money";
import { timeWindowSchema, type TimeWindow } from "@/core/offers/models/hours.model";
import {
  percentOffSchema,
  priceRuleDetailsSchema,
  type PriceRule,
  type PriceRuleInput,
} from "@/core/offers/models/price-rule.model";
import { ALL_DAY_WINDOW, isAllDayWindow } from "@/core/offers/rules/time-windows";
import { createMoneyTextSchema, createNumberTextSchema } from "@/presentation/shared/forms/text-schemas";
import { WEEKDAYS_FROM_MONDAY } from "./format-schedule";

const DEFAULT_WINDOW: TimeWindow = { start: 17 * 60, end: 19 * 60 };

export interface PriceRuleFormInput extends Pick<PriceRule, "name" | "days" | "targetIds" | "kind"> {
  value: string;
  isAllDay: boolean;
  timeWindow: TimeWindow;
}

export type PriceRuleFormOutput = Omit<PriceRuleInput, "id">;

export function createValueTextSchema(kind: PriceRule["kind"], currency: string): z.ZodType<number, string> {
  return kind === "percent"
    ? createNumberTextSchema().pipe(percentOffSchema)
    : createMoneyTextSchema(currency);
}

export function createPriceRuleFormSchema(
  currency: string,
): z.ZodType<PriceRuleFormOutput, PriceRuleFormInput> {
  const baseSchema = priceRuleDetailsSchema.extend({ isAllDay: z.boolean(), timeWindow: timeWindowSchema });
  return z
    .discriminatedUnion("kind", [
      baseSchema.extend({ kind: z.literal("percent"), value: createValueTextSchema("percent", currency) }),
      baseSchema.extend({ kind: z.literal("fixed"), value: createValueTextSchema("fixed", currency) }),
    ])
    .transform(({ isAllDay, timeWindow, ...details }) => ({
      ...details,
      ...(isAllDay ? ALL_DAY_WINDOW : timeWindow),
    }));
}

export function getPriceRuleFormDefaults(rule: PriceRule | undefined, currency: string): PriceRuleFormInput {
  if (!rule) {
    return {
      name: "",
      kind: "percent",
      value: "",
      targetIds: [],
      days: WEEKDAYS_FROM_MONDAY,
      isAllDay: false,
      timeWindow: DEFAULT_WINDOW,
    };
  }
  const { name, kind, value, targetIds, days, start, end } = rule;
  const isAllDay = isAllDayWindow(rule);
  return {
    name,
    kind,
    value: kind === "percent" ? String(value) : formatDecimalAmount(value, currency),
    targetIds,
    days,
    isAllDay,
    timeWindow: isAllDay ? DEFAULT_WINDOW : { start, end },
  };
}
