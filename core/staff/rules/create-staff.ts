import type { Transaction } from "@/core/common/transaction";
import { staffCollection, staffContactCollection, type Staff } from "../models/staff.model";
import { addOwner, isActiveOwner } from "./ownership";

export type NewStaff = Pick<Staff, "id" | "restaurantId" | "name" | "role"> & { email: string };

/** The caller checks the staff limit and the plan's limit. */
export function createStaff(transaction: Transaction, { email, ...fields }: NewStaff): Staff {
  transaction.create(staffContactCollection, { id: fields.id, email });
  const staff = transaction.create(staffCollection, {
    ...fields,
    stations: [],
    active: true,
    hasLostPaymentAccess: false,
  });
  if (isActiveOwner(staff)) addOwner(transaction, staff);
  return staff;
}
