import { RESTAURANTS_COLLECTION_NAME } from "@/core/common/collection";
import { MINUTE_MS } from "@/core/common/time";
import { restaurantDeletionCollection } from "@/core/restaurant/models/restaurant-deletion.model";
import { STORE_CLAIMS_COLLECTION_NAME } from "../delivery/connect-store";
import type { FunctionServices } from "../services";

/** Longer than any Function's timeout, so every request from before the deletion has ended. */
const FINAL_PURGE_DELAY_MS = 10 * MINUTE_MS;

/** Deletes every document of a restaurant. It is idempotent. */
export async function purgeRestaurant({ firestore }: FunctionServices, restaurantId: string): Promise<void> {
  const storeClaims = await firestore
    .collection(STORE_CLAIMS_COLLECTION_NAME)
    .where("restaurantId", "==", restaurantId)
    .get();
  await Promise.all(storeClaims.docs.map(({ ref }) => ref.delete()));
  await firestore.recursiveDelete(firestore.collection(RESTAURANTS_COLLECTION_NAME).doc(restaurantId));
}

/** A scheduled job. It completes an interrupted purge and removes writes that were in flight during the deletion. */
export async function finishRestaurantDeletions(services: FunctionServices): Promise<void> {
  const { docs: tombstones } = await services.firestore
    .collection(restaurantDeletionCollection.name)
    .where("requestedAt", "<=", services.clock.getTime() - FINAL_PURGE_DELAY_MS)
    .get();
  for (const tombstone of tombstones) {
    await purgeRestaurant(services, tombstone.id);
    await tombstone.ref.delete();
  }
}
