import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FieldProps, Option } from "./field";
import { OptionSheet } from "./option-sheet";
import { PickerButton } from "./picker-button";

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? t("actions.choose");
  return (
    <>
      <PickerButton {...field} valueLabel={valueLabel} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
