import { fireCourseCommand } from "@/core/kitchen/commands/fire-course.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection, type OrderLine } from "@/core/orders/models/order-line.model";
import type { OutboxEntry } from "@/core/sync/outbox";
import { listWrittenDocuments } from "@/presentation/sync/lib/written-documents";

const TICKET_COMMAND_TYPES: string[] = [sendOrderCommand.type, fireCourseCommand.type];

/** The unstarted `lines` whose send or fire is unanswered. Other queued commands write lines too, but order no food. */
export function selectQueuedTicketLines(
  lines: readonly OrderLine[],
  entries: readonly OutboxEntry[],
): OrderLine[] {
  const queuedIds = new Set(
    entries
      .filter(({ type, outcome }) => outcome === null && TICKET_COMMAND_TYPES.includes(type))
      .flatMap((entry) => listWrittenDocuments(entry, orderLineCollection))
      .map(({ id }) => id),
  );
  return lines.filter(({ id, status, voided }) => queuedIds.has(id) && status === "pending" && !voided);
}
