import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { countRemainingPortions, isLowStock } from "@/core/menu/rules/stock";
import { getEffectivePrice } from "@/core/offers/rules/pricing";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { useColumnCount } from "@/presentation/theme/hooks/use-column-count";
import { tw } from "@/presentation/theme/lib/tw";
import { DEFAULT_LINE_OPTIONS, useAddToDraft } from "../hooks/use-add-to-draft";
import { useDeferredTail } from "../hooks/use-deferred-tail";
import { useActiveRules } from "../hooks/use-draft-pricing";
import { DishCard } from "./dish-card";
import { DishSheet } from "./dish-sheet";

const MIN_CARD_WIDTH = 164;
const MIN_ROW_HEIGHT = 132;
const DRAW_DISTANCE = 100;
const NO_SCROLL_ANCHORING = { disabled: true };

interface DishGridProps {
  items: readonly MenuItem[];
  /** The grid scrolls to its top when this changes. */
  filterKey: string;
  reservedWidth: number;
  emptyState: ReactElement;
}

export function DishGrid({ items, filterKey, reservedWidth, emptyState }: DishGridProps): ReactElement {
  const listRef = useRef<FlashListRef<MenuItem>>(null);
  const columnCount = useColumnCount(MIN_CARD_WIDTH, reservedWidth);
  const [visibleRowCount, setVisibleRowCount] = useState(Infinity);
  // A keystroke replaces every mounted card, so those below the viewport render after the frame.
  const shownItems = useDeferredTail(items, visibleRowCount * columnCount);
  const activeRules = useActiveRules();
  const stockItems = useDocuments(stockItemsQuery);
  const lowStockById = useMemo(
    () => new Map(stockItems.filter(isLowStock).map((stock) => [stock.id, stock])),
    [stockItems],
  );
  const addToDraft = useAddToDraft();
  const [openItem, setOpenItem] = useState<MenuItem | null>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const handleAdd = useCallback(
    (item: MenuItem) => {
      if (item.modifierGroups.some(({ required }) => required)) setOpenItem(item);
      else addToDraft(item, DEFAULT_LINE_OPTIONS);
    },
    [addToDraft],
  );
  const renderItem = useCallback<ListRenderItem<MenuItem>>(
    ({ item }) => {
      const lowStock = lowStockById.get(item.stockItemId ?? "");
      const remainingCount =
        lowStock && item.stockMilliPerUnit > 0 ? countRemainingPortions(item, lowStock) : null;
      return (
        <DishCard
          item={item}
          price={getEffectivePrice(item, activeRules)}
          remainingCount={remainingCount}
          onOpen={setOpenItem}
          onAdd={handleAdd}
        />
      );
    },
    [activeRules, handleAdd, lowStockById],
  );

  return (
    <View
      style={tw`flex-1`}
      onLayout={({ nativeEvent }) =>
        setVisibleRowCount(Math.ceil(nativeEvent.layout.height / MIN_ROW_HEIGHT))
      }
    >
      <FlashList
        ref={listRef}
        data={shownItems}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        numColumns={columnCount}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={tw`px-2.5 pb-2`}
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
}
