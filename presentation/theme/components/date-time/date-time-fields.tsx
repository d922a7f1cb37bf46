import type { ReactElement } from "react";
import { formatMinuteOfDay, parseMinuteOfDay } from "@/core/common/time";
import type { FieldProps } from "../field";
import { DateTimeInput } from "./date-time-input";

interface ValueFieldProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** `value` is `YYYY-MM-DD`. */
export function DateField(props: ValueFieldProps<string>): ReactElement {
  return <DateTimeInput mode="date" {...props} />;
}

/** `value` is minutes since midnight. */
export function TimeField({ value, onChange, ...field }: ValueFieldProps<number>): ReactElement {
  return (
    <DateTimeInput
      {...field}
      mode="time"
      value={formatMinuteOfDay(value)}
      onChange={(text) => onChange(parseMinuteOfDay(text))}
    />
  );
}
