import { RejectionError } from "@/core/common/rejection";
import { normalizeName } from "@/core/common/text";
import type { Restaurant } from "../models/restaurant.model";

/** Phone keyboards replace a typed apostrophe with a typographic one. */
function normalizeTypedName(name: string): string {
  return normalizeName(name).replace(/[‘’]/g, "'");
}

export function matchesRestaurantName({ name }: Restaurant, confirmationName: string): boolean {
  return normalizeTypedName(confirmationName) === normalizeTypedName(name);
}

export function assertNameIsConfirmed(restaurant: Restaurant, confirmationName: string): void {
  if (!matchesRestaurantName(restaurant, confirmationName))
    throw new RejectionError("restaurant.wrongConfirmation");
}
