import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MAX_OPTIONS_PER_GROUP, type ModifierGroup } from "@/core/menu/models/modifier.model";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { StepperRow } from "@/presentation/theme/components/stepper";
import { SwitchRow } from "@/presentation/theme/components/switch-row";
import {
  createModifierGroupFormSchema,
  getModifierGroupValues,
  type ModifierGroupForm,
} from "../lib/modifier-group-form";
import { ModifierOptionFields } from "./modifier-option-fields";

function SelectionLimitFields({ form }: { form: ModifierGroupForm }): ReactElement {
  const { t } = useTranslation("menu");
  const isRequired = useWatch({ control: form.control, name: "required" });
  const setRequired = (required: boolean): void => {
    form.setValue("required", required, { shouldDirty: true });
    form.setValue("min", required ? 1 : 0, { shouldDirty: true });
  };
  return (
    <>
      <SwitchRow
        label={t("modifiers.required")}
        hint={t("modifiers.requiredHint")}
        value={isRequired}
        onChange={setRequired}
      />
      <FormField form={form} name="min">
        {({ error, ...binding }) => (
          <>
            <StepperRow
              {...binding}
              label={t("modifiers.min")}
              min={isRequired ? 1 : 0}
              max={MAX_OPTIONS_PER_GROUP}
            />
            {error ? <Notice tone="danger" message={error} /> : null}
          </>
        )}
      </FormField>
      <FormField form={form} name="max">
        {(binding) => (
          <StepperRow {...binding} label={t("modifiers.max")} min={1} max={MAX_OPTIONS_PER_GROUP} />
        )}
      </FormField>
    </>
  );
}

interface ModifierGroupSheetProps {
  /** The member of `groups` to edit, or `null` to add one. */
  group: ModifierGroup | null;
  groups: readonly ModifierGroup[];
  onChange: (groups: ModifierGroup[]) => void;
  onClose: () => void;
}

export function ModifierGroupSheet({
  group,
  groups,
  onChange,
  onClose,
}: ModifierGroupSheetProps): ReactElement {
  const { t } = useTranslation(["menu", "common"]);
  const { currency } = useRestaurant();
  const otherGroups = groups.filter(({ id }) => id !== group?.id);
  const form = useZodForm(
    createModifierGroupFormSchema(otherGroups, currency),
    getModifierGroupValues(group, currency),
  );

  const saveGroup = (savedGroup: ModifierGroup): void =>
    onChange(
      group ? groups.map((entry) => (entry.id === group.id ? savedGroup : entry)) : [...groups, savedGroup],
    );
  const removeGroup = (): void => {
    onChange(otherGroups);
    onClose();
  };
  return (
    <FormSheet
      form={form}
      title={group?.name ?? t("modifiers.newTitle")}
      submitLabel={t("common:actions.done")}
      onSubmit={saveGroup}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t("modifiers.name")}
        placeholder={t("modifiers.namePlaceholder")}
      />
      <ModifierOptionFields form={form} />
      <SelectionLimitFields form={form} />
      {group && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("modifiers.remove")}
          onPress={removeGroup}
        />
      )}
    </FormSheet>
  );
}
