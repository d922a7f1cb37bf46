import { useStore } from "zustand";
import { payInCommand, payOutCommand } from "@/core/ledger/commands/move-cash.command";
import { openShiftCommand } from "@/core/ledger/commands/open-shift.command";
import { findCommand } from "@/core/registry/registry";
import type { OutboxEntry } from "@/core/sync/outbox";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useSession } from "@/presentation/sync/context/session-context";

const DRAWER_COMMANDS = [openShiftCommand, payInCommand, payOutCommand];

function isUnsentMoney({ type, outcome }: OutboxEntry): boolean {
  if (outcome?.status === "applied") return false;
  return findCommand(type)?.recordsMoney === true || DRAWER_COMMANDS.some((command) => command.type === type);
}

/** True while this device's outbox holds a payment or cash movement that is queued or was rejected. */
export function useHasUnsentMoney(): boolean {
  const { restaurantId } = useRestaurantClient();
  return useStore(useSession().outbox.store, ({ entries }) =>
    entries.some((entry) => entry.restaurantId === restaurantId && isUnsentMoney(entry)),
  );
}
