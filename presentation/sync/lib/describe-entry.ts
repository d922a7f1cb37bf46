import { compact } from "es-toolkit";
import { z } from "zod";
import type { Transaction } from "@/core/common/transaction";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { orderLineCollection, type OrderLine } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { reservationCollection } from "@/core/reservations/models/reservation.model";
import type { OutboxEntry } from "@/core/sync/outbox";
import { tableCollection } from "@/core/tables/models/table.model";
import { formatLineTitle } from "@/presentation/orders/lib/line-text";
import { formatPaymentTitle } from "@/presentation/payments/lib/payment-text";
import { formatTableTitle, formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { formatStockDelta } from "@/presentation/stock/lib/stock-quantity";
import { listWrittenDocuments } from "./written-documents";

const optionalTextSchema = z.string().nullable().catch(null);

/** The payload fields, common to several commands, that identify an entry to staff. */
const payloadSummarySchema = z.object({
  amount: z.int().nullable().catch(null),
  deltaMilli: z.int().catch(0),
  reason: optionalTextSchema,
  tabId: optionalTextSchema,
  lineId: optionalTextSchema,
  destination: z
    .object({ tableId: optionalTextSchema, customerName: optionalTextSchema })
    .catch({ tableId: null, customerName: null }),
  lines: z.array(z.object({ name: z.string(), qty: z.int() })).catch([]),
});
type PayloadSummary = z.infer<typeof payloadSummarySchema>;

type DocumentCache = Pick<Transaction, "get">;

interface EntryDescription {
  tabTitle: string | null;
  amount: number | null;
  /** A payment's method, the affected dishes, or else the affected document's name and the reason. */
  details: string;
}

function listAffectedLines(
  entry: OutboxEntry,
  { lineId }: PayloadSummary,
  cache: DocumentCache,
): OrderLine[] {
  const writtenLines = listWrittenDocuments(entry, orderLineCollection);
  return writtenLines.length === 0 && lineId
    ? compact([cache.get(orderLineCollection, lineId)])
    : writtenLines;
}

function findTabTitle(entry: OutboxEntry, payload: PayloadSummary, cache: DocumentCache): string | null {
  const [writtenTab] = listWrittenDocuments(entry, tabCollection);
  const tab = writtenTab ?? (payload.tabId ? cache.get(tabCollection, payload.tabId) : null);
  if (tab) return formatTabTitle(tab.type, tab.label);
  const [line] = listAffectedLines(entry, payload, cache);
  if (line) return formatTabTitle(line.tabType, line.tabLabel);
  const { tableId, customerName } = payload.destination;
  if (customerName) return formatTabTitle("takeaway", customerName);
  const table = tableId ? cache.get(tableCollection, tableId) : null;
  return table && formatTableTitle(table.label);
}

function findSubjectName(entry: OutboxEntry, { deltaMilli }: PayloadSummary): string | undefined {
  const [stockItem] = listWrittenDocuments(entry, stockItemCollection);
  if (stockItem) return `${stockItem.name} ${formatStockDelta(deltaMilli, stockItem.unit)}`;
  const [menuItem] = listWrittenDocuments(entry, menuItemCollection);
  const [reservation] = listWrittenDocuments(entry, reservationCollection);
  return (menuItem ?? reservation)?.name;
}

function formatDetails(entry: OutboxEntry, payload: PayloadSummary, cache: DocumentCache): string {
  const [payment] = listWrittenDocuments(entry, paymentCollection);
  if (payment) return formatPaymentTitle(payment);
  if (payload.lines.length > 0) return payload.lines.map(({ qty, name }) => `${qty} × ${name}`).join(", ");
  const lines = listAffectedLines(entry, payload, cache);
  if (lines.length > 0) return lines.map(formatLineTitle).join(", ");
  return compact([findSubjectName(entry, payload), payload.reason]).join(" · ");
}

/** An entry that failed its local checks, as a retry often does, has no writes. `cache` resolves its ids instead. */
export function describeEntry(entry: OutboxEntry, cache: DocumentCache): EntryDescription {
  const payload = payloadSummarySchema.parse(entry.payload);
  return {
    tabTitle: findTabTitle(entry, payload, cache),
    amount: payload.amount,
    details: formatDetails(entry, payload, cache),
  };
}
