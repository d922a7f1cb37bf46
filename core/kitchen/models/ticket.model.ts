import type { LineStatus, OrderLine } from "@/core/orders/models/order-line.model";

export type TicketStatus = LineStatus | "held" | "voided";

type SharedLineField =
  | "ticketNumber"
  | "station"
  | "course"
  | "tabId"
  | "tabLabel"
  | "tabType"
  | "waiterName"
  | "createdAt"
  | "firedAt";

/** The lines of one send, station and course. It is derived from the lines and never stored. */
export interface Ticket extends Pick<OrderLine, SharedLineField> {
  id: string;
  /** The status of the least advanced line, or `voided` if every line is voided. */
  status: TicketStatus;
  lines: OrderLine[];
}
