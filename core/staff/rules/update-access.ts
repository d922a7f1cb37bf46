import { isActorAllowed } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { staffCollection, type Staff } from "../models/staff.model";
import { addOwner, assertCanBecomeOwner, isActiveOwner, removeOwner } from "./ownership";
import { setWaiterTables } from "./waiter-tables";

/** The only way to change `role` or `active`. It also updates the owners, the assignments and the payment flag. */
export function updateAccess(
  transaction: Transaction,
  before: Staff,
  access: Partial<Pick<Staff, "role" | "active">>,
  now: number,
): void {
  const after = { ...before, ...access };
  if (isActiveOwner(before) && !isActiveOwner(after)) removeOwner(transaction, before);
  if (!isActiveOwner(before) && isActiveOwner(after)) {
    assertCanBecomeOwner(transaction, after, now);
    addOwner(transaction, after);
  }

  const isActiveWaiter = after.active && after.role === "waiter";
  if (before.role === "waiter" && !isActiveWaiter) setWaiterTables(transaction, before.id, []);

  const hadPaymentAccess = before.hasLostPaymentAccess || isActorAllowed(before, "payments.take");
  transaction.set(staffCollection, {
    ...after,
    stations: after.role === "kitchen" ? after.stations : [],
    hasLostPaymentAccess: hadPaymentAccess && !isActorAllowed(after, "payments.take"),
  });
}
