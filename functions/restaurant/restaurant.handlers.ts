import { canCreateRestaurant, getEntitlement } from "@/core/auth/rules/plan";
import { RejectionError } from "@/core/common/rejection";
import { restaurantDeletionCollection } from "@/core/restaurant/models/restaurant-deletion.model";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import {
  createRestaurantProcedure,
  deleteRestaurantProcedure,
} from "@/core/restaurant/procedures/restaurant.procedures";
import { assertNameIsConfirmed } from "@/core/restaurant/rules/confirmation";
import { staffCollection } from "@/core/staff/models/staff.model";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import { createStaff } from "@/core/staff/rules/create-staff";
import { isActiveOwner, releaseOwnedRestaurant } from "@/core/staff/rules/ownership";
import { syncAccount } from "../auth/sync-account";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { runTransaction } from "../store/run-transaction";
import { purgeRestaurant } from "./purge-restaurant";

const createRestaurantHandler = defineHandler(
  createRestaurantProcedure,
  async (services, input, { userId }) => {
    const { restaurantId, ownerName, ...details } = input;
    const { email } = await syncAccount(services, userId);
    const createdAt = services.clock.getTime();
    await runTransaction(services, restaurantId, (transaction) => {
      const existingRestaurant = transaction.get(restaurantCollection, restaurantId);
      if (existingRestaurant?.ownerId === userId) return;
      if (existingRestaurant || transaction.get(restaurantDeletionCollection, restaurantId)) {
        throw new RejectionError("common.alreadyExists");
      }
      const entitlement = getEntitlement(transaction, userId);
      // A concurrent copy of this request can commit between the two reads.
      if (entitlement.ownedRestaurantIds.includes(restaurantId)) return;
      if (!canCreateRestaurant(entitlement, createdAt)) throw new RejectionError("restaurant.planLimit");
      const owners = { creatorId: userId, ownerId: userId, ownerIds: [userId] };
      const fields = { ...details, ...owners, id: restaurantId, createdAt };
      transaction.create(restaurantCollection, restaurantCollection.schema.parse(fields));
      createStaff(transaction, { id: userId, restaurantId, name: ownerName, role: "owner", email });
    });
    await syncAccount(services, userId, restaurantId);
    return null;
  },
);

/** One commit ends all access and leaves a tombstone. The remaining data is purged after it. */
const deleteRestaurantHandler = defineHandler(
  deleteRestaurantProcedure,
  async (services, { confirmationName }, { userId, restaurantId }) => {
    const requestedAt = services.clock.getTime();
    await runTransaction(services, restaurantId, (transaction) => {
      const restaurant = transaction.getOrReject(restaurantCollection, restaurantId);
      if (!restaurant.ownerIds.includes(userId)) throw new RejectionError("common.forbidden");
      assertNameIsConfirmed(restaurant, confirmationName);
      for (const staff of transaction.query(staffQuery)) {
        if (isActiveOwner(staff)) releaseOwnedRestaurant(transaction, staff);
        transaction.delete(staffCollection, staff.id);
      }
      transaction.delete(restaurantCollection, restaurantId);
      transaction.create(restaurantDeletionCollection, { id: restaurantId, requestedAt });
    });
    await purgeRestaurant(services, restaurantId);
    return null;
  },
);

export const restaurantHandlers: ProcedureHandler[] = [createRestaurantHandler, deleteRestaurantHandler];
