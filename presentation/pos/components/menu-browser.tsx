import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { categoriesQuery, menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { priceRulesQuery } from "@/core/offers/queries/offer.queries";
import type { LiveResult } from "@/core/sync/live-queries";
import { createDishSearch } from "@/core/voice/rules/search-dishes";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useDocuments, useLiveQuery, useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { usePosStore } from "../store/pos.store";
import { CategoryBar } from "./category-bar";
import { DishGrid } from "./dish-grid";
import { MenuSearchBar } from "./menu-search-bar";

const NO_FILTER: { searchText: string; categoryId: string | null } = { searchText: "", categoryId: null };

function EmptyMenu(): ReactElement {
  const { t } = useTranslation("pos");
  const canEditMenu = usePermission("menu.manage");
  return (
    <EmptyState
      icon="book-outline"
      title={t("menu.emptyTitle")}
      message={t(canEditMenu ? "menu.emptyForManager" : "menu.emptyForStaff")}
    >
      {canEditMenu && <Button icon="add" label={t("menu.addDishes")} onPress={() => router.push("/menu")} />}
    </EmptyState>
  );
}

/** True while a query that orders or prices the cards is on its way. A card must not move under a finger. */
function useIsMenuDetailLoading(): boolean {
  const isLoading = ({ status }: LiveResult): boolean => status === "loading";
  const loadingStates = [
    useLiveValue(categoriesQuery, isLoading),
    useLiveValue(priceRulesQuery, isLoading),
    useLiveValue(stockItemsQuery, isLoading),
  ];
  return useIsOnline() && loadingStates.includes(true);
}

/** `sortedItems` is the whole menu. A search covers every category. */
function FilteredMenu({
  sortedItems,
  reservedWidth,
}: {
  sortedItems: MenuItem[];
  reservedWidth: number;
}): ReactElement {
  const [filter, setFilter] = useState(NO_FILTER);
  const selectCategory = useCallback(
    (categoryId: string | null) => setFilter({ searchText: "", categoryId }),
    [],
  );
  const store = usePosStore();
  // The screen stays mounted, so each order must start from the whole menu.
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.sendCount !== previous.sendCount) setFilter(NO_FILTER);
      }),
    [store],
  );

  const searchDishes = useMemo(() => createDishSearch(sortedItems), [sortedItems]);
  const matchingItems = useMemo(
    () =>
      filter.categoryId
        ? sortedItems.filter(({ categoryId }) => categoryId === filter.categoryId)
        : searchDishes(filter.searchText),
    [filter, searchDishes, sortedItems],
  );

  return (
    <>
      <MenuSearchBar
        value={filter.searchText}
        onChange={(searchText) => setFilter({ searchText, categoryId: null })}
      />
      <CategoryBar categoryId={filter.categoryId} onChange={selectCategory} />
      <DishGrid
        items={matchingItems}
        filterKey={filter.categoryId ?? filter.searchText}
        reservedWidth={reservedWidth}
      />
    </>
  );
}

/** Search, category tabs and the dish grid. */
export const MenuBrowser = memo(function MenuBrowser({
  reservedWidth,
}: {
  reservedWidth: number;
}): ReactElement {
  const { documents: items, status } = useLiveQuery(menuItemsQuery);
  const categories = useDocuments(categoriesQuery);
  const isDetailLoading = useIsMenuDetailLoading();
  const sortedItems = useMemo(() => {
    const sortIndexes = new Map(categories.map(({ id, sortIndex }) => [id, sortIndex]));
    return sortBy(items, [({ categoryId }) => sortIndexes.get(categoryId) ?? Infinity]);
  }, [categories, items]);

  if (status !== "ready" || isDetailLoading)
    return <QueryFallback status={status} columnCount={2} itemHeight={120} />;
  if (items.length === 0) return <EmptyMenu />;
  return <FilteredMenu sortedItems={sortedItems} reservedWidth={reservedWidth} />;
});
