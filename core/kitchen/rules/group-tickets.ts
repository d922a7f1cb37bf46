import { groupBy, sortBy } from "es-toolkit";
import { LINE_STATUSES, type OrderLine } from "@/core/orders/models/order-line.model";
import type { Ticket, TicketStatus } from "../models/ticket.model";

export function getTicketId({ sendId, course, station }: OrderLine): string {
  return `${sendId}/${course}/${station}`;
}

function getTicketStatus(activeLines: readonly OrderLine[]): TicketStatus {
  if (activeLines.some(({ held }) => held)) return "held";
  return LINE_STATUSES.find((status) => activeLines.some((line) => line.status === status)) ?? "voided";
}

function createTicket(id: string, lines: OrderLine[]): Ticket {
  const activeLines = lines.filter(({ voided }) => !voided);
  const firstLine = activeLines[0] ?? lines[0];
  if (!firstLine) throw new Error(`Ticket ${id} has no lines`);
  const { ticketNumber, station, course, tabId, tabLabel, tabType, waiterName, createdAt, firedAt } =
    firstLine;
  const status = getTicketStatus(activeLines);
  return {
    id,
    status,
    lines,
    ticketNumber,
    station,
    course,
    tabId,
    tabLabel,
    tabType,
    waiterName,
    createdAt,
    firedAt,
  };
}

/** Groups `lines` into tickets: fired ones by fire time, then held ones by the time of their send. */
export function groupTickets(lines: readonly OrderLine[]): Ticket[] {
  const tickets = Object.entries(groupBy(lines, getTicketId)).map(([id, ticketLines]) =>
    createTicket(id, sortBy(ticketLines, ["sortIndex"])),
  );
  return sortBy(tickets, [({ firedAt }) => firedAt ?? Infinity, "createdAt", "id"]);
}
