import type { ReactElement } from "react";
import { useController, type FieldPath, type FieldPathValue, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "@/presentation/theme/components/text-field";
import type { ZodForm } from "./use-zod-form";

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

interface FormFieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  form: ZodForm<Input, Output>;
  name: Name;
  children: (binding: FieldBinding<FieldPathValue<Input, Name>>) => ReactElement;
}

/** Binds any control to a form: `{(binding) => <SelectField {...binding} />}`. */
export function FormField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  children,
}: FormFieldProps<Input, Output, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  form: ZodForm<Input, Output>;
  name: FieldPath<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  // With `ref`, a failed submit focuses the first invalid field, which may be out of view.
  const { ref, value, onChange } = field;
  return (
    <TextField ref={ref} value={value} error={fieldState.error?.message} onChangeText={onChange} {...props} />
  );
}
