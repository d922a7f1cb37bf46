import { groupBy, pick, sortBy } from "es-toolkit";
import { LINE_STATUSES, type OrderLine } from "@/core/orders/models/order-line.model";
import { SHARED_LINE_FIELDS, type Ticket, type TicketStatus } from "../models/ticket.model";

/** Keyed by a ticket's first line, so an entry is collected with that line. */
const ticketCache = new WeakMap<OrderLine, Ticket>();

function getTicketId({ sendId, course, station }: OrderLine): string {
  return `${sendId}/${course}/${station}`;
}

function getTicketStatus(activeLines: readonly OrderLine[]): TicketStatus {
  if (activeLines.some(({ held }) => held)) return "held";
  return LINE_STATUSES.find((status) => activeLines.some((line) => line.status === status)) ?? "voided";
}

function createTicket(firstLine: OrderLine, lines: OrderLine[]): Ticket {
  const activeLines = lines.filter(({ voided }) => !voided);
  const sharedFields = pick(activeLines[0] ?? firstLine, SHARED_LINE_FIELDS);
  return { ...sharedFields, id: getTicketId(firstLine), status: getTicketStatus(activeLines), lines };
}

function getOrCreateTicket(lines: OrderLine[]): Ticket {
  const [firstLine] = lines;
  if (!firstLine) throw new Error("A ticket requires at least one line");
  const cached = ticketCache.get(firstLine);
  if (cached?.lines.length === lines.length && cached.lines.every((line, index) => line === lines[index])) {
    return cached;
  }
  const ticket = createTicket(firstLine, lines);
  ticketCache.set(firstLine, ticket);
  return ticket;
}

/**
 * Groups `lines` into tickets: fired ones by fire time, then held ones by the time of their send.
 * A ticket keeps its object identity for as long as its lines keep theirs.
 */
export function groupTickets(lines: readonly OrderLine[]): Ticket[] {
  const tickets = Object.values(groupBy(lines, getTicketId)).map((ticketLines) =>
    getOrCreateTicket(sortBy(ticketLines, ["sortIndex"])),
  );
  return sortBy(tickets, [({ firedAt }) => firedAt ?? Infinity, "createdAt", "id"]);
}
