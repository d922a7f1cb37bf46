import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { hoursQuery } from "@/core/offers/queries/offer.queries";
import { DEFAULT_HOURS, getDayWindows } from "@/core/offers/rules/weekly-hours";
import { useOpeningHours } from "@/presentation/pos/hooks/use-draft-pricing";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon } from "@/presentation/theme/components/icon";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { formatTimeWindow, formatWeekday, WEEKDAYS_FROM_MONDAY } from "../lib/format-schedule";
import { ClosedDatesSection } from "./closed-dates-section";
import { WeeklyHoursSheet } from "./weekly-hours-sheet";

function OpenStateNotice({ hasWeeklyHours }: { hasWeeklyHours: boolean }): ReactElement {
  const { t } = useTranslation("offers");
  const isOpen = useClockValue(useOpeningHours());
  if (!isOpen) return <Notice tone="warning" icon="moon-outline" message={t("hours.closedNow")} />;
  return <Notice tone="success" message={t(hasWeeklyHours ? "hours.openNow" : "hours.alwaysOpen")} />;
}

export function HoursOverview(): ReactElement {
  const { t } = useTranslation("offers");
  const { documents, status } = useLiveQuery(hoursQuery);
  const [hours = DEFAULT_HOURS] = documents;
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  const renderWeekday = (weekday: number): ReactElement => {
    const windows = getDayWindows(hours, weekday);
    const isClosed = windows.length === 0;
    const trailing = (
      <>
        <AppText color={isClosed ? "warning" : "muted"} style={tw`text-right`}>
          {isClosed ? t("hours.modes.closed") : windows.map(formatTimeWindow).join("\n")}
        </AppText>
        <Icon name="chevron-forward" color="subtle" />
      </>
    );
    return (
      <ListRow
        key={weekday}
        title={formatWeekday(weekday, "dddd")}
        trailing={trailing}
        onPress={() => setEditedWeekday(weekday)}
      />
    );
  };

  if (status !== "ready") return <QueryFallback status={status} rowCount={7} itemHeight={48} />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={tw`gap-4 px-4 py-2`}>
      <OpenStateNotice hasWeeklyHours={hours.spans.length > 0} />
      <ListGroup>{WEEKDAYS_FROM_MONDAY.map(renderWeekday)}</ListGroup>
      <ClosedDatesSection closedDates={hours.closedDates} />
      {editedWeekday !== null && (
        <WeeklyHoursSheet
          weekdays={[editedWeekday]}
          windows={getDayWindows(hours, editedWeekday)}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </ScrollView>
  );
}
