import type { CSSProperties, ReactElement } from "react";
import { COLORS, FONTS } from "@/constants/theme";
import { Field } from "../field";
import type { DateTimeInputProps } from "./date-time-input.types";

const INPUT_STYLE: CSSProperties = {
  minHeight: 48,
  minWidth: 0,
  padding: "0 14px",
  border: 0,
  borderRadius: 24,
  background: COLORS.surface,
  color: COLORS.foreground,
  font: `16px ${FONTS.regular}`,
};

export function DateTimeInput({ mode, value, onChange, ...field }: DateTimeInputProps): ReactElement {
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        value={value}
        max={mode === "date" ? "9999-12-31" : undefined}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={INPUT_STYLE}
      />
    </Field>
  );
}
