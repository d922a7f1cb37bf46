import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import type { ReservationDayQueries } from "@/core/reservations/queries/reservation.queries";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ReservationCard } from "./reservation-card";
import { ReservationMenu } from "./reservation-menu";
import { SeatSheet } from "./seat-sheet";

interface ReservationListProps {
  queries: ReservationDayQueries;
  isFutureDay: boolean;
  onEdit: (reservation: Reservation, phone: string) => void;
}

export function ReservationList({ queries, isFutureDay, onEdit }: ReservationListProps): ReactElement {
  const { t } = useTranslation("reservations");
  const { documents: reservations, status, pendingIds } = useLiveQuery(queries.reservations);
  const contacts = useLiveQuery(queries.contacts);
  const [sheet, setSheet] = useState<{ kind: "seat" | "menu"; reservation: Reservation } | null>(null);
  const closeSheet = (): void => setSheet(null);
  const phonesById = new Map(contacts.documents.map(({ id, phone }) => [id, phone]));
  const getPhone = ({ id }: Reservation): string | null =>
    phonesById.get(id) ?? (contacts.status === "ready" ? "" : null);

  const renderReservation = (reservation: Reservation): ReactElement => (
    <ReservationCard
      reservation={reservation}
      phone={getPhone(reservation)}
      isFutureDay={isFutureDay}
      isPending={pendingIds.has(reservation.id)}
      onSeat={() => setSheet({ kind: "seat", reservation })}
      onOpenMenu={() => setSheet({ kind: "menu", reservation })}
    />
  );

  // A day that has not loaded still lists the bookings that this device has queued for it.
  const fallback = status === "ready" ? undefined : <QueryFallback status={status} itemHeight={160} />;
  if (fallback && reservations.length === 0) return fallback;
  return (
    <>
      <CardList
        items={reservations}
        renderItem={renderReservation}
        footer={fallback}
        emptyState={
          <EmptyState icon="calendar-outline" title={t("empty.title")} message={t("empty.message")} />
        }
      />
      {sheet?.kind === "seat" && <SeatSheet reservation={sheet.reservation} onClose={closeSheet} />}
      {sheet?.kind === "menu" && (
        <ReservationMenu
          reservation={sheet.reservation}
          phone={getPhone(sheet.reservation)}
          onEdit={onEdit}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
