import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { staffCollection, staffContactCollection } from "../models/staff.model";
import { isActiveOwner, removeOwner } from "./ownership";
import { setWaiterTables } from "./waiter-tables";

/** Deletes the Staff record and its address. Rewriting the restaurant serializes it with other team changes. */
export function removeStaff(transaction: Transaction, staffId: string): void {
  const staff = transaction.get(staffCollection, staffId);
  if (!staff) return;
  transaction.update(restaurantCollection, staff.restaurantId, {});
  if (isActiveOwner(staff)) removeOwner(transaction, staff);
  setWaiterTables(transaction, staffId, []);
  transaction.delete(staffCollection, staffId);
  transaction.delete(staffContactCollection, staffId);
}
