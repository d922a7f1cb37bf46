import type { ReactElement } from "react";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Field, FIELD_BOX_STYLE, type FieldProps } from "./field";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface PickerButtonProps extends FieldProps {
  valueLabel: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  valueLabel,
  icon,
  disabled,
  onPress,
  ...field
}: PickerButtonProps): ReactElement {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${valueLabel}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          FIELD_BOX_STYLE,
          tw`flex-row items-center gap-2`,
          field.error !== undefined && tw`border-danger`,
        ]}
      >
        <AppText style={tw`flex-1`}>{valueLabel}</AppText>
        <Icon name={icon} color="muted" />
      </Touchable>
    </Field>
  );
}
