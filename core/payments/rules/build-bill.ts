import { pick, sortBy } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { Tab } from "@/core/orders/models/tab.model";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import type { BillSettings } from "../models/bill-settings.model";
import type { Bill } from "../models/bill.model";

interface BillSource {
  restaurant: Restaurant;
  settings: BillSettings;
  tab: Tab;
  lines: readonly OrderLine[];
  now: number;
}

/** Tax that was charged is always shown, so a tab that has a tax rate never gets a bill of supply. */
function getBillKind(settings: BillSettings, tab: Tab): Bill["kind"] {
  if (!settings.gstin) return "plain";
  return settings.isComposition && tab.taxPct === 0 ? "billOfSupply" : "taxInvoice";
}

/** Truncated by code point, so that an invoice with the maximum number of lines fits in one document. */
function formatModifiers({ modifiers }: OrderLine): string {
  const text = modifiers.map(({ name }) => name).join(", ");
  return Array.from(text).slice(0, LIMITS.noteLength).join("");
}

/** Omits voided lines, and combines lines that differ only in quantity. */
function combineLines(lines: readonly OrderLine[]): Bill["lines"] {
  const billLines = new Map<string, Bill["lines"][number]>();
  for (const line of sortBy(lines, ["createdAt", "sortIndex"])) {
    if (line.voided) continue;
    const { nameSnapshot: name, unitPrice, comped } = line;
    const fields = { name, modifierText: formatModifiers(line), unitPrice, comped };
    const key = JSON.stringify(fields);
    billLines.set(key, { ...fields, qty: (billLines.get(key)?.qty ?? 0) + line.qty });
  }
  return [...billLines.values()];
}

export function buildBill({ restaurant, settings, tab, lines, now }: BillSource): Bill {
  return {
    ...pick(tab, ["id", "invoiceNumber", "waiterName"]),
    ...pick(tab, ["subtotal", "discount", "taxPct", "tax", "rounding", "total"]),
    ...pick(restaurant, ["timezone", "currency"]),
    kind: getBillKind(settings, tab),
    issuedAt: tab.closedAt ?? now,
    seller: {
      name: restaurant.name,
      ...pick(settings, ["legalName", "address", "gstin", "fssaiNumber", "footerNote"]),
    },
    tabType: tab.type,
    tabLabel: tab.label,
    lines: combineLines(lines),
  };
}

/** CGST is half of `tax` rounded down, and SGST is the rest. */
export function splitGst(tax: number): { cgst: number; sgst: number } {
  const cgst = Math.floor(tax / 2);
  return { cgst, sgst: tax - cgst };
}
