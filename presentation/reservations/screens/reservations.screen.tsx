import { sumBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Reservation } from "@/core/reservations/models/reservation.model";
import { isReservationActive } from "@/core/reservations/rules/reservation-status";
import { createId } from "@/helpers/adapters/create-id";
import { Screen } from "@/presentation/shared/components/screen";
import { useBusinessDate, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { Button } from "@/presentation/theme/components/button";
import { DaySelector } from "../components/day-selector";
import { ReservationList } from "../components/reservation-list";
import { ReservationSheet, type ReservationEditor } from "../components/reservation-sheet";
import { useDayQueries } from "../hooks/use-day-queries";
import { getNewReservationDetails, getStoredReservationDetails } from "../lib/reservation-form";

export function ReservationsScreen(): ReactElement {
  const { t } = useTranslation(["reservations", "floor", "common"]);
  const { clock } = useSyncClient();
  const restaurant = useRestaurant();
  const today = useBusinessDate();
  // `null` follows the current day, because this tab stays mounted overnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [editor, setEditor] = useState<ReservationEditor | null>(null);
  const date = selectedDate ?? today;
  const queries = useDayQueries(date);
  const activeReservations = useDocuments(queries.reservations).filter(isReservationActive);
  const summary = [
    t("bookingCount", { count: activeReservations.length }),
    t("floor:covers.count", { count: sumBy(activeReservations, ({ partySize }) => partySize) }),
  ].join(" · ");

  const selectDate = (nextDate: string): void => setSelectedDate(nextDate === today ? null : nextDate);
  const addReservation = (): void =>
    setEditor({
      id: createId(),
      title: t("actions.add"),
      initialDetails: getNewReservationDetails(date, clock.getTime(), restaurant),
    });
  const editReservation = (reservation: Reservation, phone: string): void =>
    setEditor({
      id: reservation.id,
      title: t("actions.edit"),
      initialDetails: getStoredReservationDetails(reservation, phone, restaurant.timezone),
    });

  return (
    <Screen
      isTab
      layout="list"
      title={t("common:navigation.reservations")}
      subtitle={activeReservations.length > 0 ? summary : undefined}
      footer={<Button size="large" icon="add" label={t("actions.add")} onPress={addReservation} />}
    >
      <DaySelector date={date} today={today} onChange={selectDate} />
      <ReservationList key={date} queries={queries} isFutureDay={date > today} onEdit={editReservation} />
      {editor && <ReservationSheet {...editor} onSaved={selectDate} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
