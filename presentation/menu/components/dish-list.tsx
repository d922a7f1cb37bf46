import { countBy, sortBy } from "es-toolkit";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Category } from "@/core/menu/models/category.model";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { createDishSearch } from "@/core/voice/rules/search-dishes";
import { AppText } from "@/presentation/theme/components/app-text";
import { CardList } from "@/presentation/theme/components/card-list";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { SearchField } from "@/presentation/theme/components/search-field";
import { tw } from "@/presentation/theme/lib/tw";
import { DishRow } from "./dish-row";

interface DishListProps {
  items: readonly MenuItem[];
  categories: readonly Category[];
  /** `null` selects all categories. */
  categoryId: string | null;
  onSelectCategory: (categoryId: string | null) => void;
}

/** The dishes under their category headings. A search covers every category. */
export function DishList({ items, categories, categoryId, onSelectCategory }: DishListProps): ReactElement {
  const { t } = useTranslation(["menu", "common", "pos"]);
  const [searchText, setSearchText] = useState("");
  const categoriesById = useMemo(() => new Map(categories.map((entry) => [entry.id, entry])), [categories]);
  const dishCounts = useMemo(() => countBy(items, (item) => item.categoryId), [items]);
  const searchDishes = useMemo(() => createDishSearch(items), [items]);
  const visibleItems = useMemo(() => {
    const matches = searchDishes(searchText).filter((item) => !categoryId || item.categoryId === categoryId);
    return sortBy(matches, [(item) => categoriesById.get(item.categoryId)?.sortIndex ?? Infinity]);
  }, [categoriesById, categoryId, searchDishes, searchText]);

  const setFilter = (nextCategoryId: string | null, nextSearchText = ""): void => {
    onSelectCategory(nextCategoryId);
    setSearchText(nextSearchText);
  };
  const renderItem = (item: MenuItem, index: number): ReactElement => (
    <>
      {visibleItems[index - 1]?.categoryId !== item.categoryId && (
        <AppText variant="heading" role="heading" style={[tw`pb-2 pl-1`, index > 0 && tw`pt-4`]}>
          {categoriesById.get(item.categoryId)?.name}
        </AppText>
      )}
      <DishRow item={item} />
    </>
  );
  return (
    <>
      <View style={tw`px-4 pb-1`}>
        <SearchField label={t("list.search")} value={searchText} onChange={(text) => setFilter(null, text)} />
      </View>
      <ChipBar>
        <Chip
          label={t("common:filters.all")}
          isSelected={categoryId === null}
          onPress={() => setFilter(null)}
        />
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            count={dishCounts[id] ?? 0}
            isSelected={id === categoryId}
            onPress={() => setFilter(id)}
          />
        ))}
      </ChipBar>
      <CardList
        key={categoryId}
        items={visibleItems}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t("pos:menu.noMatchTitle")}
            message={t("pos:menu.noMatchMessage")}
          />
        }
      />
    </>
  );
}
