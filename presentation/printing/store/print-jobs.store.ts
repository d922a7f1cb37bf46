import { create } from "zustand";
import { recordPrintCommand } from "@/core/kitchen/commands/record-print.command";
import type { PrintTarget } from "@/core/kitchen/models/printer.model";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketPrinted } from "@/core/kitchen/rules/display-tickets";
import { groupTickets } from "@/core/kitchen/rules/group-tickets";
import { hasBeenFired, type LineChange } from "@/core/kitchen/rules/line-events";
import type { RestaurantClient } from "@/core/sync/restaurant-client";
import { logBackgroundError } from "@/core/sync/sync-environment";
import { claimEvent } from "@/presentation/alerts/lib/claim-event";
import { renderKots } from "../lib/kot-markup";
import { printMarkup } from "../lib/print-markup";

export type PrintJobStatus = "printing" | "failed";

interface PrintJobsState {
  /** Keyed by ticket id. A ticket whose last job succeeded has no entry. */
  statuses: ReadonlyMap<string, PrintJobStatus>;
}

interface PrintContext {
  client: Pick<RestaurantClient, "enqueueCommand">;
  target: PrintTarget;
  timezone: string;
}

export const usePrintJobs = create<PrintJobsState>(() => ({ statuses: new Map() }));

function setJobStatus(tickets: readonly Ticket[], status: PrintJobStatus | null): void {
  const statuses = new Map(usePrintJobs.getState().statuses);
  for (const { id } of tickets) {
    if (status) statuses.set(id, status);
    else statuses.delete(id);
  }
  usePrintJobs.setState({ statuses });
}

/** Prints the tickets that are not already printing, and records the print. A failure is stored, not thrown. */
export async function printTickets(
  requestedTickets: readonly Ticket[],
  { client, target, timezone }: PrintContext,
): Promise<void> {
  const tickets = requestedTickets.filter(
    ({ id }) => usePrintJobs.getState().statuses.get(id) !== "printing",
  );
  if (tickets.length === 0) return;
  setJobStatus(tickets, "printing");
  try {
    await printMarkup(renderKots(tickets, timezone), target);
  } catch {
    setJobStatus(tickets, "failed");
    return;
  }
  const lineIds = tickets.flatMap(({ lines }) => lines.map(({ id }) => id));
  await client.enqueueCommand(recordPrintCommand, { lineIds }).catch(logBackgroundError);
  setJobStatus(tickets, null);
}

/** Prints each ticket that `changes` fired, at most once, unless some device has already printed it. */
export function printFiredTickets(changes: readonly LineChange[], context: PrintContext): Promise<void> {
  const tickets = groupTickets(changes.filter(hasBeenFired).map(({ after }) => after));
  const newTickets = tickets.filter((ticket) => !isTicketPrinted(ticket) && claimEvent(`print/${ticket.id}`));
  return printTickets(newTickets, context);
}
