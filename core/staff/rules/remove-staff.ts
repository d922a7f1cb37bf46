import type { Transaction } from "@/core/common/transaction";
import { serializeRestaurantEdit } from "@/core/restaurant/rules/serialize-edit";
import { staffCollection, staffContactCollection } from "../models/staff.model";
import { isActiveOwner, removeOwner } from "./ownership";
import { setWaiterTables } from "./waiter-tables";

/** Deletes the Staff record and its address. */
export function removeStaff(transaction: Transaction, staffId: string): void {
  const staff = transaction.get(staffCollection, staffId);
  if (!staff) return;
  serializeRestaurantEdit(transaction, staff.restaurantId);
  if (isActiveOwner(staff)) removeOwner(transaction, staff);
  setWaiterTables(transaction, staffId, []);
  transaction.delete(staffCollection, staffId);
  transaction.delete(staffContactCollection, staffId);
}
