import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";
import { Chip } from "./chip";
import { Field, type FieldProps, type Option } from "./field";

interface OptionsFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
}

interface ChipFieldProps<Value> extends OptionsFieldProps<Value> {
  role: "radio" | "checkbox";
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
}

function ChipField<Value>({
  options,
  role,
  selectedValues,
  onPress,
  ...field
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role={role === "radio" ? "radiogroup" : "group"}
        aria-label={field.label}
        style={tw`flex-row flex-wrap gap-2`}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role={role}
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
            style={tw`max-w-full`}
          />
        ))}
      </View>
    </Field>
  );
}

interface ChoiceFieldProps<Value> extends OptionsFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({ value, onChange, ...props }: ChoiceFieldProps<Value>): ReactElement {
  return <ChipField {...props} role="radio" selectedValues={[value]} onPress={onChange} />;
}

interface MultiChoiceFieldProps<Value> extends OptionsFieldProps<Value> {
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceField<Value>({
  value,
  onChange,
  ...props
}: MultiChoiceFieldProps<Value>): ReactElement {
  return (
    <ChipField
      {...props}
      role="checkbox"
      selectedValues={value}
      onPress={(pressed) => onChange(xor(value, [pressed]))}
    />
  );
}
