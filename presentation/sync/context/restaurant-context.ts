import { createContext } from "react";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import type { RestaurantClient } from "@/core/sync/restaurant-client";
import { useRequiredContext } from "./use-required-context";

export const RestaurantClientContext = createContext<RestaurantClient | null>(null);
export const RestaurantContext = createContext<Restaurant | null>(null);

export function useRestaurantClient(): RestaurantClient {
  return useRequiredContext(RestaurantClientContext);
}
