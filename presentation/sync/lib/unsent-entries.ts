import { z } from "zod";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { isUnanswered, type OutboxEntry } from "@/core/sync/outbox";

const tabPayloadSchema = z.object({ tabId: z.string() });

function getTabId({ payload }: OutboxEntry): string {
  return tabPayloadSchema.parse(payload).tabId;
}

function isQueuedCommand({ type, outcome }: OutboxEntry, commandType: string): boolean {
  return outcome === null && type === commandType;
}

/** The queued and rejected entries that staff see. A queued send opens its tab, so that tab's seating is omitted. */
export function listUnsentEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const orderedTabIds = new Set(
    entries.filter((entry) => isQueuedCommand(entry, sendOrderCommand.type)).map(getTabId),
  );
  const isIncludedInSend = (entry: OutboxEntry): boolean =>
    isQueuedCommand(entry, openTableCommand.type) && orderedTabIds.has(getTabId(entry));
  return entries.filter((entry) => entry.outcome?.status !== "applied" && !isIncludedInSend(entry));
}

export function countQueuedEntries(entries: readonly OutboxEntry[]): number {
  return listUnsentEntries(entries).filter(isUnanswered).length;
}
