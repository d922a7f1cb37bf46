import { isEqual, pick } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { MINUTE_MS } from "@/core/common/time";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { resolveModifiers } from "@/core/menu/rules/modifiers";
import { getItemPricedAt } from "@/core/menu/rules/price-history";
import type { PriceRule } from "@/core/offers/models/price-rule.model";
import {
  calculateRulePrice,
  calculateUnitPrice,
  findAppliedRule,
  getRulesInForceAt,
} from "@/core/offers/rules/pricing";
import type { LineRequest } from "../models/line-request.model";

export const DRAFT_PRICE_TTL_MINUTES = 30;

export interface DraftPricing {
  itemsById: ReadonlyMap<string, MenuItem>;
  rules: readonly PriceRule[];
  timezone: string;
}

export function isDraftPriceExpired(line: LineRequest, now: number): boolean {
  return now - line.addedAt > DRAFT_PRICE_TTL_MINUTES * MINUTE_MS;
}

/** An expired line is priced as if it had been added at `now`. */
export function refreshDraftLine(line: LineRequest, now: number): LineRequest {
  return isDraftPriceExpired(line, now) ? { ...line, addedAt: now } : line;
}

type PricingFields = Pick<LineRequest, "itemId" | "selections" | "addedAt">;

/** The dish and the rules as they were at `line.addedAt`, or `null` for a deleted dish. */
function getPriceInputs(
  line: PricingFields,
  { itemsById, rules, timezone }: DraftPricing,
): { item: MenuItem; activeRules: PriceRule[] } | null {
  const currentItem = itemsById.get(line.itemId);
  if (!currentItem) return null;
  return {
    item: getItemPricedAt(currentItem, line.addedAt, line.selections),
    activeRules: getRulesInForceAt(rules, line.addedAt, timezone),
  };
}

/** Returns 0 for a dish that has been deleted from the menu. */
export function getDraftUnitPrice(line: PricingFields, pricing: DraftPricing): number {
  const inputs = getPriceInputs(line, pricing);
  if (!inputs) return 0;
  const { item, activeRules } = inputs;
  return calculateUnitPrice(item, resolveModifiers(item, line.selections), activeRules);
}

/** The name of the rule that lowers the price of `line`, or `null` if none does. */
export function findDraftOfferName(line: PricingFields, pricing: DraftPricing): string | null {
  const inputs = getPriceInputs(line, pricing);
  if (!inputs) return null;
  const { item, activeRules } = inputs;
  const rule = findAppliedRule(item, activeRules);
  return rule && calculateRulePrice(item, rule) < item.basePrice ? rule.name : null;
}

/** Adds `line` to an identical line at the same price, or appends it. */
export function addDraftLine(
  lines: readonly LineRequest[],
  line: LineRequest,
  pricing: DraftPricing,
): LineRequest[] {
  const getOptions = (candidate: LineRequest): object => pick(candidate, ["course", "selections", "note"]);
  const match = lines.find(
    (candidate) =>
      candidate.itemId === line.itemId &&
      isEqual(getOptions(candidate), getOptions(line)) &&
      candidate.qty + line.qty <= LIMITS.lineQuantity &&
      getDraftUnitPrice(refreshDraftLine(candidate, line.addedAt), pricing) ===
        getDraftUnitPrice(line, pricing),
  );
  if (match)
    return lines.map((candidate) =>
      candidate === match ? { ...match, qty: match.qty + line.qty } : candidate,
    );
  if (lines.length >= LIMITS.linesPerSend)
    throw new RejectionError("pos.draftFull", { limit: LIMITS.linesPerSend });
  return [...lines, line];
}

/**
 * Replaces the line that has the id of `editedLine`, or removes it at quantity 0. Additional units are priced
 * at `addition.addedAt`, and become the line `addition.id` if that price differs.
 */
export function replaceDraftLine(
  lines: readonly LineRequest[],
  editedLine: LineRequest,
  addition: Pick<LineRequest, "id" | "addedAt">,
  pricing: DraftPricing,
): LineRequest[] {
  const setQuantity = (qty: number): LineRequest[] =>
    lines
      .map((line) => (line.id === editedLine.id ? { ...editedLine, qty } : line))
      .filter((line) => line.qty > 0);
  const previousQty = lines.find(({ id }) => id === editedLine.id)?.qty ?? editedLine.qty;
  const addedLine = { ...editedLine, ...addition, qty: editedLine.qty - previousQty };
  const isPriceUnchanged =
    getDraftUnitPrice(refreshDraftLine(editedLine, addition.addedAt), pricing) ===
    getDraftUnitPrice(addedLine, pricing);
  if (addedLine.qty <= 0 || isPriceUnchanged) return setQuantity(editedLine.qty);
  return addDraftLine(setQuantity(previousQty), addedLine, pricing);
}
