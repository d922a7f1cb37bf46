import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { findCommand } from "@/core/registry/registry";
import type { OutboxEntry } from "@/core/sync/outbox";

type DismissalMode = "immediate" | "confirmCash" | "confirmOrder" | "forbidden";

export function getDismissalMode({ type, outcome }: Pick<OutboxEntry, "type" | "outcome">): DismissalMode {
  if (type === sendOrderCommand.type) return "confirmOrder";
  const moneyKind = findCommand(type)?.moneyKind;
  if (moneyKind === undefined) return "immediate";
  // A retry may never succeed, for example after a demotion, and the entry blocks closing the shift.
  if (moneyKind === "drawer") return "confirmCash";
  // The server holds the payments of deactivated staff, so this code means that the restaurant was deleted.
  const isRestaurantDeleted =
    outcome?.status === "rejected" && outcome.rejection.code === "common.noStaffAccess";
  return isRestaurantDeleted ? "immediate" : "forbidden";
}
