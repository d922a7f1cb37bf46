import { normalizeName } from "@/core/common/text";
import type { MenuItem } from "../models/menu-item.model";
import type { LineModifier, ModifierGroup, ModifierSelection } from "../models/modifier.model";

export function getMinimumSelectionCount(group: ModifierGroup): number {
  return group.required ? Math.max(1, group.min) : group.min;
}

/** Returns the groups whose selection count is out of range. An optional group may be left empty. */
export function findInvalidGroups(
  groups: readonly ModifierGroup[],
  selections: readonly ModifierSelection[],
): ModifierGroup[] {
  return groups.filter((group) => {
    const count = selections.filter(({ groupId }) => groupId === group.id).length;
    if (count === 0 && !group.required) return false;
    return count < getMinimumSelectionCount(group) || count > group.max;
  });
}

/** Returns the selected options in menu order. Unknown and duplicate selections are omitted. */
export function resolveModifiers(item: MenuItem, selections: readonly ModifierSelection[]): LineModifier[] {
  return item.modifierGroups.flatMap((group) =>
    group.options
      .filter(({ name }) =>
        selections.some(({ groupId, optionName }) => groupId === group.id && optionName === name),
      )
      .map((option) => ({ groupName: group.name, ...option })),
  );
}

export function areSelectionsValid(item: MenuItem, selections: readonly ModifierSelection[]): boolean {
  return (
    resolveModifiers(item, selections).length === selections.length &&
    findInvalidGroups(item.modifierGroups, selections).length === 0
  );
}

/** An incoming group replaces the group of the same name but keeps its id, which unsent lines refer to. */
export function mergeModifierGroups(
  groups: readonly ModifierGroup[],
  incomingGroups: readonly ModifierGroup[],
  newIdPrefix: string,
): ModifierGroup[] {
  const groupsByName = new Map(groups.map((group) => [normalizeName(group.name), group]));
  incomingGroups.forEach((group, index) => {
    const id = groupsByName.get(normalizeName(group.name))?.id ?? `${newIdPrefix}-${index}`;
    groupsByName.set(normalizeName(group.name), { ...group, id });
  });
  return [...groupsByName.values()];
}
