import type { Transaction } from "@/core/common/transaction";
import { staffCollection, staffContactCollection, type Staff } from "../models/staff.model";

type NewStaff = Pick<Staff, "id" | "restaurantId" | "name" | "role"> & { email: string };

export function createStaff(transaction: Transaction, { email, ...fields }: NewStaff): Staff {
  transaction.create(staffContactCollection, { id: fields.id, email });
  return transaction.create(staffCollection, {
    ...fields,
    stations: [],
    active: true,
    hasLostPaymentAccess: false,
  });
}
