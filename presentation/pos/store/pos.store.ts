import { mapValues, omit } from "es-toolkit";
import { createStore, useStore, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import type { Tab } from "@/core/orders/models/tab.model";
import { liveLinesQuery } from "@/core/orders/queries/order.queries";
import type { DeviceStorage } from "@/core/sync/device-storage";
import type { RestaurantClient } from "@/core/sync/restaurant-client";
import { getDraftsStorageKey } from "@/core/sync/saved-drafts";
import { createPersistOptions } from "@/presentation/shared/lib/persist-options";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";

/** Where the current draft will be sent. `tab` is an open tab that has no table. */
export type OrderTarget =
  { kind: "unassigned" } | { kind: "table"; id: string } | { kind: "takeaway" } | { kind: "tab"; id: string };

export interface PosState {
  target: OrderTarget;
  /** Unsent lines, keyed by `getDraftKey`. */
  drafts: Record<string, LineRequest[]>;
  customer: { customerName: string; phone: string } | null;
  sendCount: number;
}

export type PosStore = StoreApi<PosState>;

const EMPTY_DRAFT: LineRequest[] = [];
const INITIAL_STATE: PosState = { target: { kind: "unassigned" }, drafts: {}, customer: null, sendCount: 0 };

export function getTabTarget({ id, tableId }: Tab): OrderTarget {
  return tableId ? { kind: "table", id: tableId } : { kind: "tab", id };
}

export function getDraftKey(target: OrderTarget): string {
  return "id" in target ? `${target.kind}:${target.id}` : target.kind;
}

export function selectDraft(state: PosState, target: OrderTarget = state.target): LineRequest[] {
  return state.drafts[getDraftKey(target)] ?? EMPTY_DRAFT;
}

export function updateDraft(
  store: PosStore,
  computeLines: (lines: LineRequest[]) => LineRequest[],
  target: OrderTarget = store.getState().target,
): void {
  store.setState((state) => {
    const [draftKey, lines] = [getDraftKey(target), computeLines(selectDraft(state, target))];
    return {
      drafts: lines.length > 0 ? { ...state.drafts, [draftKey]: lines } : omit(state.drafts, [draftKey]),
    };
  });
}

/** Lines that were added before any target was chosen move to `target`. Every other draft stays where it is. */
export function assignTarget(store: PosStore, target: OrderTarget): void {
  const state = store.getState();
  if (state.target.kind === "unassigned") {
    updateDraft(store, () => []);
    updateDraft(store, (lines) => [...lines, ...selectDraft(state)], target);
  }
  store.setState({ target });
}

function createPosStore(client: RestaurantClient, storage: DeviceStorage): PosStore {
  // The app can be killed after a send is queued and before its draft is cleared.
  const dropSentLines = (savedState: unknown): PosState => {
    const state = { ...INITIAL_STATE, ...(savedState as Partial<PosState> | undefined) };
    const sentIds = new Set(client.liveQueries.computeResult(liveLinesQuery).documents.map(({ id }) => id));
    return {
      ...state,
      drafts: mapValues(state.drafts, (lines) => lines.filter(({ id }) => !sentIds.has(id))),
    };
  };
  const options = createPersistOptions<PosState>(
    storage,
    getDraftsStorageKey(client.actor.id, client.restaurantId),
  );
  return createStore<PosState>()(persist(() => INITIAL_STATE, { ...options, merge: dropSentLines }));
}

const storesByClient = new WeakMap<RestaurantClient, PosStore>();

/** The drafts of the current user in the current restaurant. */
export function usePosStore(): PosStore {
  const client = useRestaurantClient();
  const { storage } = useSyncClient().environment;
  const store = storesByClient.get(client) ?? createPosStore(client, storage);
  storesByClient.set(client, store);
  return store;
}

export function usePosState<Value>(selectValue: (state: PosState) => Value): Value {
  return useStore(usePosStore(), selectValue);
}
