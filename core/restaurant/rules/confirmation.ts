import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { Restaurant } from "../models/restaurant.model";

export function matchesRestaurantName({ name }: Restaurant, confirmationName: string): boolean {
  return normalizeName(confirmationName) === normalizeName(name);
}

export function assertNameIsConfirmed(restaurant: Restaurant, confirmationName: string): void {
  if (!matchesRestaurantName(restaurant, confirmationName))
    throw new RejectionError("restaurant.wrongConfirmation");
}
