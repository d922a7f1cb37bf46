import { useCallback } from "react";
import { RejectionError } from "@/core/common/rejection";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { addDraftLine } from "@/core/orders/rules/draft";
import { countAddablePortions } from "@/core/orders/rules/draft-stock";
import { createId } from "@/helpers/adapters/create-id";
import { playHaptic } from "@/helpers/adapters/haptics";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { selectDraft, updateDraft, usePosStore } from "../store/pos.store";
import { useDraftPricing } from "./use-draft-pricing";

export type LineOptions = Pick<LineRequest, "qty" | "course" | "selections" | "note">;

export const DEFAULT_LINE_OPTIONS: LineOptions = { qty: 1, course: 1, selections: [], note: "" };

/** The returned function adds as many units as stock covers, and reports the shortfall in a toast. */
export function useAddToDraft(): (item: MenuItem, options: LineOptions) => void {
  const store = usePosStore();
  const pricing = useDraftPricing();
  const { clock } = useSyncClient();
  const { liveQueries } = useRestaurantClient();
  return useCallback(
    (item, options) => {
      const stockItems = item.stockItemId ? liveQueries.computeResult(stockItemsQuery).documents : [];
      const addableCount = countAddablePortions(
        item,
        selectDraft(store.getState()),
        pricing.itemsById,
        stockItems,
      );
      const qty = Math.min(options.qty, addableCount);
      if (qty < options.qty) {
        showErrorToast(new RejectionError("pos.stockExceeded", { name: item.name, qty: options.qty - qty }));
      }
      if (qty === 0) return;
      const line = {
        ...options,
        qty,
        id: createId(),
        itemId: item.id,
        name: item.name,
        addedAt: clock.getTime(),
      };
      try {
        updateDraft(store, (lines) => addDraftLine(lines, line, pricing));
        playHaptic();
      } catch (error) {
        showErrorToast(error);
      }
    },
    [clock, liveQueries, pricing, store],
  );
}
