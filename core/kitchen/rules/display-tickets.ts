import { groupBy, orderBy } from "es-toolkit";
import { MINUTE_MS } from "@/core/common/time";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { isLineInKitchen } from "@/core/orders/rules/line-progress";
import type { Ticket } from "../models/ticket.model";
import { groupTickets } from "./group-tickets";

const SLOW_AGE_MS = 10 * MINUTE_MS;
const LATE_AGE_MS = 20 * MINUTE_MS;
const DISPLAY_RANKS = ["voided", "unfinished", "ready"] as const;

export type TicketUrgency = "onTime" | "slow" | "late";

export interface DishTotal {
  name: string;
  qty: number;
}

function getDisplayRank({ lines, status }: Ticket): (typeof DISPLAY_RANKS)[number] {
  if (lines.some(({ voided }) => voided)) return "voided";
  return status === "ready" ? "ready" : "unfinished";
}

/** Tickets with an unacknowledged void, then fired tickets by fire time, then held ones, then ready ones. */
export function listDisplayTickets(lines: readonly OrderLine[]): Ticket[] {
  const ticketsByRank = groupBy(groupTickets(lines.filter(isLineInKitchen)), getDisplayRank);
  return DISPLAY_RANKS.flatMap((rank) => ticketsByRank[rank] ?? []);
}

export function isTicketCooking({ status }: Ticket): boolean {
  return status === "pending" || status === "preparing";
}

export function getTicketUrgency(ageMs: number): TicketUrgency {
  if (ageMs >= LATE_AGE_MS) return "late";
  return ageMs >= SLOW_AGE_MS ? "slow" : "onTime";
}

/** Sums the fired lines that are not ready by dish name, largest quantity first. */
export function sumWaitingDishes(tickets: readonly Ticket[]): DishTotal[] {
  const quantities = new Map<string, number>();
  for (const line of tickets.filter(isTicketCooking).flatMap(({ lines }) => lines)) {
    if (line.voided || line.status === "ready") continue;
    quantities.set(line.nameSnapshot, (quantities.get(line.nameSnapshot) ?? 0) + line.qty);
  }
  const totals = [...quantities].map(([name, qty]) => ({ name, qty }));
  return orderBy(totals, ["qty", "name"], ["desc", "asc"]);
}

export function isTicketPrinted({ lines }: Ticket): boolean {
  return lines.some(({ printCount }) => printCount > 0);
}

/** The tickets that the kitchen has neither started nor got on paper. If there are none, all unserved tickets. */
export function selectTicketsToPrint(tickets: readonly Ticket[]): Ticket[] {
  const newTickets = tickets.filter(
    (ticket) => (ticket.status === "pending" || ticket.status === "held") && !isTicketPrinted(ticket),
  );
  return newTickets.length > 0 ? newTickets : tickets.filter(({ status }) => status !== "served");
}
