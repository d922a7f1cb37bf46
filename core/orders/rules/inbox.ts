import { groupBy, orderBy, sortBy } from "es-toolkit";
import { normalizeName } from "@/core/common/text";
import { LINE_STATUSES, type LineStatus, type OrderLine } from "../models/order-line.model";
import type { Tab } from "../models/tab.model";
import { isLineReady } from "./line-progress";
import { getOrderChannel, type OrderChannel } from "./order-channel";

/** One row of the Orders inbox. */
export interface InboxOrder extends Pick<
  Tab,
  "id" | "type" | "source" | "label" | "waiterName" | "openedAt"
> {
  /** `null` for a paid order that is still cooking and whose tab the device does not hold. */
  tab: Tab | null;
  /** Excludes voided lines. Empty in the history, which does not load lines. */
  lines: OrderLine[];
}

export interface InboxFilter {
  status: LineStatus | null;
  channel: OrderChannel | null;
  isUnpaidOnly: boolean;
  searchText: string;
}

export const EMPTY_INBOX_FILTER: InboxFilter = {
  status: null,
  channel: null,
  isUnpaidOnly: false,
  searchText: "",
};

export function createInboxOrder(tab: Tab, lines: OrderLine[] = []): InboxOrder {
  const { id, type, source, label, waiterName, openedAt } = tab;
  return { id, type, source, label, waiterName, openedAt, tab, lines };
}

function createInboxOrderFromLine(line: OrderLine, lines: OrderLine[]): InboxOrder {
  const { tabId, tabType, tabSource, tabLabel, waiterName, createdAt } = line;
  return {
    id: tabId,
    type: tabType,
    source: tabSource,
    label: tabLabel,
    waiterName,
    openedAt: createdAt,
    tab: null,
    lines,
  };
}

/** Orders that are open or have unserved lines: those with ready food first, then the oldest. */
export function listActiveOrders(tabs: readonly Tab[], liveLines: readonly OrderLine[]): InboxOrder[] {
  const lines = sortBy(
    liveLines.filter(({ voided }) => !voided),
    ["createdAt", "sortIndex"],
  );
  const linesByTabId = new Map(Object.entries(groupBy(lines, ({ tabId }) => tabId)));
  const ordersById = new Map(tabs.map((tab) => [tab.id, createInboxOrder(tab, linesByTabId.get(tab.id))]));
  for (const [tabId, tabLines] of linesByTabId) {
    const [firstLine] = tabLines;
    if (firstLine && !ordersById.has(tabId))
      ordersById.set(tabId, createInboxOrderFromLine(firstLine, tabLines));
  }
  const activeOrders = [...ordersById.values()].filter(
    (order) => order.tab?.state === "open" || order.lines.some(({ status }) => status !== "served"),
  );
  return orderBy(activeOrders, [(order) => order.lines.some(isLineReady), "openedAt"], ["desc", "asc"]);
}

/** The status of each unserved line, in kitchen order. An order is `served` only when all its lines are. */
export function listOrderStatuses(lines: readonly OrderLine[]): LineStatus[] {
  const statuses = LINE_STATUSES.filter((status) => lines.some((line) => line.status === status));
  return statuses.length > 1 ? statuses.filter((status) => status !== "served") : statuses;
}

/** A tab that staff opened and a guest's QR order joined is in two channels. */
export function listOrderChannels(order: InboxOrder): OrderChannel[] {
  const channel = getOrderChannel(order);
  return order.tab?.hasQrOrder && channel !== "qr" ? [channel, "qr"] : [channel];
}

function containsTerm(text: string, term: string): boolean {
  // A number matches whole, so `1` finds table 1 and bill 000001 but not table 12.
  return /^\d+$/.test(term) ? new RegExp(`(^|\\D)0*${term}(\\D|$)`).test(text) : text.includes(term);
}

function matchesSearch({ waiterName, tab, lines }: InboxOrder, title: string, searchText: string): boolean {
  const searchTerm = normalizeName(searchText).replace(/^#/, "");
  if (searchTerm === "") return true;
  const codes = [tab?.invoiceNumber, ...lines.map(({ ticketNumber }) => ticketNumber)];
  if (codes.some((code) => code?.toLowerCase() === searchTerm)) return true;

  const invoiceSerial = tab?.invoiceNumber?.split("/").at(-1);
  const dishNames = lines.map(({ nameSnapshot }) => nameSnapshot);
  const text = normalizeName([title, tab?.customerName, waiterName, invoiceSerial, ...dishNames].join(" "));
  return searchTerm.split(" ").every((term) => containsTerm(text, term));
}

/** `formatTitle` returns the title that staff see, so that a search for "Table 4" works in any language. */
export function filterOrders(
  orders: readonly InboxOrder[],
  { status, channel, isUnpaidOnly, searchText }: InboxFilter,
  formatTitle: (type: Tab["type"], label: string) => string,
): InboxOrder[] {
  return orders.filter(
    (order) =>
      (status === null || listOrderStatuses(order.lines).includes(status)) &&
      (channel === null || listOrderChannels(order).includes(channel)) &&
      (!isUnpaidOnly || (order.tab?.state === "open" && order.tab.balance > 0)) &&
      (searchText === "" || matchesSearch(order, formatTitle(order.type, order.label), searchText)),
  );
}
