import { getQueryKey, type Query } from "@/core/common/query";
import type { Clock } from "@/core/common/time";
import type { ConfirmedDocument } from "./backend";
import { parseStoredValue, serializeStoredValue, type DeviceStorage } from "./device-storage";

export interface SavedResult {
  receivedAt: number;
  queryKey: string;
  documents: ConfirmedDocument[];
}

function getKeyPrefix(userId: string, restaurantId?: string): string {
  return restaurantId ? `${userId}/${restaurantId}/` : `${userId}/`;
}

/** A result saved for `query` without its last filter includes every document that `query` matches. */
function includesResultOf({ queryKey }: SavedResult, query: Query): boolean {
  if (queryKey === getQueryKey(query)) return true;
  return !query.limit && queryKey === getQueryKey({ ...query, where: query.where?.slice(0, -1) });
}

/** Without `restaurantId`, it deletes the user's results for every restaurant. */
export function deleteSavedQueries(
  storage: DeviceStorage,
  userId: string,
  restaurantId?: string,
): Promise<void> {
  return storage.deleteItems("SavedQuery", getKeyPrefix(userId, restaurantId));
}

/** The last result of each query that has a `storageKey`, for one user in one restaurant. */
export class SavedQueries {
  private readonly keyPrefix: string;
  private readonly serializedResults = new Map<string, string>();
  private readonly unsavedResults = new Map<string, SavedResult>();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly clock: Clock,
    userId: string,
    restaurantId: string,
  ) {
    this.keyPrefix = getKeyPrefix(userId, restaurantId);
  }

  async loadResults(): Promise<void> {
    const items = await this.storage.listItems("SavedQuery", this.keyPrefix);
    for (const { key, value } of items) this.serializedResults.set(key, value);
  }

  getResult(query: Query): SavedResult | null {
    const serialized = query.storageKey && this.serializedResults.get(this.keyPrefix + query.storageKey);
    if (!serialized) return null;
    const result = parseStoredValue<SavedResult>(serialized);
    if (!includesResultOf(result, query)) return null;
    const { schema } = query.collection;
    return {
      ...result,
      documents: result.documents.map((saved) => ({ ...saved, data: schema.parse(saved.data) })),
    };
  }

  /** Buffers a result until `flushResults`. */
  setResult(query: Query, documents: ConfirmedDocument[]): void {
    if (!query.storageKey) return;
    this.unsavedResults.set(this.keyPrefix + query.storageKey, {
      queryKey: getQueryKey(query),
      documents,
      receivedAt: this.clock.getTime(),
    });
  }

  async flushResults(): Promise<void> {
    const writes = [...this.unsavedResults].map(async ([key, result]) => {
      const serialized = serializeStoredValue(result);
      await this.storage.setItem("SavedQuery", key, serialized);
      this.serializedResults.set(key, serialized);
      if (this.unsavedResults.get(key) === result) this.unsavedResults.delete(key);
    });
    await Promise.all(writes);
  }
}
