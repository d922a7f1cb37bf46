import { z } from "zod";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { paymentCollection } from "@/core/payments/models/payment.model";
import type { OutboxEntry } from "@/core/sync/outbox";
import { formatLineTitle } from "@/presentation/orders/lib/line-text";
import { formatPaymentTitle } from "@/presentation/payments/lib/payment-text";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { listWrittenDocuments } from "./written-documents";

/** The payload fields, common to several commands, that identify an entry to staff. */
const payloadSummarySchema = z.object({
  amount: z.int().nullable().catch(null),
  lines: z.array(z.object({ name: z.string(), qty: z.int() })).catch([]),
});

interface EntryDescription {
  tabTitle: string | null;
  amount: number | null;
  /** A payment's method, or else the dishes that the entry affects. */
  details: string;
}

export function describeEntry(entry: OutboxEntry): EntryDescription {
  const { amount, lines: sentLines } = payloadSummarySchema.parse(entry.payload);
  const [tab] = listWrittenDocuments(entry, tabCollection);
  const [payment] = listWrittenDocuments(entry, paymentCollection);
  const writtenLines = listWrittenDocuments(entry, orderLineCollection);
  const [line = null] = writtenLines;
  const tabTitle = tab
    ? formatTabTitle(tab.type, tab.label)
    : line && formatTabTitle(line.tabType, line.tabLabel);
  const dishes =
    sentLines.length > 0
      ? sentLines.map(({ qty, name }) => `${qty} × ${name}`)
      : writtenLines.map(formatLineTitle);
  return { tabTitle, amount, details: payment ? formatPaymentTitle(payment) : dishes.join(", ") };
}
