import { ROLES } from "@/core/common/permissions";
import { getOrCreateUser } from "@/functions/auth/user-directory";
import type { FunctionServices } from "@/functions/services";
import { runTransaction } from "@/functions/store/run-transaction";
import { createRestaurantWithStaff, type RestaurantFields, type UserIds } from "./create-restaurant";
import { getDemoEmail } from "./demo-logins";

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
