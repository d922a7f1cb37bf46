import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { groupTickets } from "@/core/kitchen/rules/group-tickets";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { Button } from "@/presentation/theme/components/button";
import { useKotPrinting } from "../hooks/use-kot-printing";
import { usePrintState } from "../hooks/use-print-state";

/** Prints one KOT for each ticket among `lines`. */
export function PrintKotButton({ lines }: { lines: readonly OrderLine[] }): ReactElement | null {
  const { t } = useTranslation("kitchen");
  const { printKots, pairingSheet } = useKotPrinting();
  const tickets = groupTickets(lines);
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
