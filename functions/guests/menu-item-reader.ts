import { createQuery } from "@/core/common/query";
import { SECOND_MS, systemClock } from "@/core/common/time";
import { tombstoneCollection } from "@/core/common/tombstone";
import { menuItemCollection, type MenuItem } from "@/core/menu/models/menu-item.model";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";

/** Covers commits that were in flight during the previous read, and clock skew against Firestore. */
const READ_OVERLAP_MS = 10 * SECOND_MS;

/** Reads all of a restaurant's menu items once, and afterwards only those that changed. */
export class MenuItemReader {
  private snapshot: { itemsById: Map<string, MenuItem>; readAt: number } | undefined;

  constructor(
    private readonly services: FunctionServices,
    private readonly restaurantId: string,
  ) {}

  async readItems(): Promise<MenuItem[]> {
    const { services, restaurantId, snapshot } = this;
    // Firestore assigns `updatedAt`, so `services.clock` does not apply.
    const readAt = systemClock.getTime();
    const updatedAfter = snapshot && snapshot.readAt - READ_OVERLAP_MS;
    const [changedItems, tombstones] = await Promise.all([
      readQuery(services, restaurantId, { ...createQuery(menuItemCollection), updatedAfter }),
      snapshot
        ? readQuery(services, restaurantId, { ...createQuery(tombstoneCollection), updatedAfter })
        : [],
    ]);

    const itemsById = new Map(snapshot?.itemsById);
    for (const { collectionName, documentId } of tombstones) {
      if (collectionName === menuItemCollection.name) itemsById.delete(documentId);
    }
    for (const item of changedItems) itemsById.set(item.id, item);
    this.snapshot = { itemsById, readAt };
    return [...itemsById.values()];
  }
}
