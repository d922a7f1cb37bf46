import type { Transaction } from "@/core/common/transaction";
import { appendVersion, findVersionAt, listUnexpiredVersions } from "@/core/common/version-history";
import {
  priceRuleCollection,
  ruleTermsSchema,
  type PriceRule,
  type PriceRuleInput,
} from "../models/price-rule.model";
import { priceRulesQuery } from "../queries/offer.queries";

/** A deleted rule stays in its collection as a tombstone, so a send needs no second query for its history. */
export function buildRuleTombstone(rule: PriceRuleInput): PriceRuleInput {
  return { ...rule, days: [] };
}

export function isRuleDeleted({ days }: PriceRule): boolean {
  return days.length === 0;
}

export function excludeDeletedRules(rules: readonly PriceRule[]): PriceRule[] {
  return rules.filter((rule) => !isRuleDeleted(rule));
}

/** Returns `rule` with the terms that were in force at `timestamp`. */
export function getRuleAt(rule: PriceRule, timestamp: number): PriceRule {
  const pastTerms = findVersionAt(rule.termsHistory, timestamp);
  return pastTerms ? { ...rule, ...pastTerms } : rule;
}

/** Stores `rule`, with the terms that it replaces added to its history. */
export function writePriceRule(transaction: Transaction, rule: PriceRuleInput, now: number): void {
  const before = transaction.get(priceRuleCollection, rule.id);
  // Parsing strips the fields that are not terms, so a rename adds no version.
  const previousTerms = ruleTermsSchema.parse(before ?? buildRuleTombstone(rule));
  const termsHistory = appendVersion(
    before?.termsHistory ?? [],
    previousTerms,
    ruleTermsSchema.parse(rule),
    now,
  );
  transaction.set(priceRuleCollection, { ...rule, termsHistory });
}

/** Deletes the tombstones that can no longer price a line. */
export function purgeExpiredRules(transaction: Transaction, now: number): void {
  for (const { id, termsHistory } of transaction.query(priceRulesQuery).filter(isRuleDeleted)) {
    if (listUnexpiredVersions(termsHistory, now).length === 0) transaction.delete(priceRuleCollection, id);
  }
}
