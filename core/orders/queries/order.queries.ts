import { canReadCollection } from "@/core/common/collection";
import { HISTORY_PAGE_SIZE, type HistoryQuery } from "@/core/common/paging";
import type { Role } from "@/core/common/permissions";
import { createQuery, type Query } from "@/core/common/query";
import { LINE_STATUSES, orderLineCollection, type OrderLine } from "../models/order-line.model";
import { returnedLineCollection } from "../models/returned-line.model";
import { tabCollection, type Tab } from "../models/tab.model";

export const openTabsQuery = createQuery(tabCollection, {
  where: [["state", "==", "open"]],
  storageKey: "openTabs",
});

export const liveLinesQuery = createQuery(orderLineCollection, {
  where: [["isLive", "==", true]],
  storageKey: "liveLines",
});

const unservedLinesQuery: Query<OrderLine> = {
  ...liveLinesQuery,
  where: [
    ["isLive", "==", true],
    ["status", "in", LINE_STATUSES.filter((status) => status !== "served")],
  ],
};

/** The live lines that a device listens to. A role that sees no bills has no use for served lines. */
export function getSessionLinesQuery(role: Role): Query<OrderLine> {
  return canReadCollection(role, tabCollection) ? liveLinesQuery : unservedLinesQuery;
}

export const returnedLinesQuery = createQuery(returnedLineCollection, { storageKey: "returnedLines" });

export function getTabLinesQuery(tabId: string): Query<OrderLine> {
  return createQuery(orderLineCollection, { where: [["tabId", "==", tabId]] });
}

/** The first page of the history. Saving it keeps a prepaid order and a just-settled bill viewable offline. */
export const recentlyEndedTabsQuery: HistoryQuery<Tab> = {
  collection: tabCollection,
  where: [["closedAt", ">", 0]],
  orderBy: ["closedAt", "desc"],
  limit: HISTORY_PAGE_SIZE,
  storageKey: "recentlyEndedTabs",
};

/** Closed and voided tabs that ended before `endTime`, or all of them if it is `null`. */
export function getEndedTabsQuery(endTime: number | null): HistoryQuery<Tab> {
  if (endTime === null) return recentlyEndedTabsQuery;
  return { ...recentlyEndedTabsQuery, where: [["closedAt", "<", endTime]], storageKey: undefined };
}

export function getInvoicedTabsQuery(invoiceNumbers: readonly string[]): Query<Tab> {
  return createQuery(tabCollection, { where: [["invoiceNumber", "in", invoiceNumbers]] });
}
