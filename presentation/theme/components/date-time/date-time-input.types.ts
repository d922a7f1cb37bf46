import type { FieldProps } from "../field";

export interface DateTimeInputProps extends FieldProps {
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`. It is wall-clock text, so the device's timezone cannot shift it. */
  value: string;
  onChange: (value: string) => void;
}
