import type { ReactElement } from "react";
import { View } from "react-native";
import { Field, type FieldProps, type Option } from "@/presentation/theme/components/field";
import { BaseInput } from "@/presentation/theme/components/text-field";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";

const HEX_COLOR_LENGTH = 7;

interface ColorFieldProps extends FieldProps {
  value: string;
  swatches: Option<string>[];
  onChange: (value: string) => void;
}

/** Preset swatches, and an input for any `#RRGGBB` value. */
export function ColorField({ value, swatches, onChange, ...field }: ColorFieldProps): ReactElement {
  return (
    <Field {...field}>
      <View style={tw`flex-row flex-wrap items-center gap-y-2`}>
        {swatches.map((swatch) => {
          const isSelected = swatch.value === value.toUpperCase();
          return (
            <Touchable
              key={swatch.value}
              role="radio"
              aria-label={swatch.label}
              aria-checked={isSelected}
              onPress={() => onChange(swatch.value)}
              style={[
                tw`h-11 w-11 rounded-full border-2 p-0.5`,
                isSelected ? tw`border-primary` : tw`border-canvas`,
              ]}
            >
              <View
                style={[tw`flex-1 rounded-full border border-outline`, { backgroundColor: swatch.value }]}
              />
            </Touchable>
          );
        })}
        <BaseInput
          aria-label={field.label}
          value={value}
          maxLength={HEX_COLOR_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={onChange}
          style={tw`ml-1 w-26 grow px-2 text-center`}
        />
      </View>
    </Field>
  );
}
