import type { ReactElement } from "react";
import { getBusinessDate } from "@/core/common/time";
import { hoursQuery } from "@/core/offers/queries/offer.queries";
import {
  findBookingWarnings,
  type BookingDraft,
  type BookingWarning,
} from "@/core/reservations/rules/booking-warnings";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { i18n } from "@/helpers/i18n";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { Notice } from "@/presentation/theme/components/notice";
import { useDayQueries } from "../hooks/use-day-queries";

function formatWarning(warning: BookingWarning, timezone: string): string {
  if (warning.kind === "tableConflict") {
    const { name, at } = warning.reservation;
    return i18n.t("reservations:warnings.tableConflict", { name, time: formatClockTime(at, timezone) });
  }
  if (warning.kind === "tableTooSmall")
    return i18n.t("reservations:warnings.tableTooSmall", { seats: warning.seats });
  return i18n.t(`reservations:warnings.${warning.kind}`);
}

export function BookingWarnings({ draft }: { draft: BookingDraft }): ReactElement | null {
  const restaurant = useRestaurant();
  const { timezone } = restaurant;
  const now = useNow();
  const tables = useDocuments(tablesQuery);
  const [hours = null] = useDocuments(hoursQuery);
  const dayQueries = useDayQueries(getBusinessDate(draft.at, restaurant));
  const reservations = useDocuments(dayQueries.reservations);
  const warnings = findBookingWarnings(draft, { reservations, tables, hours, timezone, now });
  if (warnings.length === 0) return null;
  return (
    <Notice tone="warning" message={warnings.map((warning) => formatWarning(warning, timezone)).join("\n")} />
  );
}
