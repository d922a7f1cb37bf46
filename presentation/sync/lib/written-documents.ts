import type { Collection, Entity } from "@/core/common/collection";
import type { OutboxEntry } from "@/core/sync/outbox";

/** The documents of `collection` that `entry` created or updated on this device. */
export function listWrittenDocuments<T extends Entity>(entry: OutboxEntry, collection: Collection<T>): T[] {
  return entry.optimisticWrites.flatMap(({ collectionName, document }) =>
    collectionName === collection.name && document ? [document as T] : [],
  );
}
