import { capitalize } from "es-toolkit";
import { ROLES, type Role } from "@/core/common/permissions";
import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection, type Restaurant } from "@/core/restaurant/models/restaurant.model";
import { createStaff } from "@/core/staff/rules/create-staff";
import { getOrCreateUser } from "@/functions/auth/user-directory";
import type { FunctionServices } from "@/functions/services";
import { runTransaction } from "@/functions/store/run-transaction";
import { getDemoEmail } from "./demo-logins";

export type UserIds = Record<Role, string>;
type RestaurantFields = Pick<Restaurant, "id"> & Partial<Restaurant>;

/** Writes a restaurant with one Staff record per role, each named after its role. */
export function createRestaurantWithStaff(
  transaction: Transaction,
  fields: RestaurantFields,
  userIds: UserIds,
): void {
  const defaults = {
    name: "Demo Restaurant",
    currency: "INR",
    taxPct: 5,
    timezone: "Asia/Kolkata",
    createdAt: Date.now(),
  };
  const owners = { ownerId: userIds.owner, ownerIds: [userIds.owner] };
  transaction.create(
    restaurantCollection,
    restaurantCollection.schema.parse({ ...defaults, ...owners, ...fields }),
  );
  for (const role of ROLES) {
    const email = getDemoEmail(role, fields.id);
    createStaff(transaction, {
      id: userIds[role],
      restaurantId: fields.id,
      name: capitalize(role),
      role,
      email,
    });
  }
}

export async function seedRestaurant(services: FunctionServices, fields: RestaurantFields): Promise<UserIds> {
  const entries = ROLES.map(async (role) => [
    role,
    await getOrCreateUser(services, getDemoEmail(role, fields.id)),
  ]);
  const userIds: UserIds = Object.fromEntries(await Promise.all(entries));
  await runTransaction(services, fields.id, (transaction) =>
    createRestaurantWithStaff(transaction, fields, userIds),
  );
  return userIds;
}
