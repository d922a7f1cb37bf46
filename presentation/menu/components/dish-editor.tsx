import { router } from "expo-router";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { DishDetails } from "@/core/menu/models/dish-details.model";
import type { CommandResult } from "@/core/sync/restaurant-client";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { DiscardGuard } from "@/presentation/shared/forms/discard-guard";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { showSuccessToast } from "@/presentation/shared/lib/toast";
import { Notice } from "@/presentation/theme/components/notice";
import { createDishFormSchema, type DishFormValues } from "../lib/dish-form";
import { DishFields } from "./dish-fields";

interface DishEditorProps {
  title: string;
  /** Read once, when the editor mounts. */
  initialValues: DishFormValues;
  /** The image that the value `"keep"` refers to. */
  storedImageId: string | null;
  /** Asks before leaving even if nothing was edited. */
  areInitialValuesUnsaved?: boolean;
  /** `closeEditor` returns to the menu without asking about unsaved changes. */
  renderHeaderActions?: (closeEditor: () => void) => ReactNode;
  onSave: (details: DishDetails) => Promise<CommandResult<void>>;
  /** Rendered above the fields. */
  children?: ReactNode;
}

export function DishEditor({
  title,
  initialValues,
  storedImageId,
  areInitialValuesUnsaved = false,
  renderHeaderActions,
  onSave,
  children,
}: DishEditorProps): ReactElement {
  const { t } = useTranslation(["menu", "common"]);
  const form = useZodForm(createDishFormSchema(useRestaurant().currency), initialValues);
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isClosing, setIsClosing] = useState(false);
  const closeEditor = (): void => setIsClosing(true);
  // Navigation waits for the render that disables the discard guard.
  useEffect(() => {
    if (isClosing) router.dismissTo("/menu");
  }, [isClosing]);

  const { runAction, isPending, error } = useAsyncAction(() =>
    form.handleSubmit(async (details) => {
      const { status } = await onSave(details);
      if (status === "applied") showSuccessToast(t("dish.saved", { name: details.name }));
      closeEditor();
    })(),
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      {Object.keys(errors).length > 0 && <Notice tone="danger" message={t("dish.invalidFields")} />}
      <OnlineButton
        size="large"
        label={t("common:actions.save")}
        isLoading={isPending || isClosing}
        onPress={() => runAction()}
      />
    </>
  );
  return (
    <Screen title={title} headerActions={renderHeaderActions?.(closeEditor)} footer={footer}>
      {children}
      <DishFields form={form} storedImageId={storedImageId} />
      <DiscardGuard hasUnsavedChanges={(isDirty || areInitialValuesUnsaved) && !isClosing} />
    </Screen>
  );
}
