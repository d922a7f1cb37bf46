import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { COLORS } from "@/constants/theme";
import { tw } from "../../lib/tw";
import { Field } from "../field";
import { PickerButton } from "../picker-button";
import type { DateTimeInputProps } from "./date-time-input.types";

const MODES = {
  date: { valueFormat: "YYYY-MM-DD", labelFormat: "D MMM YYYY", icon: "calendar-outline" },
  time: { valueFormat: "HH:mm", labelFormat: "HH:mm", icon: "time-outline" },
} as const;

export function DateTimeInput({ mode, value, onChange, ...field }: DateTimeInputProps): ReactElement {
  const { valueFormat, labelFormat, icon } = MODES[mode];
  const localValue = dayjs(mode === "date" ? `${value}T12:00` : `2020-01-15T${value}`);
  const onValueChange = (_event: unknown, date: Date): void => onChange(dayjs(date).format(valueFormat));

  if (Platform.OS === "android") {
    const openDialog = (): void =>
      DateTimePickerAndroid.open({ mode, value: localValue.toDate(), onValueChange });
    return (
      <PickerButton {...field} icon={icon} valueLabel={localValue.format(labelFormat)} onPress={openDialog} />
    );
  }
  return (
    <Field {...field}>
      <View style={tw`min-h-12 items-start justify-center`}>
        <DateTimePicker
          aria-label={field.label}
          mode={mode}
          display="compact"
          accentColor={COLORS.primary}
          value={localValue.toDate()}
          onValueChange={onValueChange}
        />
      </View>
    </Field>
  );
}
