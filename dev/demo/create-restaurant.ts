import { capitalize } from "es-toolkit";
import { ROLES, type Role } from "@/core/common/permissions";
import type { Transaction } from "@/core/common/transaction";
import { restaurantCollection, type Restaurant } from "@/core/restaurant/models/restaurant.model";
import { createStaff } from "@/core/staff/rules/create-staff";
import { getDemoEmail } from "./demo-logins";

export type UserIds = Record<Role, string>;
export type RestaurantFields = Pick<Restaurant, "id"> & Partial<Restaurant>;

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
  const owners = { creatorId: userIds.owner, ownerId: userIds.owner, ownerIds: [userIds.owner] };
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
