import { memo, use, useState, type ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { COLORS, FONTS } from "@/constants/theme";
import { tw } from "../lib/tw";
import { Field, FIELD_BOX_STYLE, type FieldProps } from "./field";
import { IsInBottomSheetContext } from "./sheet/sheet-context";
import { SheetTextInput } from "./sheet/sheet-text-input";

const INPUT_TEXT_STYLE = { fontFamily: FONTS.regular, fontSize: 16, color: COLORS.foreground };

interface BaseInputProps extends TextInputProps {
  ref?: (input: Pick<TextInput, "focus"> | null | undefined) => void;
}

/** A styled input with no visible label. Pass `aria-label`. */
export function BaseInput({ style, onFocus, onBlur, ...props }: BaseInputProps): ReactElement {
  const Input = use(IsInBottomSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Input
      placeholderTextColor={COLORS.placeholder}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[FIELD_BOX_STYLE, INPUT_TEXT_STYLE, isFocused && tw`border-primary`, style]}
      {...props}
    />
  );
}

export type TextFieldProps = FieldProps & BaseInputProps;

export const TextField = memo(function TextField({
  label,
  hint,
  error,
  style,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <BaseInput
        aria-label={label}
        textAlignVertical={props.multiline ? "top" : "center"}
        style={[props.multiline && tw`min-h-24`, error !== undefined && tw`border-danger`, style]}
        {...props}
      />
    </Field>
  );
});
