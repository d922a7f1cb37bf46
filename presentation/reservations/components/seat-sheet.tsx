import { partition } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { seatReservationCommand } from "@/core/reservations/commands/seat-reservation.command";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import { rankFreeTables } from "@/core/reservations/rules/table-availability";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { createId } from "@/helpers/adapters/create-id";
import { usePosStore } from "@/presentation/pos/store/pos.store";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useSubmitOnce } from "@/presentation/shared/hooks/use-submit-once";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { Skeleton } from "@/presentation/theme/components/skeleton";
import { useDayQueries } from "../hooks/use-day-queries";
import { TableChoiceGrid } from "./table-choice-grid";

function FreeTables({
  reservation,
  onSelect,
}: {
  reservation: Reservation;
  onSelect: (tableId: string) => void;
}): ReactElement {
  const { t } = useTranslation("reservations");
  const now = useNow();
  const tables = useDocuments(tablesQuery);
  const reservations = useDocuments(useDayQueries().reservations);
  const choices = rankFreeTables(reservation, tables, reservations, now);
  if (choices.length === 0) {
    const message = t(tables.length === 0 ? "seat.noTablesMessage" : "seat.allOccupiedMessage");
    return <EmptyState icon="grid-outline" title={t("seat.emptyTitle")} message={message} />;
  }
  const [fittingChoices, smallerChoices] = partition(choices, ({ fitsParty }) => fitsParty);
  const gridProps = { assignedTableId: reservation.tableId, onSelect };
  return (
    <>
      <TableChoiceGrid
        {...gridProps}
        label={t("seat.fitting", { partySize: reservation.partySize })}
        choices={fittingChoices}
      />
      <TableChoiceGrid {...gridProps} label={t("seat.smaller")} choices={smallerChoices} />
    </>
  );
}

/** Waits for the server, so that the user can pick again if the table was taken. Offline, it queues the seating. */
export function SeatSheet({
  reservation,
  onClose,
}: {
  reservation: Reservation;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("reservations");
  const client = useRestaurantClient();
  const posStore = usePosStore();
  const seatParty = useSubmitOnce(async (tableId: string) => {
    await client.executeCommand(seatReservationCommand, { id: reservation.id, tableId, tabId: createId() });
    onClose();
    posStore.setState({ target: { kind: "table", id: tableId } });
    router.navigate("/pos");
  });
  const { runAction, isPending, error } = useAsyncAction(seatParty);
  return (
    <Sheet title={t("seat.title", { name: reservation.name })} onClose={onClose}>
      <ErrorNotice error={error} />
      {isPending ? (
        <Skeleton rowCount={3} columnCount={2} />
      ) : (
        <FreeTables reservation={reservation} onSelect={runAction} />
      )}
    </Sheet>
  );
}
