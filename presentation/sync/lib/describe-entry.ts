import { z } from "zod";
import type { Collection, Entity } from "@/core/common/collection";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import type { OutboxEntry } from "@/core/sync/outbox";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";

/** The payload fields, common to several commands, that identify an entry to staff. */
const payloadSummarySchema = z.object({
  amount: z.int().nullable().catch(null),
  lines: z.array(z.object({ name: z.string(), qty: z.int() })).catch([]),
});

interface EntryDescription {
  tabTitle: string | null;
  amount: number | null;
  dishes: string;
}

function findWrittenDocument<T extends Entity>(
  { optimisticWrites }: OutboxEntry,
  { name }: Collection<T>,
): T | null {
  return (optimisticWrites.find(({ collectionName }) => collectionName === name)?.document ??
    null) as T | null;
}

export function describeEntry(entry: OutboxEntry): EntryDescription {
  const { amount, lines } = payloadSummarySchema.parse(entry.payload);
  const tab = findWrittenDocument(entry, tabCollection);
  const line = findWrittenDocument(entry, orderLineCollection);
  const tabTitle = tab
    ? formatTabTitle(tab.type, tab.label)
    : line && formatTabTitle(line.tabType, line.tabLabel);
  return { tabTitle, amount, dishes: lines.map(({ qty, name }) => `${qty} × ${name}`).join(", ") };
}
