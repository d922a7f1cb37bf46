import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_GROUPS_PER_DISH, type ModifierGroup } from "@/core/menu/models/modifier.model";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { mergeModifierGroups } from "@/core/menu/rules/modifiers";
import { createId } from "@/helpers/adapters/create-id";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { formatOptions } from "../lib/format-options";
import { ModifierGroupSheet } from "./modifier-group-sheet";

function ModifierGroupRow({ group, onPress }: { group: ModifierGroup; onPress: () => void }): ReactElement {
  const { t } = useTranslation("menu");
  const formatMoney = useFormatMoney();
  return (
    <ListRow
      title={`${group.name} · ${t(group.required ? "modifiers.required" : "modifiers.optional")}`}
      subtitle={formatOptions(group, formatMoney)}
      onPress={onPress}
    />
  );
}

/** Renders nothing if no dish has modifier groups. */
function CopyGroupsButton({ onCopy }: { onCopy: (groups: ModifierGroup[]) => void }): ReactElement | null {
  const { t } = useTranslation("menu");
  const items = useDocuments(menuItemsQuery).filter(({ modifierGroups }) => modifierGroups.length > 0);
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t("modifiers.copy")}
        onPress={() => setIsOpen(true)}
        style={tw`grow`}
      />
      {isOpen && (
        <OptionSheet
          title={t("modifiers.copy")}
          options={items.map(({ id, name, modifierGroups }) => ({
            value: id,
            label: name,
            description: modifierGroups.map((group) => group.name).join(", "),
          }))}
          onSelect={(itemId) => onCopy(items.find(({ id }) => id === itemId)?.modifierGroups ?? [])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ModifierGroupsSectionProps {
  value: ModifierGroup[];
  error: string | undefined;
  onChange: (groups: ModifierGroup[]) => void;
}

export function ModifierGroupsSection({
  value: groups,
  error,
  onChange,
}: ModifierGroupsSectionProps): ReactElement {
  const { t } = useTranslation("menu");
  const [editor, setEditor] = useState<{ group: ModifierGroup | null } | null>(null);
  return (
    <Section title={t("modifiers.title")}>
      {groups.length === 0 && (
        <AppText variant="secondary" color="muted" style={tw`px-1`}>
          {t("modifiers.empty")}
        </AppText>
      )}
      <ListGroup>
        {groups.map((group) => (
          <ModifierGroupRow key={group.id} group={group} onPress={() => setEditor({ group })} />
        ))}
      </ListGroup>
      {error ? <Notice tone="danger" message={error} /> : null}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          icon="add"
          label={t("modifiers.add")}
          disabled={groups.length >= MAX_GROUPS_PER_DISH}
          onPress={() => setEditor({ group: null })}
          style={tw`grow`}
        />
        <CopyGroupsButton
          onCopy={(copiedGroups) => onChange(mergeModifierGroups(groups, copiedGroups, createId()))}
        />
      </View>
      {editor && (
        <ModifierGroupSheet
          group={editor.group}
          groups={groups}
          onChange={onChange}
          onClose={() => setEditor(null)}
        />
      )}
    </Section>
  );
}
