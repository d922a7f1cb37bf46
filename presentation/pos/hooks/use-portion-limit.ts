import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { countAddablePortions } from "@/core/orders/rules/draft-stock";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { selectDraft, usePosState } from "../store/pos.store";

/** The largest quantity that stock allows for the draft line `lineId`, or for a new line if it is undefined. */
export function usePortionLimit(
  item: MenuItem | undefined,
  lineId: string | undefined,
  itemsById: ReadonlyMap<string, MenuItem>,
): number {
  const stockItems = useDocuments(stockItemsQuery);
  return usePosState((state) => {
    if (!item?.stockItemId) return Infinity;
    const otherLines = selectDraft(state).filter(({ id }) => id !== lineId);
    return countAddablePortions(item, otherLines, itemsById, stockItems);
  });
}
