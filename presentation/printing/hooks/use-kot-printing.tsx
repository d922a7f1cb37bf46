import { useCallback, useState, type ReactElement } from "react";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { PairPrinterSheet } from "../components/pair-printer-sheet";
import { printTickets } from "../store/print-jobs.store";

interface KotPrinting {
  /** With no paired printer, it opens `pairingSheet` and prints after pairing. */
  printKots: (tickets: readonly Ticket[]) => void;
  pairingSheet: ReactElement | null;
}

export function useKotPrinting(): KotPrinting {
  const client = useRestaurantClient();
  const { timezone } = useRestaurant();
  const printer = useDeviceSettings((settings) => settings.printer);
  const [deferredTickets, setDeferredTickets] = useState<readonly Ticket[] | null>(null);

  const printKots = useCallback(
    (tickets: readonly Ticket[]) => {
      if (printer) void printTickets(tickets, { client, timezone, target: printer });
      else setDeferredTickets(tickets);
    },
    [client, printer, timezone],
  );
  const pairingSheet = deferredTickets && (
    <PairPrinterSheet
      onPaired={(target) => void printTickets(deferredTickets, { client, timezone, target })}
      onClose={() => setDeferredTickets(null)}
    />
  );
  return { printKots, pairingSheet };
}
