import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketPrinted } from "@/core/kitchen/rules/display-tickets";
import { usePrintJobs, type PrintJobStatus } from "../store/print-jobs.store";

export function usePrintState(tickets: readonly Ticket[]): PrintJobStatus | "printed" | "unprinted" {
  const jobStatus = usePrintJobs(({ statuses }) => tickets.map(({ id }) => statuses.get(id)).find(Boolean));
  return jobStatus ?? (tickets.every(isTicketPrinted) ? "printed" : "unprinted");
}
