import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { listDisplayTickets } from "@/core/kitchen/rules/display-tickets";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { useSessionLinesQuery } from "@/presentation/orders/hooks/use-session-lines-query";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";

/** Every card selects from the same tickets, so they are grouped once per result. */
const ticketsByLines = new WeakMap<OrderLine[], Ticket[]>();

function getTickets(lines: OrderLine[]): Ticket[] {
  const tickets = ticketsByLines.get(lines) ?? listDisplayTickets(lines);
  ticketsByLines.set(lines, tickets);
  return tickets;
}

/** Selects from the tickets of every station, in display order. */
export function useTickets<Value>(selectValue: (tickets: Ticket[]) => Value): Value {
  return useLiveValue(useSessionLinesQuery(), ({ documents }) => selectValue(getTickets(documents)));
}
