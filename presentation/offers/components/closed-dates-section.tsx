import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { addDays } from "@/core/common/time";
import { addClosedDatesCommand } from "@/core/offers/commands/add-closed-dates.command";
import { removeClosedDatesCommand } from "@/core/offers/commands/remove-closed-dates.command";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useBusinessDate } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { groupConsecutiveRuns } from "../lib/consecutive-runs";
import { formatDateRange } from "../lib/format-schedule";
import { DateRangeField, dateRangeFieldSchema } from "./schedule-fields";

const formSchema = z.object({ dates: dateRangeFieldSchema });

function ClosedDatesSheet({ today, onClose }: { today: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation("offers");
  const client = useRestaurantClient();
  const tomorrow = addDays(today, 1);
  const form = useZodForm(formSchema, { dates: { from: tomorrow, to: tomorrow } });
  return (
    <FormSheet
      form={form}
      title={t("commands.addClosedDates")}
      onSubmit={({ dates }) => client.executeCommand(addClosedDatesCommand, dates)}
      onClose={onClose}
    >
      <AppText color="muted" style={tw`text-center`}>
        {t("closedDates.explanation")}
      </AppText>
      <FormField form={form} name="dates">
        {(binding) => <DateRangeField {...binding} />}
      </FormField>
    </FormSheet>
  );
}

export function ClosedDatesSection({ closedDates }: { closedDates: readonly string[] }): ReactElement {
  const { t } = useTranslation("offers");
  const today = useBusinessDate();
  const removeClosedDates = useEnqueueCommand(removeClosedDatesCommand);
  const [isAdding, setIsAdding] = useState(false);
  const upcomingDates = closedDates.filter((date) => date >= today);
  return (
    <Section title={t("closedDates.title")}>
      <ListGroup>
        {groupConsecutiveRuns(upcomingDates, (date) => addDays(date, 1)).map((dateRange) => (
          <ListRow
            key={dateRange.from}
            title={formatDateRange(dateRange)}
            subtitle={formatDateRange(dateRange, "dddd")}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t("closedDates.remove", { dates: formatDateRange(dateRange) })}
                onPress={() => removeClosedDates(dateRange)}
              />
            }
          />
        ))}
      </ListGroup>
      <OnlineButton
        variant="outline"
        icon="calendar-outline"
        label={t("commands.addClosedDates")}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <ClosedDatesSheet today={today} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
