import { difference, partition, range, sortBy, sum, sumBy } from "es-toolkit";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { SplitPart } from "@/core/orders/models/tab-split.model";
import type { Tab } from "@/core/orders/models/tab.model";
import { isLineBillable } from "@/core/orders/rules/tab-totals";
import type { PartRequest } from "../models/split.model";

function scaleAmountDown(amount: number, numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator));
}

/** Returns each part's share of the total for its assigned lines, so discount and tax are included. */
function calculateLineShares(tab: Tab, lines: readonly OrderLine[], parts: readonly PartRequest[]): number[] {
  const unitPrices = new Map(lines.filter(isLineBillable).map(({ id, unitPrice }) => [id, unitPrice]));
  return limitToAvailableLines(tab, lines, parts).map((part) => {
    const assignedSubtotal = sumBy(part.lines, ({ lineId, qty }) => (unitPrices.get(lineId) ?? 0) * qty);
    return scaleAmountDown(tab.total, assignedSubtotal, tab.subtotal);
  });
}

/**
 * Divides the balance among `parts`. Each pays for its assigned lines and an equal share of the rest,
 * rounded down. The last part that owes anything takes the remainder.
 */
function shareBalance(tab: Tab, lines: readonly OrderLine[], parts: SplitPart[]): SplitPart[] {
  const balance = Math.max(0, tab.balance);
  const lineShares = calculateLineShares(tab, lines, parts);
  const assignedAmount = sum(lineShares);
  const amounts = lineShares.map((lineShare) =>
    assignedAmount > balance
      ? scaleAmountDown(balance, lineShare, assignedAmount)
      : lineShare + Math.floor((balance - assignedAmount) / parts.length),
  );
  const remainder = balance - sum(amounts);
  const sharedParts = parts.map((part, index) => ({ ...part, amount: amounts[index] ?? 0 }));
  const lastPart = sharedParts.filter(({ amount }) => amount > 0).at(-1) ?? sharedParts.at(-1);
  return sharedParts.map((part) => (part === lastPart ? { ...part, amount: part.amount + remainder } : part));
}

export function listPaidParts(tab: Tab): SplitPart[] {
  return tab.split?.parts.filter(({ isPaid }) => isPaid) ?? [];
}

/** Returns the paid parts of `tab` and one new part per request. The new parts add up to the balance. */
export function createSplitParts(
  tab: Tab,
  lines: readonly OrderLine[],
  requests: readonly PartRequest[],
): SplitPart[] {
  const paidParts = listPaidParts(tab);
  const paidIndexes = paidParts.map(({ index }) => index);
  const newParts = difference(range(paidParts.length + requests.length), paidIndexes)
    .slice(0, requests.length)
    .map((index, requestIndex) => ({
      index,
      amount: 0,
      isPaid: false,
      lines: requests[requestIndex]?.lines ?? [],
    }));
  return sortBy([...paidParts, ...shareBalance(tab, lines, newParts)], ["index"]);
}

/** Returns the current parts of `tab`. Paid parts stand; after a change to the tab, the rest is shared again. */
export function calculateSplitParts(tab: Tab, lines: readonly OrderLine[]): SplitPart[] {
  if (!tab.split) return [];
  const [paidParts, unpaidParts] = partition(tab.split.parts, ({ isPaid }) => isPaid);
  if (unpaidParts.length === 0) {
    return tab.balance > 0 ? createSplitParts(tab, lines, [{ lines: [] }]) : paidParts;
  }
  const isCurrent =
    sumBy(unpaidParts, ({ amount }) => amount) === tab.balance && tab.split.lineCount === tab.lineCount;
  if (isCurrent) return tab.split.parts;
  return sortBy([...paidParts, ...shareBalance(tab, lines, unpaidParts)], ["index"]);
}

/** Returns the quantity of each line that `parts` hold, keyed by line id. */
export function sumAssignedQuantities(parts: readonly PartRequest[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { lineId, qty } of parts.flatMap(({ lines }) => lines)) {
    quantities.set(lineId, (quantities.get(lineId) ?? 0) + qty);
  }
  return quantities;
}

/** Lowers the quantities in `requests` to what the tab's lines hold beyond the paid parts. */
export function limitToAvailableLines(
  tab: Tab,
  lines: readonly OrderLine[],
  requests: readonly PartRequest[],
): PartRequest[] {
  const paidQuantities = sumAssignedQuantities(listPaidParts(tab));
  const availableQuantities = new Map(lines.map(({ id, qty }) => [id, qty - (paidQuantities.get(id) ?? 0)]));
  return requests.map((request) => ({
    lines: request.lines.flatMap(({ lineId, qty }) => {
      const availableQty = availableQuantities.get(lineId) ?? 0;
      availableQuantities.set(lineId, availableQty - qty);
      return availableQty > 0 ? { lineId, qty: Math.min(qty, availableQty) } : [];
    }),
  }));
}

/** Returns what is still owed for the part `splitIndex`, or for the whole tab when it is `null`. */
export function getAmountDue(tab: Tab, lines: readonly OrderLine[], splitIndex: number | null): number {
  if (tab.state !== "open") return 0;
  if (splitIndex === null) return Math.max(0, tab.balance);
  const part = calculateSplitParts(tab, lines).find(({ index }) => index === splitIndex);
  return part && !part.isPaid ? part.amount : 0;
}
