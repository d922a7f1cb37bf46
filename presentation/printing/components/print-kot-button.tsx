import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { selectTicketsToPrint } from "@/core/kitchen/rules/display-tickets";
import { groupTickets } from "@/core/kitchen/rules/group-tickets";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { Button } from "@/presentation/theme/components/button";
import { useKotPrinting } from "../hooks/use-kot-printing";
import { usePrintState } from "../hooks/use-print-state";

/** Prints a KOT for each new ticket among `lines`, or else for each unserved one. */
export function PrintKotButton({ lines }: { lines: readonly OrderLine[] }): ReactElement | null {
  const { t } = useTranslation("kitchen");
  const { printKots, pairingSheet } = useKotPrinting();
  const tickets = selectTicketsToPrint(groupTickets(lines));
  const printState = usePrintState(tickets);
  if (tickets.length === 0) return null;
  return (
    <>
      <Button
        variant={printState === "failed" ? "destructive" : "outline"}
        icon="print-outline"
        label={t(`print.actions.${printState}`)}
        isLoading={printState === "printing"}
        onPress={() => printKots(tickets)}
      />
      {pairingSheet}
    </>
  );
}
