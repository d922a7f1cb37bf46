import { SINGLETON_ID } from "@/core/common/collection";
import { ROLES, type Role } from "@/core/common/permissions";
import type { Transaction } from "@/core/common/transaction";
import { billSettingsCollection, type BillSettings } from "@/core/payments/models/bill-settings.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import type { UserIds } from "./create-restaurant";

const STAFF_NAMES: Record<Role, string> = {
  owner: "Asha Mehta",
  manager: "Vikram Rao",
  captain: "Farah Khan",
  waiter: "Ravi Kumar",
  kitchen: "Joseph D’Souza",
};

/** The registration numbers are specimens, and no bank has the UPI handle, so its QR cannot be paid. */
const BILL_SETTINGS: BillSettings = {
  id: SINGLETON_ID,
  legalName: "Saffron Courtyard Hospitality LLP",
  address: "14 Hill Road, Bandra West, Mumbai 400050",
  gstin: "27AAAAA0000A1Z5",
  isComposition: false,
  fssaiNumber: "11500000000000",
  footerNote: "Thank you. Please visit again!",
  upiMode: "provider",
  upiId: "saffroncourtyard@invalid",
};

export function createDemoProfile(transaction: Transaction, userIds: UserIds): void {
  for (const role of ROLES) transaction.update(staffCollection, userIds[role], { name: STAFF_NAMES[role] });
  transaction.create(billSettingsCollection, BILL_SETTINGS);
}
