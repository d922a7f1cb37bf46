import type { DeviceStorage } from "./device-storage";

/** The `AppState` key of one user's unsent POS drafts in one restaurant. */
export function getDraftsStorageKey(userId: string, restaurantId: string): string {
  return `${userId}/${restaurantId}/pos`;
}

/** Deletes the user's drafts in every restaurant that is not in `retainedRestaurantIds`. */
export async function deleteSavedDrafts(
  storage: DeviceStorage,
  userId: string,
  retainedRestaurantIds: string[] = [],
): Promise<void> {
  for (const { key } of await storage.listItems("AppState", `${userId}/`)) {
    const [, restaurantId = ""] = key.split("/");
    const isDraftsKey = key === getDraftsStorageKey(userId, restaurantId);
    if (isDraftsKey && !retainedRestaurantIds.includes(restaurantId))
      await storage.deleteItems("AppState", key);
  }
}
