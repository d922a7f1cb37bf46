import type { Domain } from "@/core/common/domain";
import { restaurantCollection } from "./models/restaurant.model";

export const restaurantDomain: Domain = {
  collections: [restaurantCollection],
  commands: [],
  sessionQueries: [],
};
