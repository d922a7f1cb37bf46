import { compact, identity } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketCooking, sumWaitingDishes } from "@/core/kitchen/rules/display-tickets";
import { includesStation } from "@/core/kitchen/rules/stations";
import { BlockedSoundNotice } from "@/presentation/alerts/components/blocked-sound-notice";
import { useSessionLinesQuery } from "@/presentation/orders/hooks/use-session-lines-query";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { DefersLiveUpdatesContext } from "@/presentation/sync/context/defers-live-updates-context";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { AllDayStrip } from "../components/all-day-strip";
import { ConnectionAlert } from "../components/connection-alert";
import { StationPicker } from "../components/station-picker";
import { TicketGrid } from "../components/ticket-grid";
import { useDisconnectedSince } from "../hooks/use-disconnected-since";
import { useStationSelection } from "../hooks/use-station-selection";
import { useTicketArrivals } from "../hooks/use-ticket-arrivals";
import { useTickets } from "../hooks/use-tickets";
import { useWakeLock } from "../hooks/use-wake-lock";

/** It says that there are no tickets only when the server has confirmed that. */
function EmptyKitchen({ isDisconnected }: { isDisconnected: boolean }): ReactElement {
  const { t } = useTranslation("kitchen");
  const { status, isStale } = useLiveQuery(useSessionLinesQuery());
  if (isDisconnected) {
    return (
      <EmptyState icon="help-circle-outline" title={t("unknown.title")} message={t("unknown.message")} />
    );
  }
  if (isStale) return <QueryFallback status={status} itemHeight={200} />;
  return <EmptyState icon="checkmark-done-outline" title={t("empty.title")} message={t("empty.message")} />;
}

function useTicketSummary(tickets: readonly Ticket[]): string {
  const { t } = useTranslation("kitchen");
  const isSilent = useDeviceSettings(({ sound }) => sound === "silent");
  const counts = t("summary", {
    cookingCount: tickets.filter(isTicketCooking).length,
    heldCount: tickets.filter(({ status }) => status === "held").length,
    readyCount: tickets.filter(({ status }) => status === "ready").length,
  });
  return compact([counts, isSilent && t("alerts.soundOff")]).join(" · ");
}

function KitchenDisplay(): ReactElement {
  const { t } = useTranslation();
  const allTickets = useTickets(identity);
  const selection = useStationSelection(allTickets);
  const { selectedStations } = selection;
  const tickets = allTickets.filter(({ station }) => includesStation(selectedStations, station));
  const summary = useTicketSummary(tickets);
  const disconnectedSince = useDisconnectedSince();
  useTicketArrivals(selectedStations);
  useWakeLock();

  return (
    <Screen isTab layout="fill" title={t("navigation.kitchen")} subtitle={summary}>
      {disconnectedSince !== null && <ConnectionAlert disconnectedSince={disconnectedSince} />}
      <BlockedSoundNotice />
      <StationPicker
        {...selection}
        ticketStations={allTickets.filter(isTicketCooking).map(({ station }) => station)}
      />
      <AllDayStrip totals={sumWaitingDishes(tickets)} isHidden={tickets.length === 0} />
      <DefersLiveUpdatesContext value={false}>
        {/* The key resets the scroll position, so that another station opens at its oldest ticket. */}
        <TicketGrid
          key={selectedStations.join()}
          stations={selectedStations}
          emptyState={<EmptyKitchen isDisconnected={disconnectedSince !== null} />}
        />
      </DefersLiveUpdatesContext>
    </Screen>
  );
}

/** The cards render before the counts above them. */
export function KitchenScreen(): ReactElement {
  return (
    <DefersLiveUpdatesContext value>
      <KitchenDisplay />
    </DefersLiveUpdatesContext>
  );
}
