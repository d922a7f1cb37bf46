import type { ReactElement } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import type { Option } from "./field";
import { Touchable } from "./touchable";

interface SegmentsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={tw`flex-row rounded-3xl bg-surface p-0.5`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              tw`min-h-11 flex-1 items-center justify-center rounded-3xl border px-2`,
              isSelected ? tw`border-outline bg-canvas` : tw`border-surface`,
            ]}
          >
            <AppText
              variant="secondary"
              weight={isSelected ? "bold" : "medium"}
              color={isSelected ? "default" : "muted"}
              style={tw`text-center`}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
