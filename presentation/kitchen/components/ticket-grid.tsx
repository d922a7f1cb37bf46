import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useState, type ReactElement } from "react";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { useKotPrinting } from "@/presentation/printing/hooks/use-kot-printing";
import { useColumnCount } from "@/presentation/theme/hooks/use-column-count";
import { tw } from "@/presentation/theme/lib/tw";
import { useTicketActions, type Completion } from "../hooks/use-ticket-actions";
import { RecallBar } from "./recall-bar";
import { TicketCard } from "./ticket-card";

const MIN_CARD_WIDTH = 320;

interface TicketGridProps {
  tickets: readonly Ticket[];
  emptyState: ReactElement;
}

export function TicketGrid({ tickets, emptyState }: TicketGridProps): ReactElement {
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const [completion, setCompletion] = useState<Completion | null>(null);
  const clearCompletion = useCallback(() => setCompletion(null), []);
  const { printKots, pairingSheet } = useKotPrinting();
  const actions = useTicketActions(printKots, setCompletion);
  const renderItem = useCallback<ListRenderItem<Ticket>>(
    ({ item }) => <TicketCard ticket={item} actions={actions} />,
    [actions],
  );
  return (
    <>
      <FlashList
        data={tickets}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        numColumns={columnCount}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`grow px-2.5 pb-22`}
      />
      {completion && <RecallBar completion={completion} onClose={clearCompletion} />}
      {pairingSheet}
    </>
  );
}
