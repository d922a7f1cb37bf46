import { sortBy } from "es-toolkit";
import type { Entity } from "@/core/common/collection";
import { createDocumentQuery, type Query } from "@/core/common/query";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { getOrderChannel, type OrderChannel } from "@/core/orders/rules/order-channel";
import type { Refund } from "@/core/payments/models/refund.model";
import { splitGst } from "@/core/payments/rules/build-bill";
import { getRangeRefundsQuery, getRangeTabsQuery } from "../queries/report.queries";
import { splitRange, type DateRange } from "@/core/common/date-range";
import { getCollectedPassThrough } from "./pass-through";
import { getWriteOff } from "./write-off";

const DAYS_PER_PAGE = 7;

/** One row of the accountant's export. A credit note's amounts are negative. */
export interface RegisterEntry {
  kind: "invoice" | "creditNote" | "platformOrder";
  number: string;
  issuedAt: number;
  businessDate: string;
  channel: OrderChannel;
  label: string;
  staffName: string;
  subtotal: number;
  discount: number;
  taxPct: number;
  cgst: number;
  sgst: number;
  tax: number;
  rounding: number;
  total: number;
  writeOff: number;
  /** The invoice that a credit note cites. */
  originalNumber: string;
  reason: string;
}

type ReadQuery = <T extends Entity>(query: Query<T>) => Promise<T[]>;

function createSaleEntry(tab: Tab): RegisterEntry {
  const passThroughAmount = getCollectedPassThrough(tab);
  return {
    kind: tab.invoiceNumber ? "invoice" : "platformOrder",
    number: tab.invoiceNumber ?? tab.externalId ?? "",
    issuedAt: tab.closedAt ?? tab.openedAt,
    businessDate: tab.businessDate ?? "",
    channel: getOrderChannel(tab),
    label: tab.label,
    staffName: tab.waiterName,
    subtotal: tab.subtotal - passThroughAmount,
    discount: tab.discount,
    taxPct: tab.taxPct,
    ...splitGst(tab.tax),
    tax: tab.tax,
    rounding: tab.rounding,
    total: tab.total - passThroughAmount,
    writeOff: getWriteOff(tab),
    originalNumber: "",
    reason: tab.discountRule?.reason ?? "",
  };
}

function createCreditNoteEntry(refund: Refund, tab: Tab): RegisterEntry {
  const sale = createSaleEntry(tab);
  const { cgst, sgst } = splitGst(refund.tax);
  return {
    ...sale,
    kind: "creditNote",
    number: refund.creditNoteNumber ?? "",
    issuedAt: refund.createdAt,
    businessDate: refund.businessDate ?? "",
    staffName: refund.actorName,
    subtotal: refund.tax - refund.amount,
    discount: 0,
    cgst: -cgst,
    sgst: -sgst,
    tax: -refund.tax,
    rounding: 0,
    total: -refund.amount,
    writeOff: 0,
    originalNumber: sale.number,
    reason: refund.reason,
  };
}

async function readRegisterPage(readQuery: ReadQuery, page: DateRange): Promise<RegisterEntry[]> {
  const [tabs, refunds] = await Promise.all([
    readQuery(getRangeTabsQuery(page)),
    readQuery(getRangeRefundsQuery(page)),
  ]);
  const entries = tabs.filter(({ state }) => state === "closed").map(createSaleEntry);
  const tabsById = new Map(tabs.map((tab) => [tab.id, tab]));
  for (const refund of refunds.filter(({ kind }) => kind === "sale")) {
    const tab =
      tabsById.get(refund.tabId) ?? (await readQuery(createDocumentQuery(tabCollection, refund.tabId)))[0];
    if (!tab) throw new Error(`Refund ${refund.id} references missing tab ${refund.tabId}`);
    entries.push(createCreditNoteEntry(refund, tab));
  }
  return sortBy(entries, ["issuedAt", "number"]);
}

/** Reads the closed tabs and credit notes of `range` in time order. `onProgress` receives a fraction from 0 to 1. */
export async function readInvoiceRegister(
  readQuery: ReadQuery,
  range: DateRange,
  onProgress?: (fraction: number) => void,
): Promise<RegisterEntry[]> {
  const pageRanges = splitRange(range, DAYS_PER_PAGE);
  const pages: RegisterEntry[][] = [];
  for (const pageRange of pageRanges) {
    onProgress?.(pages.length / pageRanges.length);
    pages.push(await readRegisterPage(readQuery, pageRange));
  }
  return pages.flat();
}
