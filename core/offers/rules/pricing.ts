import type { Dayjs } from "dayjs";
import { minBy, sumBy } from "es-toolkit";
import { calculatePercentage } from "@/core/common/money";
import { getLocalTime } from "@/core/common/time";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { LineModifier } from "@/core/menu/models/modifier.model";
import type { PriceRule } from "../models/price-rule.model";
import { getRuleAt } from "./rule-history";
import { findSpanStartDay } from "./weekly-span";

export function getActiveRules(rules: readonly PriceRule[], localTime: Dayjs): PriceRule[] {
  return rules.filter(({ days, start, end }) =>
    days.some((weekday) => findSpanStartDay({ weekday, start, end }, localTime) !== null),
  );
}

/** Like `getActiveRules`, but with the terms that each rule had at `timestamp`. */
export function getRulesInForceAt(
  rules: readonly PriceRule[],
  timestamp: number,
  timezone: string,
): PriceRule[] {
  const pastRules = rules.map((rule) => getRuleAt(rule, timestamp));
  return getActiveRules(pastRules, getLocalTime(timestamp, timezone));
}

export function isItemTargeted(item: MenuItem, targetIds: readonly string[]): boolean {
  return targetIds.includes(item.id) || targetIds.includes(item.categoryId);
}

export function calculateRulePrice(
  item: MenuItem,
  { kind, value }: Pick<PriceRule, "kind" | "value">,
): number {
  return kind === "fixed" ? value : calculatePercentage(item.basePrice, 100 - value);
}

/** The rule with the lowest price among the active rules that target `item`. */
export function findAppliedRule(item: MenuItem, activeRules: readonly PriceRule[]): PriceRule | undefined {
  const targetingRules = activeRules.filter(({ targetIds }) => isItemTargeted(item, targetIds));
  return minBy(targetingRules, (rule) => calculateRulePrice(item, rule));
}

/** A fixed price may exceed the base price. */
export function getEffectivePrice(item: MenuItem, activeRules: readonly PriceRule[]): number {
  const rule = findAppliedRule(item, activeRules);
  return rule ? calculateRulePrice(item, rule) : item.basePrice;
}

export function calculateUnitPrice(
  item: MenuItem,
  modifiers: readonly LineModifier[],
  activeRules: readonly PriceRule[],
): number {
  return Math.max(0, getEffectivePrice(item, activeRules) + sumBy(modifiers, ({ priceDelta }) => priceDelta));
}
