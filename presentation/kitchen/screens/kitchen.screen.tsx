import { compact } from "es-toolkit";
import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketCooking, listDisplayTickets } from "@/core/kitchen/rules/display-tickets";
import { includesStation } from "@/core/kitchen/rules/stations";
import { liveLinesQuery } from "@/core/orders/queries/order.queries";
import { BlockedSoundNotice } from "@/presentation/alerts/components/blocked-sound-notice";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useDocuments, useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { AllDayStrip } from "../components/all-day-strip";
import { ConnectionAlert } from "../components/connection-alert";
import { StationPicker } from "../components/station-picker";
import { TicketGrid } from "../components/ticket-grid";
import { useDisconnectedSince } from "../hooks/use-disconnected-since";
import { useStationSelection } from "../hooks/use-station-selection";
import { useTicketArrivals } from "../hooks/use-ticket-arrivals";
import { useWakeLock } from "../hooks/use-wake-lock";

/** It says that there are no tickets only when the server has confirmed that. */
function EmptyKitchen({ isDisconnected }: { isDisconnected: boolean }): ReactElement {
  const { t } = useTranslation("kitchen");
  const { status, isStale } = useLiveQuery(liveLinesQuery);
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

export function KitchenScreen(): ReactElement {
  const { t } = useTranslation();
  const lines = useDocuments(liveLinesQuery);
  const allTickets = useMemo(() => listDisplayTickets(lines), [lines]);
  const selection = useStationSelection(allTickets);
  const { selectedStations } = selection;
  const tickets = useMemo(
    () => allTickets.filter(({ station }) => includesStation(selectedStations, station)),
    [allTickets, selectedStations],
  );
  // The cards answer a tap, so they render before the counts above them.
  const countedTickets = useDeferredValue(tickets);
  const allCountedTickets = useDeferredValue(allTickets);
  const summary = useTicketSummary(countedTickets);
  const disconnectedSince = useDisconnectedSince();
  useTicketArrivals(selectedStations);
  useWakeLock();

  return (
    <Screen isTab layout="fill" title={t("navigation.kitchen")} subtitle={summary}>
      {disconnectedSince !== null && <ConnectionAlert disconnectedSince={disconnectedSince} />}
      <BlockedSoundNotice />
      <StationPicker {...selection} tickets={allCountedTickets} />
      {tickets.length > 0 && <AllDayStrip tickets={countedTickets} />}
      {/* The key resets the scroll position, so that another station opens at its oldest ticket. */}
      <TicketGrid
        key={selectedStations.join()}
        tickets={tickets}
        emptyState={<EmptyKitchen isDisconnected={disconnectedSince !== null} />}
      />
    </Screen>
  );
}
