import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketPrinted } from "@/core/kitchen/rules/display-tickets";
import { usePrintJobs, type PrintJobStatus } from "../store/print-jobs.store";

export type PrintState = PrintJobStatus | "printed" | "unprinted";

export function usePrintState(tickets: readonly Ticket[]): PrintState {
  const jobStatus = usePrintJobs(({ statuses }) => tickets.map(({ id }) => statuses.get(id)).find(Boolean));
  return jobStatus ?? (tickets.every(isTicketPrinted) ? "printed" : "unprinted");
}
