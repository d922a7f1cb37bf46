import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { normalizeName } from "@/core/common/text";
import { categoriesQuery, menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { MultiChoiceField } from "@/presentation/theme/components/choice-field";
import type { Option } from "@/presentation/theme/components/field";
import { PickerButton } from "@/presentation/theme/components/picker-button";
import { SearchField } from "@/presentation/theme/components/search-field";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { tw } from "@/presentation/theme/lib/tw";
import { useFormatTargets } from "../hooks/use-format-targets";
import { createDishOptions } from "../lib/dish-options";

const MAX_UNSELECTED_DISHES = 30;

interface TargetsProps {
  /** Category ids and menu item ids. */
  value: string[];
  onChange: (targetIds: string[]) => void;
}

function TargetOptions(selection: TargetsProps): ReactElement {
  const { t } = useTranslation(["offers", "common"]);
  const categories = useDocuments(categoriesQuery);
  const items = useDocuments(menuItemsQuery);
  const [searchText, setSearchText] = useState("");
  // Sorting by the current selection would move a chip as it is pressed.
  const [initialIds] = useState(() => new Set(selection.value));

  const searchTerm = normalizeName(searchText);
  const matchesSearch = ({ label }: Option<string>): boolean => normalizeName(label).includes(searchTerm);
  const categoryOptions = categories
    .map(({ id, name }) => ({ value: id, label: name }))
    .filter(matchesSearch);
  const dishOptions = sortBy(createDishOptions(items, categories).filter(matchesSearch), [
    ({ value }) => !initialIds.has(value),
  ]);
  const visibleDishOptions = dishOptions.slice(0, initialIds.size + MAX_UNSELECTED_DISHES);
  const hiddenCount = dishOptions.length - visibleDishOptions.length;
  const noMatchesMessage = items.length === 0 ? t("targets.emptyMenu") : t("common:states.noMatches");
  return (
    <>
      <SearchField label={t("targets.search")} value={searchText} onChange={setSearchText} />
      {categoryOptions.length > 0 && (
        <MultiChoiceField
          {...selection}
          label={t("targets.categories")}
          hint={t("targets.categoriesHint")}
          options={categoryOptions}
        />
      )}
      {dishOptions.length > 0 && (
        <MultiChoiceField {...selection} label={t("targets.dishes")} options={visibleDishOptions} />
      )}
      {(hiddenCount > 0 || categoryOptions.length + dishOptions.length === 0) && (
        <AppText color="muted" style={tw`text-center`}>
          {hiddenCount > 0 ? t("common:states.moreOptions", { count: hiddenCount }) : noMatchesMessage}
        </AppText>
      )}
    </>
  );
}

export function TargetsField({ error, ...selection }: TargetsProps & { error?: string }): ReactElement {
  const { t } = useTranslation(["offers", "common"]);
  const formatTargets = useFormatTargets();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <PickerButton
        label={t("targets.label")}
        error={error}
        valueLabel={formatTargets(selection.value) ?? t("targets.placeholder")}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t("targets.label")}
          footer={<Button size="large" label={t("common:actions.done")} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <TargetOptions {...selection} />
        </Sheet>
      )}
    </>
  );
}
