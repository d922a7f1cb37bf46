import { compact, isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketCooking, isTicketPrinted } from "@/core/kitchen/rules/display-tickets";
import { useSessionLinesQuery } from "@/presentation/orders/hooks/use-session-lines-query";
import { STATUS_APPEARANCE } from "@/presentation/shared/components/status-badge";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { DefersLiveUpdatesContext } from "@/presentation/sync/context/defers-live-updates-context";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon } from "@/presentation/theme/components/icon";
import { tw } from "@/presentation/theme/lib/tw";
import { TicketTimer } from "./ticket-timer";

/** A longer title is set smaller, so that it fits beside the timer. */
const MAX_LARGE_TITLE_LENGTH = 16;

function TicketSyncBadge({ lineIds }: { lineIds: string[] }): ReactElement | null {
  const isPending = useLiveValue(useSessionLinesQuery(), ({ pendingIds }) =>
    lineIds.some((id) => pendingIds.has(id)),
  );
  return isPending ? <PendingBadge /> : null;
}

const TicketTitle = memo(function TicketTitle({
  tabType,
  tabLabel,
}: Pick<Ticket, "tabType" | "tabLabel">): ReactElement {
  // The title is translated, so it must render again when the language changes.
  useTranslation();
  const title = formatTabTitle(tabType, tabLabel);
  return (
    <AppText
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"}
      weight="bold"
      role="heading"
      numberOfLines={3}
    >
      {title}
    </AppText>
  );
});

const TicketDetails = memo(function TicketDetails({
  text,
  lineIds,
}: {
  text: string;
  lineIds: string[];
}): ReactElement {
  return (
    <View style={tw`min-h-7 flex-row items-center gap-2`}>
      <AppText variant="secondary" weight="medium" color="muted" style={tw`flex-1`}>
        {text}
      </AppText>
      <DefersLiveUpdatesContext value>
        <TicketSyncBadge lineIds={lineIds} />
      </DefersLiveUpdatesContext>
    </View>
  );
}, isEqual);

export function TicketHeader({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation(["kitchen", "common"]);
  const { icon, tone } = STATUS_APPEARANCE[ticket.status];
  // A delivery ticket's title already has the platform and its order number.
  const isDelivery = ticket.tabType === "delivery";
  const details = compact([
    !isDelivery && `#${ticket.ticketNumber}`,
    ticket.station,
    ticket.course > 1 && t("common:course", { course: ticket.course }),
    !isDelivery && ticket.waiterName,
    isTicketPrinted(ticket) && t("print.sent"),
  ]);
  return (
    <View style={tw`rounded-t-[23px] bg-${tone}-fill pb-2 pl-4 pr-3 pt-3`}>
      <View style={tw`flex-row items-start gap-2`}>
        <View style={tw`flex-1`}>
          <TicketTitle tabType={ticket.tabType} tabLabel={ticket.tabLabel} />
          <View style={tw`min-h-7 flex-row flex-wrap items-center gap-x-1`}>
            <Icon name={icon} size={16} color={tone} />
            <AppText weight="bold" color={tone}>
              {t(`common:status.${ticket.status}`)}
            </AppText>
          </View>
        </View>
        {ticket.firedAt !== null && (
          <TicketTimer firedAt={ticket.firedAt} isCooking={isTicketCooking(ticket)} />
        )}
      </View>
      <TicketDetails text={details.join(" · ")} lineIds={ticket.lines.map(({ id }) => id)} />
    </View>
  );
}
