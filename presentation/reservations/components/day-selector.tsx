import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { localDateSchema } from "@/core/common/fields";
import { addDays } from "@/core/common/time";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { formatLocalDate } from "@/presentation/shared/lib/format-time";
import { IconButton } from "@/presentation/theme/components/button";
import { Chip } from "@/presentation/theme/components/chip";
import { DateField } from "@/presentation/theme/components/date-time/date-time-fields";
import { tw } from "@/presentation/theme/lib/tw";

const formSchema = z.object({ date: localDateSchema });

interface DateSelectionProps {
  date: string;
  onChange: (date: string) => void;
}

function DateSheet({ date, onChange, onClose }: DateSelectionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation("reservations");
  const form = useZodForm(formSchema, { date });
  return (
    <FormSheet
      form={form}
      title={t("day.choose")}
      submitLabel={t("day.show")}
      onSubmit={(values) => onChange(values.date)}
      onClose={onClose}
    >
      <FormField form={form} name="date">
        {(binding) => <DateField {...binding} label={t("form.date")} />}
      </FormField>
    </FormSheet>
  );
}

export function DaySelector({ date, today, onChange }: DateSelectionProps & { today: string }): ReactElement {
  const { t } = useTranslation("reservations");
  const [isChoosing, setIsChoosing] = useState(false);
  const dateLabel = formatLocalDate(date, "ddd D MMM");
  return (
    <View style={tw`flex-row items-center gap-2 px-4 py-2`}>
      <IconButton icon="chevron-back" label={t("day.previous")} onPress={() => onChange(addDays(date, -1))} />
      <Chip
        icon="calendar-outline"
        label={date === today ? `${t("day.today")}, ${dateLabel}` : dateLabel}
        accessibilityHint={t("day.choose")}
        onPress={() => setIsChoosing(true)}
        style={tw`flex-1 px-2`}
      />
      {date !== today && <Chip label={t("day.today")} onPress={() => onChange(today)} />}
      <IconButton icon="chevron-forward" label={t("day.next")} onPress={() => onChange(addDays(date, 1))} />
      {isChoosing && <DateSheet date={date} onChange={onChange} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
