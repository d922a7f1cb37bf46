import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { IconButton } from "./button";

interface StepperProps {
  /** Completes the buttons' accessible names, as in "Increase Quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <IconButton
        icon="remove"
        label={t("actions.decrease", { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" aria-live="polite" style={tw`min-w-8 text-center`}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t("actions.increase", { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

export function StepperRow(props: StepperProps): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-4 pl-1`}>
      <AppText weight="medium" style={tw`flex-1`}>
        {props.label}
      </AppText>
      <Stepper {...props} />
    </View>
  );
}
