import { accountSchema } from "@/core/auth/models/account.model";
import { createRestaurantProcedure } from "@/core/restaurant/procedures/restaurant.procedures";
import { getAccountReference, getOrCreateUser } from "@/functions/auth/user-directory";
import { runProcedure } from "./emulator-restaurant";
import { createTestId } from "./sample-data";
import { getTestServices } from "./test-stack";

export function createTestEmail() {
  return `user-${createTestId()}@example.com`;
}

/** Returns the id of a new user who has no Staff record. */
export function createTestUser() {
  return getOrCreateUser(getTestServices(), createTestEmail());
}

export async function readAccount(userId: string) {
  const snapshot = await getAccountReference(getTestServices(), userId).get();
  return snapshot.exists ? accountSchema.parse(snapshot.data()) : null;
}

export async function readClaims(userId: string) {
  return (await getTestServices().auth.getUser(userId)).customClaims ?? {};
}

export async function createOwnedRestaurant(userId: string, restaurantId = createTestId()) {
  const details = { name: "Tiffin Room", currency: "INR", taxPct: 5, timezone: "Asia/Kolkata" };
  await runProcedure(userId, createRestaurantProcedure, { ...details, restaurantId, ownerName: "Owner" });
  return restaurantId;
}
