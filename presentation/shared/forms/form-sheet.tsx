import type { ReactElement, ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, type ButtonVariant } from "@/presentation/theme/components/button";
import { ErrorNotice } from "../components/error-notice";
import { useAsyncAction } from "../hooks/use-async-action";
import { useSubmitOnce } from "../hooks/use-submit-once";
import { GuardedSheet } from "./guarded-sheet";
import type { ZodForm } from "./use-zod-form";

interface FormSheetProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** The sheet closes when this resolves. When it throws, the error shows and the input stays. */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const submitValues = useSubmitOnce(async (values: Output) => {
    await onSubmit(values);
    onClose();
  });
  const { runAction, isPending, error } = useAsyncAction(() => form.handleSubmit(submitValues)());
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        size="large"
        variant={submitVariant}
        label={submitLabel ?? t("actions.save")}
        isLoading={isPending}
        onPress={() => runAction()}
      />
    </>
  );
  return (
    <GuardedSheet title={title} footer={footer} hasUnsavedChanges={isDirty} onClose={onClose}>
      {children}
    </GuardedSheet>
  );
}
