import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModifierGroup, ModifierSelection } from "@/core/menu/models/modifier.model";
import { findInvalidGroups, getMinimumSelectionCount } from "@/core/menu/rules/modifiers";
import { formatOption } from "@/presentation/menu/lib/format-options";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { MultiChoiceField } from "@/presentation/theme/components/choice-field";

interface ModifierPickerProps {
  groups: readonly ModifierGroup[];
  value: ModifierSelection[];
  showsErrors: boolean;
  onChange: (selections: ModifierSelection[]) => void;
}

export function ModifierPicker({ groups, value, showsErrors, onChange }: ModifierPickerProps): ReactElement {
  const { t } = useTranslation("pos");
  const formatMoney = useFormatMoney();
  const invalidGroups = showsErrors ? findInvalidGroups(groups, value) : [];

  const describeRule = (group: ModifierGroup): string => {
    const [min, { max }] = [getMinimumSelectionCount(group), group];
    if (min === 0) return t("modifiers.upTo", { max });
    const range = min === max ? t("modifiers.exactly", { min }) : t("modifiers.between", { min, max });
    return t(group.required ? "modifiers.required" : "modifiers.optional", { range });
  };
  // Past the maximum, the newest selection replaces the oldest.
  const setGroupSelections = (group: ModifierGroup, optionNames: string[]): void =>
    onChange([
      ...value.filter(({ groupId }) => groupId !== group.id),
      ...optionNames.slice(-group.max).map((optionName) => ({ groupId: group.id, optionName })),
    ]);

  return (
    <>
      {groups.map((group) => (
        <MultiChoiceField
          key={group.id}
          label={group.name}
          hint={describeRule(group)}
          error={invalidGroups.includes(group) ? describeRule(group) : undefined}
          options={group.options.map((option) => ({
            value: option.name,
            label: formatOption(option, formatMoney),
          }))}
          value={value.filter(({ groupId }) => groupId === group.id).map(({ optionName }) => optionName)}
          onChange={(optionNames) => setGroupSelections(group, optionNames)}
        />
      ))}
    </>
  );
}
