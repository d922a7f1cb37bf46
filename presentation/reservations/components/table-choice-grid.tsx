import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TableChoice } from "@/core/reservations/rules/table-availability";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatTableDetails } from "@/presentation/shared/lib/format-table-details";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Field } from "@/presentation/theme/components/field";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";

interface TableChoiceGridProps {
  label: string;
  choices: readonly TableChoice[];
  assignedTableId: string | null;
  onSelect: (tableId: string) => void;
}

/** Renders nothing when `choices` is empty. */
export function TableChoiceGrid({
  label,
  choices,
  assignedTableId,
  onSelect,
}: TableChoiceGridProps): ReactElement | null {
  const { t } = useTranslation("reservations");
  const { timezone } = useRestaurant();
  if (choices.length === 0) return null;

  const renderChoice = ({ table, conflictingReservation }: TableChoice): ReactElement => (
    <View key={table.id} style={tw`w-1/2 p-1`}>
      <Card
        testID="table-choice"
        isSelected={table.id === assignedTableId}
        onPress={() => onSelect(table.id)}
        style={tw`grow gap-1 p-3.5`}
      >
        <AppText variant="heading">{formatTableTitle(table.label)}</AppText>
        <AppText variant="secondary" color="muted">
          {formatTableDetails(table)}
        </AppText>
        {table.id === assignedTableId && (
          <StatusPill tone="success" icon="bookmark-outline" label={t("seat.assigned")} />
        )}
        {conflictingReservation && (
          <StatusPill
            tone="warning"
            icon="calendar-outline"
            label={t("bookedAt", { time: formatClockTime(conflictingReservation.at, timezone) })}
          />
        )}
      </Card>
    </View>
  );
  return (
    <Field label={label}>
      <View style={tw`-mx-1 flex-row flex-wrap`}>{choices.map(renderChoice)}</View>
    </Field>
  );
}
