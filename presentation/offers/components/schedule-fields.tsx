import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { dateRangeSchema, isDateRangeOrdered, type DateRange } from "@/core/common/date-range";
import type { TimeWindow } from "@/core/offers/models/hours.model";
import { i18n } from "@/helpers/i18n";
import { MultiChoiceField } from "@/presentation/theme/components/choice-field";
import { DateField, TimeField } from "@/presentation/theme/components/date-time/date-time-fields";
import { tw } from "@/presentation/theme/lib/tw";
import { formatWeekday, WEEKDAYS_FROM_MONDAY } from "../lib/format-schedule";

export interface ScheduleFieldProps<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

export function WeekdaysField(props: ScheduleFieldProps<number[]>): ReactElement {
  const { t } = useTranslation("offers");
  const options = WEEKDAYS_FROM_MONDAY.map((weekday) => ({ value: weekday, label: formatWeekday(weekday) }));
  return <MultiChoiceField {...props} label={t("schedule.days")} options={options} />;
}

export function TimeWindowField({
  value,
  error,
  onChange,
  trailing,
}: ScheduleFieldProps<TimeWindow> & { trailing?: ReactNode }): ReactElement {
  const { t } = useTranslation("offers");
  return (
    <View style={tw`flex-row gap-2`}>
      <View style={tw`flex-1`}>
        <TimeField
          label={t("schedule.start")}
          value={value.start}
          onChange={(start) => onChange({ ...value, start })}
        />
      </View>
      <View style={tw`flex-1`}>
        <TimeField
          label={t("schedule.end")}
          hint={value.end <= value.start ? t("schedule.nextDay") : undefined}
          error={error}
          value={value.end}
          onChange={(end) => onChange({ ...value, end })}
        />
      </View>
      {trailing ? <View style={tw`pt-7`}>{trailing}</View> : null}
    </View>
  );
}

export const dateRangeFieldSchema = dateRangeSchema.refine(isDateRangeOrdered, {
  error: () => i18n.t("offers:schedule.datesOutOfOrder"),
});

export function DateRangeField({ value, error, onChange }: ScheduleFieldProps<DateRange>): ReactElement {
  const { t } = useTranslation("offers");
  return (
    <View style={tw`flex-row gap-2`}>
      <View style={tw`flex-1`}>
        <DateField
          label={t("schedule.firstDay")}
          value={value.from}
          onChange={(from) =>
            onChange({ from, to: value.to === value.from || value.to < from ? from : value.to })
          }
        />
      </View>
      <View style={tw`flex-1`}>
        <DateField
          label={t("schedule.lastDay")}
          error={error}
          value={value.to}
          onChange={(to) => onChange({ ...value, to })}
        />
      </View>
    </View>
  );
}
