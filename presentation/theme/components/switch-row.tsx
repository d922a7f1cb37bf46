import type { ReactElement } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { SwitchIndicator } from "./switch-indicator";
import { Touchable } from "./touchable";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, which a thumb hits more easily than a bare switch. */
export function SwitchRow({ label, hint, value, disabled, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={tw`min-h-11 flex-row items-center gap-4 px-1`}
    >
      <View style={tw`flex-1`}>
        <AppText weight="medium">{label}</AppText>
        {hint ? (
          <AppText variant="secondary" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}
