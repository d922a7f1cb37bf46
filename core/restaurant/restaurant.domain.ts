import { entitlementCollection } from "@/core/auth/models/entitlement.model";
import type { Domain } from "@/core/common/domain";
import { updateDetailsCommand } from "./commands/update-details.command";
import { restaurantDeletionCollection } from "./models/restaurant-deletion.model";
import { restaurantCollection } from "./models/restaurant.model";

export const restaurantDomain: Domain = {
  collections: [restaurantCollection, restaurantDeletionCollection, entitlementCollection],
  commands: [updateDetailsCommand],
};
