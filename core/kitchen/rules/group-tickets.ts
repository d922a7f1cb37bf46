import { groupBy, pick, sortBy } from "es-toolkit";
import { hasSameItems } from "@/core/common/has-same-items";
import { LINE_STATUSES, type OrderLine } from "@/core/orders/models/order-line.model";
import { SHARED_LINE_FIELDS, type Ticket, type TicketStatus } from "../models/ticket.model";

/** Keyed by the first of a ticket's `unsortedLines`, so an entry is collected with that line. */
const ticketCache = new WeakMap<OrderLine, { unsortedLines: OrderLine[]; ticket: Ticket }>();

function getTicketId({ sendId, course, station }: OrderLine): string {
  return `${sendId}/${course}/${station}`;
}

function getTicketStatus(activeLines: readonly OrderLine[]): TicketStatus {
  if (activeLines.some(({ held }) => held)) return "held";
  return LINE_STATUSES.find((status) => activeLines.some((line) => line.status === status)) ?? "voided";
}

function createTicket(anyLine: OrderLine, lines: OrderLine[]): Ticket {
  const activeLines = lines.filter(({ voided }) => !voided);
  const sharedFields = pick(activeLines[0] ?? lines[0] ?? anyLine, SHARED_LINE_FIELDS);
  return { ...sharedFields, id: getTicketId(anyLine), status: getTicketStatus(activeLines), lines };
}

function getOrCreateTicket(unsortedLines: OrderLine[]): Ticket {
  const firstLine = unsortedLines[0];
  if (!firstLine) throw new Error("A ticket requires at least one line");
  const cached = ticketCache.get(firstLine);
  if (cached && hasSameItems(cached.unsortedLines, unsortedLines)) return cached.ticket;
  const ticket = createTicket(firstLine, sortBy(unsortedLines, ["sortIndex"]));
  ticketCache.set(firstLine, { unsortedLines, ticket });
  return ticket;
}

function compareTickets(left: Ticket, right: Ticket): number {
  if (left.firedAt !== right.firedAt) return (left.firedAt ?? Infinity) - (right.firedAt ?? Infinity);
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

/**
 * Groups `lines` into tickets: fired ones by fire time, then held ones by the time of their send.
 * A ticket keeps its object identity for as long as its lines keep theirs.
 */
export function groupTickets(lines: readonly OrderLine[]): Ticket[] {
  return Object.values(groupBy(lines, getTicketId)).map(getOrCreateTicket).sort(compareTickets);
}
