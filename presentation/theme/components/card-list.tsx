import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized single column with the standard gutters. Rows are recycled, so they must hold no state. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  emptyState,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <View style={tw`pb-2`}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={tw`px-4 py-2`}
    />
  );
}
