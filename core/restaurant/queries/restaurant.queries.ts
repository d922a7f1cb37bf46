import { createDocumentQuery, type Query } from "@/core/common/query";
import { restaurantCollection, type Restaurant } from "../models/restaurant.model";

export function getRestaurantQuery(restaurantId: string): Query<Restaurant> {
  return createDocumentQuery(restaurantCollection, restaurantId, "restaurant");
}
