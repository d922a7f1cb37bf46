import { useMemo } from "react";
import { acknowledgeVoidsCommand } from "@/core/kitchen/commands/acknowledge-voids.command";
import { fireCourseCommand } from "@/core/kitchen/commands/fire-course.command";
import { recallLinesCommand } from "@/core/kitchen/commands/recall-lines.command";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";

/** A ticket that a tap has just made ready, and the lines that the tap moved. */
export interface Completion {
  ticket: Ticket;
  lineIds: string[];
}

export interface TicketActions {
  advanceTicket: (ticket: Ticket) => void;
  recallTicket: (ticket: Ticket) => void;
  fireTicket: (ticket: Ticket) => void;
  acknowledgeVoids: (ticket: Ticket) => void;
  printTicket: (ticket: Ticket) => void;
  toggleLine: (ticket: Ticket, line: OrderLine) => void;
}

function getLineIds(lines: readonly OrderLine[]): string[] {
  return lines.map(({ id }) => id);
}

function getUnfinishedLineIds({ lines }: Ticket): string[] {
  return getLineIds(lines.filter(({ status, voided }) => status !== "ready" && !voided));
}

/** The result keeps its identity for as long as the arguments keep theirs, so memoized cards do not render. */
export function useTicketActions(
  printKots: (tickets: readonly Ticket[]) => void,
  onComplete: (completion: Completion) => void,
): TicketActions {
  const advanceLines = useEnqueueCommand(advanceLinesCommand);
  const recallLines = useEnqueueCommand(recallLinesCommand);
  const fireCourse = useEnqueueCommand(fireCourseCommand);
  const acknowledgeVoids = useEnqueueCommand(acknowledgeVoidsCommand);

  return useMemo(() => {
    const finishLines = async (ticket: Ticket, lineIds: string[]): Promise<void> => {
      const isQueued = await advanceLines({ lineIds, status: "ready" });
      if (isQueued && lineIds.length === getUnfinishedLineIds(ticket).length) onComplete({ ticket, lineIds });
    };
    return {
      advanceTicket: (ticket) => {
        const lineIds = getUnfinishedLineIds(ticket);
        if (ticket.status === "pending") void advanceLines({ lineIds, status: "preparing" });
        else void finishLines(ticket, lineIds);
      },
      recallTicket: (ticket) => {
        const lineIds = getLineIds(ticket.lines.filter(({ status }) => status === ticket.status));
        void recallLines({ lineIds, status: ticket.status === "ready" ? "preparing" : "pending" });
      },
      fireTicket: ({ lines: [line] }) => {
        if (line) void fireCourse({ lineId: line.id });
      },
      acknowledgeVoids: ({ lines }) =>
        void acknowledgeVoids({ lineIds: getLineIds(lines.filter(({ voided }) => voided)) }),
      printTicket: (ticket) => printKots([ticket]),
      toggleLine: (ticket, line) => {
        if (line.status === "ready") void recallLines({ lineIds: [line.id], status: "preparing" });
        else void finishLines(ticket, [line.id]);
      },
    };
  }, [acknowledgeVoids, advanceLines, fireCourse, onComplete, printKots, recallLines]);
}
