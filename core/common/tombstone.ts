import { z } from "zod";
import type { Collection } from "./collection";
import type { Transaction } from "./transaction";

const tombstoneSchema = z.object({ id: z.string(), collectionName: z.string(), documentId: z.string() });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** Records deletions for readers that fetch only the documents changed since their last read. */
export const tombstoneCollection: Collection<Tombstone> = {
  name: "tombstones",
  schema: tombstoneSchema,
  readPermission: "orders.take",
};

export function recordTombstones(transaction: Transaction, commandId: string): void {
  const deletions = transaction
    .getChanges()
    .filter(({ collection, after }) => collection.syncsIncrementally && !after);
  deletions.forEach(({ collection, id }, index) => {
    transaction.create(tombstoneCollection, {
      id: `${commandId}-${index}`,
      collectionName: collection.name,
      documentId: id,
    });
  });
}
