import { RejectionError } from "@/core/common/rejection";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { createRestaurantProcedure } from "@/core/restaurant/procedures/restaurant.procedures";
import { createStaff } from "@/core/staff/rules/create-staff";
import { syncAccount } from "../auth/sync-account";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { runTransaction } from "../store/run-transaction";

const createRestaurantHandler = defineHandler(
  createRestaurantProcedure,
  async (services, input, { userId }) => {
    const { restaurantId, ownerName, ...details } = input;
    const { email } = await syncAccount(services, userId);
    const createdAt = services.clock.getTime();
    await runTransaction(services, restaurantId, (transaction) => {
      const existingRestaurant = transaction.get(restaurantCollection, restaurantId);
      if (existingRestaurant?.ownerId === userId) return;
      if (existingRestaurant) throw new RejectionError("common.alreadyExists");
      const fields = { ...details, id: restaurantId, ownerId: userId, ownerIds: [userId], createdAt };
      transaction.create(restaurantCollection, restaurantCollection.schema.parse(fields));
      createStaff(transaction, { id: userId, restaurantId, name: ownerName, role: "owner", email });
    });
    await syncAccount(services, userId, restaurantId);
    return null;
  },
);

export const restaurantHandlers: ProcedureHandler[] = [createRestaurantHandler];
