import { accountSchema } from "@/core/auth/models/account.model";
import { getCollectionPath } from "@/core/common/collection";
import { RejectionError } from "@/core/common/rejection";
import { deviceCollection } from "@/core/kitchen/models/device.model";
import type { Staff } from "@/core/staff/models/staff.model";
import { isActiveOwner } from "@/core/staff/rules/ownership";
import { removeStaff } from "@/core/staff/rules/remove-staff";
import { listPurchaseClaims } from "../billing/purchase-claims";
import type { FunctionServices } from "../services";
import { runTransaction } from "../store/run-transaction";
import { listStaffRecords } from "./sync-account";
import { getAccountReference, getEmailIndexReference, getEntitlementReference } from "./user-directory";

async function leaveRestaurant(services: FunctionServices, { id, restaurantId }: Staff): Promise<void> {
  const devices = services.firestore.collection(getCollectionPath(restaurantId, deviceCollection.name));
  const { docs } = await devices.where("userId", "==", id).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  await runTransaction(services, restaurantId, (transaction) => removeStaff(transaction, id));
}

async function deleteAccountDocuments(services: FunctionServices, userId: string): Promise<void> {
  const snapshot = await getAccountReference(services, userId).get();
  if (!snapshot.exists) return;
  const references = [
    snapshot.ref,
    getEmailIndexReference(services, accountSchema.parse(snapshot.data()).email),
    getEntitlementReference(services, userId),
    ...(await listPurchaseClaims(services, userId)),
  ];
  const batch = services.firestore.batch();
  for (const reference of references) batch.delete(reference);
  await batch.commit();
}

/** Every step is idempotent, so a failed deletion can be repeated. Devices sign out when the account disappears. */
export async function deleteAccount(services: FunctionServices, userId: string): Promise<void> {
  const staffRecords = await listStaffRecords(services, userId);
  if (staffRecords.some(isActiveOwner)) throw new RejectionError("restaurant.ownerCannotDeleteAccount");
  for (const staff of staffRecords) await leaveRestaurant(services, staff);
  await deleteAccountDocuments(services, userId);
  try {
    await services.auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== "auth/user-not-found") throw error;
  }
}
