import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { createContext, memo, use, useCallback, useMemo, useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View, type ViewProps } from "react-native";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { countRemainingPortions, isLowStock } from "@/core/menu/rules/stock";
import type { PriceRule } from "@/core/offers/models/price-rule.model";
import { getEffectivePrice } from "@/core/offers/rules/pricing";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { tw } from "@/presentation/theme/lib/tw";
import { DEFAULT_LINE_OPTIONS, useAddToDraft } from "../hooks/use-add-to-draft";
import { useActiveRules } from "../hooks/use-draft-pricing";
import { DishCard, type DishCardActions } from "./dish-card";
import { DishSheet } from "./dish-sheet";

const DRAW_DISTANCE = 100;
const NO_SCROLL_ANCHORING = { disabled: true };

/** Overrides the first of the list's `items`. A change renders those cards and not the list. */
export const LeadingItemsContext = createContext<readonly MenuItem[]>([]);

interface DishCellProps extends DishCardActions {
  listItem: MenuItem;
  index: number;
  activeRules: PriceRule[];
  lowStockById: ReadonlyMap<string, StockItem>;
}

function DishCell({
  listItem,
  index,
  activeRules,
  lowStockById,
  onOpen,
  onAdd,
}: DishCellProps): ReactElement {
  const item = use(LeadingItemsContext)[index] ?? listItem;
  const lowStock = lowStockById.get(item.stockItemId ?? "");
  return (
    <DishCard
      item={item}
      accessibleName={listItem.name}
      price={getEffectivePrice(item, activeRules)}
      remainingCount={lowStock && item.stockMilliPerUnit > 0 ? countRemainingPortions(item, lowStock) : null}
      onOpen={onOpen}
      onAdd={onAdd}
    />
  );
}

/** The list's own cell is the card's outer view. */
function DishCellContainer(props: ViewProps): ReactElement {
  return <View {...props} testID="dish-card" />;
}

function NoMatches(): ReactElement {
  const { t } = useTranslation("pos");
  return (
    <EmptyState icon="search-outline" title={t("menu.noMatchTitle")} message={t("menu.noMatchMessage")} />
  );
}

interface DishCardListProps {
  ref: Ref<FlashListRef<MenuItem>>;
  items: readonly MenuItem[];
  columnCount: number;
  onHeightChange: (height: number) => void;
}

export const DishCardList = memo(function DishCardList({
  ref,
  items,
  columnCount,
  onHeightChange,
}: DishCardListProps): ReactElement {
  const activeRules = useActiveRules();
  const stockItems = useDocuments(stockItemsQuery);
  const lowStockById = useMemo(
    () => new Map(stockItems.filter(isLowStock).map((stock) => [stock.id, stock])),
    [stockItems],
  );
  const addToDraft = useAddToDraft();
  const [openItem, setOpenItem] = useState<MenuItem | null>(null);

  const handleAdd = useCallback(
    (item: MenuItem) => {
      if (item.modifierGroups.some(({ required }) => required)) setOpenItem(item);
      else addToDraft(item, DEFAULT_LINE_OPTIONS);
    },
    [addToDraft],
  );
  const renderItem = useCallback<ListRenderItem<MenuItem>>(
    ({ item, index }) => (
      <DishCell
        listItem={item}
        index={index}
        activeRules={activeRules}
        lowStockById={lowStockById}
        onOpen={setOpenItem}
        onAdd={handleAdd}
      />
    ),
    [activeRules, handleAdd, lowStockById],
  );

  return (
    <View style={tw`flex-1`} onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      <FlashList
        ref={ref}
        data={items}
        renderItem={renderItem}
        CellRendererComponent={DishCellContainer}
        drawDistance={DRAW_DISTANCE}
        numColumns={columnCount}
        ListEmptyComponent={NoMatches}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        // In a browser, `keyboardDismissMode` also reacts to the scroll to the top that a search causes.
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={tw`bg-canvas px-2.5 pb-2`}
      />
      {openItem && (
        <DishSheet
          item={openItem}
          onSubmit={(options) => addToDraft(openItem, options)}
          onClose={() => setOpenItem(null)}
        />
      )}
    </View>
  );
});
