import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { COLORS } from "@/constants/theme";
import { tw } from "../../lib/tw";
import { Field } from "../field";
import { PickerButton } from "../picker-button";
import type { DateTimeInputProps } from "./date-time-input.types";
import "dayjs/locale/hi";

const MODES = {
  date: { valueFormat: "YYYY-MM-DD", labelFormat: "D MMM YYYY", icon: "calendar-outline" },
  time: { valueFormat: "HH:mm", labelFormat: "HH:mm", icon: "time-outline" },
} as const;

/** The iOS picker has no `is24Hour`. It takes the hour cycle from its locale. */
const IOS_24_HOUR_LOCALE = "en_GB";

export function DateTimeInput({ mode, value, onChange, ...field }: DateTimeInputProps): ReactElement {
  const { i18n } = useTranslation();
  const { valueFormat, labelFormat, icon } = MODES[mode];
  const localValue = dayjs(mode === "date" ? `${value}T12:00` : `2020-01-15T${value}`);
  const onValueChange = (_event: unknown, date: Date): void => onChange(dayjs(date).format(valueFormat));

  if (Platform.OS === "android") {
    const openDialog = (): void =>
      DateTimePickerAndroid.open({ mode, value: localValue.toDate(), is24Hour: true, onValueChange });
    const valueLabel = localValue.locale(i18n.language).format(labelFormat);
    return <PickerButton {...field} icon={icon} valueLabel={valueLabel} onPress={openDialog} />;
  }
  return (
    <Field {...field}>
      <View style={tw`min-h-12 items-start justify-center`}>
        <DateTimePicker
          accessibilityLabel={field.label}
          mode={mode}
          locale={mode === "time" ? IOS_24_HOUR_LOCALE : `${i18n.language}_IN`}
          display="compact"
          accentColor={COLORS.primary}
          value={localValue.toDate()}
          onValueChange={onValueChange}
        />
      </View>
    </Field>
  );
}
