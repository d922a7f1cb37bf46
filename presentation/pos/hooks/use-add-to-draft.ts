import { useCallback } from "react";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { addDraftLine } from "@/core/orders/rules/draft";
import { createId } from "@/helpers/adapters/create-id";
import { playHaptic } from "@/helpers/adapters/haptics";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { updateDraft, usePosStore } from "../store/pos.store";
import { useDraftPricing } from "./use-draft-pricing";

export type LineOptions = Pick<LineRequest, "qty" | "course" | "selections" | "note">;

export const DEFAULT_LINE_OPTIONS: LineOptions = { qty: 1, course: 1, selections: [], note: "" };

export function useAddToDraft(): (item: MenuItem, options: LineOptions) => void {
  const store = usePosStore();
  const pricing = useDraftPricing();
  const { clock } = useSyncClient();
  return useCallback(
    (item, options) => {
      const line = { ...options, id: createId(), itemId: item.id, name: item.name, addedAt: clock.getTime() };
      try {
        updateDraft(store, (lines) => addDraftLine(lines, line, pricing));
        playHaptic();
      } catch (error) {
        showErrorToast(error);
      }
    },
    [clock, pricing, store],
  );
}
