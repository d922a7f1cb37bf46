import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, type GestureResponderEvent } from "react-native";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketCooking } from "@/core/kitchen/rules/display-tickets";
import { playHaptic } from "@/helpers/adapters/haptics";
import { usePrintState } from "@/presentation/printing/hooks/use-print-state";
import { useStableCallback } from "@/presentation/shared/hooks/use-stable-callback";
import { Button, IconButton } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { useTapGuard } from "../hooks/use-tap-guard";
import type { TicketActions } from "../hooks/use-ticket-actions";
import { isRepeatedTap } from "../lib/repeated-tap";
import { TicketHeader } from "./ticket-header";
import { getTicketLineFields, TicketLine } from "./ticket-line";
import { TicketPrintButton } from "./ticket-print-button";

/** The main button for each state of a card. Its label is `kitchen:ticket.actions.<state>`. */
const MAIN_BUTTONS = {
  pending: { action: "advanceTicket", variant: "primary" },
  preparing: { action: "advanceTicket", variant: "primary" },
  ready: { action: "recallTicket", variant: "outline" },
  held: { action: "fireTicket", variant: "outline" },
  voided: { action: "acknowledgeVoids", variant: "destructive" },
} as const;

/** An unacknowledged void blocks the card's other steps, so that a cook cannot overlook it. */
function getCardState({ lines, status }: Ticket): keyof typeof MAIN_BUTTONS {
  if (lines.some(({ voided }) => voided)) return "voided";
  return status === "served" ? "ready" : status;
}

interface TicketCardProps {
  ticket: Ticket;
  actions: TicketActions;
}

export const TicketCard = memo(function TicketCard({ ticket, actions }: TicketCardProps): ReactElement {
  const { t } = useTranslation("kitchen");
  const isTapIntended = useTapGuard(ticket);
  const printState = usePrintState([ticket]);
  const cardState = getCardState(ticket);
  const mainButton = MAIN_BUTTONS[cardState];
  const canAdvance = isTicketCooking(ticket) && cardState !== "voided";

  const runAction = (action: (ticket: Ticket) => void, event: GestureResponderEvent): void => {
    if (!isTapIntended(event)) return;
    action(ticket);
    playHaptic();
  };
  const toggleLine = useStableCallback((lineId: string, event: GestureResponderEvent): void => {
    const line = ticket.lines.find(({ id }) => id === lineId);
    if (line && !isRepeatedTap(event)) actions.toggleLine(ticket, line);
  });
  const printTicket = useStableCallback((event: GestureResponderEvent): void => {
    if (!isRepeatedTap(event)) actions.printTicket(ticket);
  });

  return (
    <View
      testID="ticket-card"
      style={[
        tw`m-1.5 grow rounded-3xl border`,
        cardState === "voided" ? tw`border-danger` : tw`border-outline`,
        ticket.status === "held" ? tw`bg-surface` : tw`bg-canvas`,
      ]}
    >
      {/* A touch shortcut for the main button. It has no role, so that assistive technology reaches its children. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => canAdvance && runAction(actions.advanceTicket, event)}
        style={({ pressed }) => [tw`grow gap-1`, pressed && canAdvance && tw`opacity-60`]}
      >
        <TicketHeader ticket={ticket} />
        {ticket.lines.map((line) => (
          <TicketLine key={line.id} {...getTicketLineFields(line)} onToggle={toggleLine} />
        ))}
      </Pressable>
      <View style={tw`flex-row flex-wrap gap-2 p-3`}>
        <TicketPrintButton printState={printState} onPress={printTicket} />
        {cardState === "preparing" && (
          <IconButton
            variant="outline"
            icon="arrow-undo-outline"
            label={t("ticket.recall")}
            onPress={(event) => runAction(actions.recallTicket, event)}
            style={tw`h-14 w-14`}
          />
        )}
        <Button
          size="large"
          variant={mainButton.variant}
          label={t(`ticket.actions.${cardState}`, { course: ticket.course })}
          onPress={(event) => runAction(actions[mainButton.action], event)}
          style={tw`shrink grow`}
        />
      </View>
    </View>
  );
});
