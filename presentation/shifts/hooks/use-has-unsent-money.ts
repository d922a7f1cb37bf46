import { useStore } from "zustand";
import { findCommand } from "@/core/registry/registry";
import type { OutboxEntry } from "@/core/sync/outbox";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useSession } from "@/presentation/sync/context/session-context";

function isUnsentMoney({ type, outcome }: OutboxEntry): boolean {
  return outcome?.status !== "applied" && findCommand(type)?.moneyKind !== undefined;
}

/** True while this device's outbox holds a payment or cash movement that is queued or was rejected. */
export function useHasUnsentMoney(): boolean {
  const { restaurantId } = useRestaurantClient();
  return useStore(useSession().outbox.store, ({ entries }) =>
    entries.some((entry) => entry.restaurantId === restaurantId && isUnsentMoney(entry)),
  );
}
