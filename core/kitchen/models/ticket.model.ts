import type { LineStatus, OrderLine } from "@/core/orders/models/order-line.model";

export type TicketStatus = LineStatus | "held" | "voided";

export const SHARED_LINE_FIELDS = [
  "ticketNumber",
  "station",
  "course",
  "tabId",
  "tabLabel",
  "tabType",
  "waiterName",
  "createdAt",
  "firedAt",
] as const;

/** The lines of one send, station and course. It is derived from the lines and never stored. */
export interface Ticket extends Pick<OrderLine, (typeof SHARED_LINE_FIELDS)[number]> {
  id: string;
  /** The status of the least advanced line, or `voided` if every line is voided. */
  status: TicketStatus;
  lines: OrderLine[];
}
