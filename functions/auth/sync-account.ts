import { FieldValue } from "firebase-admin/firestore";
import {
  accountSchema,
  getCurrentMembership,
  type Account,
  type Membership,
} from "@/core/auth/models/account.model";
import { entitlementCollection, type Entitlement } from "@/core/auth/models/entitlement.model";
import { RejectionError } from "@/core/common/rejection";
import { filterChanges } from "@/core/common/transaction";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { getRestaurantQuery } from "@/core/restaurant/queries/restaurant.queries";
import { staffCollection, type Staff } from "@/core/staff/models/staff.model";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import type { Commit } from "../effects/commit-effect";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";
import { commitWithRetry } from "../store/retry-on-conflict";
import { getAccountReference, getEntitlementReference } from "./user-directory";

/** The user's Staff records in all restaurants. */
export async function listStaffRecords(services: FunctionServices, userId: string): Promise<Staff[]> {
  const { docs } = await services.firestore
    .collectionGroup(staffCollection.name)
    .where("id", "==", userId)
    .get();
  return docs.map((snapshot) => staffCollection.schema.parse(snapshot.data()));
}

async function loadMembership(
  services: FunctionServices,
  { restaurantId, name, role }: Staff,
): Promise<Membership[]> {
  const restaurants = await readQuery(services, restaurantId, getRestaurantQuery(restaurantId));
  return restaurants.map((restaurant) => ({
    restaurantId,
    restaurantName: restaurant.name,
    staffName: name,
    role,
  }));
}

async function loadEntitlement(services: FunctionServices, userId: string): Promise<Entitlement> {
  const snapshot = await getEntitlementReference(services, userId).get();
  return entitlementCollection.schema.parse(snapshot.data() ?? { id: userId });
}

/** With several memberships and no valid choice, it returns `null` and the user picks. */
function selectRestaurantId(memberships: Membership[], preferredIds: (string | null)[]): string | null {
  const restaurantIds = memberships.map(({ restaurantId }) => restaurantId);
  const preferredId = preferredIds.find((id) => id !== null && restaurantIds.includes(id));
  return preferredId ?? (restaurantIds.length === 1 ? (restaurantIds[0] ?? null) : null);
}

/**
 * Derives the user's claims and account from their Staff records. The claims are set first, because
 * devices refresh their token when the account changes.
 */
export function syncAccount(
  services: FunctionServices,
  userId: string,
  requestedRestaurantId: string | null = null,
): Promise<Account> {
  return commitWithRetry(async () => {
    const snapshot = await getAccountReference(services, userId).get();
    if (!snapshot.exists) throw new RejectionError("common.signedOut");
    const storedAccount = accountSchema.parse(snapshot.data());
    const [staffRecords, { paidPlan, receivedRestaurantIds }] = await Promise.all([
      listStaffRecords(services, userId),
      loadEntitlement(services, userId),
    ]);
    const activeRecords = staffRecords.filter(({ active }) => active);
    const memberships = (
      await Promise.all(activeRecords.map((staff) => loadMembership(services, staff)))
    ).flat();
    const account: Account = {
      ...storedAccount,
      memberships,
      currentRestaurantId: selectRestaurantId(memberships, [
        requestedRestaurantId,
        storedAccount.currentRestaurantId,
      ]),
      hasInactiveMembership: activeRecords.length < staffRecords.length,
      paidPlan,
      receivedRestaurantIds,
    };
    const current = getCurrentMembership(account);
    await services.auth.setCustomUserClaims(
      userId,
      current && { restaurantId: current.restaurantId, role: current.role },
    );
    // An unchanged account is rewritten too, so that a concurrent call that set older claims conflicts and retries.
    const data = { ...account, revision: FieldValue.increment(1) };
    const batch = services.firestore
      .batch()
      .update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
    return { batch, result: account };
  });
}

export async function syncChangedAccounts(
  services: FunctionServices,
  { restaurantId, changes }: Commit,
): Promise<void> {
  const isRenamed = filterChanges(changes, restaurantCollection).some(
    ({ before, after }) => before && after && before.name !== after.name,
  );
  const affectedStaff = isRenamed
    ? await readQuery(services, restaurantId, staffQuery)
    : filterChanges(changes, staffCollection);
  await Promise.all(affectedStaff.map(({ id }) => syncAccount(services, id)));
}
