import type { Role } from "@/core/common/permissions";

export const DEMO_RESTAURANT_ID = "demo";

export function getDemoEmail(role: Role, restaurantId: string = DEMO_RESTAURANT_ID): string {
  return `${role}@${restaurantId.toLowerCase()}.parosa.test`;
}
