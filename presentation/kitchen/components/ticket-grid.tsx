import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useState, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { includesStation } from "@/core/kitchen/rules/stations";
import { useKotPrinting } from "@/presentation/printing/hooks/use-kot-printing";
import { useColumnCount } from "@/presentation/theme/hooks/use-column-count";
import { tw } from "@/presentation/theme/lib/tw";
import { useTicketActions, type Completion, type TicketActions } from "../hooks/use-ticket-actions";
import { useTickets } from "../hooks/use-tickets";
import { RecallBar } from "./recall-bar";
import { TicketCard } from "./ticket-card";

const MIN_CARD_WIDTH = 320;

interface TicketGridProps {
  /** Empty for all stations. */
  stations: string[];
  emptyState: ReactElement;
}

/** Subscribes to one ticket, so that a tap renders its card and not the list. */
function LiveTicketCard({
  ticketId,
  actions,
}: {
  ticketId: string;
  actions: TicketActions;
}): ReactElement | null {
  const ticket = useTickets((tickets) => tickets.find(({ id }) => id === ticketId));
  return ticket ? <TicketCard ticket={ticket} actions={actions} /> : null;
}

export function TicketGrid({ stations, emptyState }: TicketGridProps): ReactElement {
  const ticketIds = useTickets(
    useShallow((tickets) =>
      tickets.filter(({ station }) => includesStation(stations, station)).map(({ id }) => id),
    ),
  );
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const [completion, setCompletion] = useState<Completion | null>(null);
  const clearCompletion = useCallback(() => setCompletion(null), []);
  const { printKots, pairingSheet } = useKotPrinting();
  const actions = useTicketActions(printKots, setCompletion);
  const renderItem = useCallback<ListRenderItem<string>>(
    ({ item }) => <LiveTicketCard ticketId={item} actions={actions} />,
    [actions],
  );
  return (
    <>
      <FlashList
        // FlashList keeps the heights of grid rows after a change to one column.
        key={columnCount}
        data={ticketIds}
        renderItem={renderItem}
        keyExtractor={(ticketId) => ticketId}
        numColumns={columnCount}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`grow bg-canvas px-2.5 pb-22`}
      />
      {completion && <RecallBar completion={completion} onClose={clearCompletion} />}
      {pairingSheet}
    </>
  );
}
