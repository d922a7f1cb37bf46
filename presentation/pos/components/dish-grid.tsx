import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { useColumnCount } from "@/presentation/theme/hooks/use-column-count";
import { useValueAfterFrame } from "@/presentation/theme/hooks/use-value-after-frame";
import { DishCardList, LeadingItemsContext } from "./dish-card-list";

const MIN_CARD_WIDTH = 164;
const MIN_ROW_HEIGHT = 132;

interface DishGridProps {
  items: readonly MenuItem[];
  /** The grid scrolls to its top when this changes. */
  filterKey: string;
  reservedWidth: number;
}

/** When `items` changes, the cards that fit the viewport render at once. The list follows after the frame. */
export function DishGrid({ items, filterKey, reservedWidth }: DishGridProps): ReactElement {
  const listRef = useRef<FlashListRef<MenuItem>>(null);
  const columnCount = useColumnCount(MIN_CARD_WIDTH, reservedWidth);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const visibleCardCount = Math.ceil(viewportHeight / MIN_ROW_HEIGHT) * columnCount;
  const leadingItems = useMemo(() => items.slice(0, visibleCardCount), [items, visibleCardCount]);
  const deferredItems = useValueAfterFrame(items);
  // Only the list can add or remove a visible cell.
  const isViewportFull = Math.min(items.length, deferredItems.length) >= visibleCardCount;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return (
    <LeadingItemsContext value={leadingItems}>
      <DishCardList
        ref={listRef}
        items={isViewportFull ? deferredItems : items}
        columnCount={columnCount}
        onHeightChange={setViewportHeight}
      />
    </LeadingItemsContext>
  );
}
