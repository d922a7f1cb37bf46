import type { Entity } from "@/core/common/collection";
import { evaluateQuery, type Query } from "@/core/common/query";
import type { ConfirmedDocument } from "./backend";
import type { OutboxEntry } from "./outbox";

export interface OptimisticView<T extends Entity = Entity> {
  documents: T[];
  /** Ids of documents that show a change which the server has not acknowledged. */
  pendingIds: ReadonlySet<string>;
}

/** Overlays the writes of `entries` on each confirmed document that does not already include them. */
export function computeOptimisticView(
  query: Query,
  confirmedDocuments: readonly ConfirmedDocument[],
  entries: readonly OutboxEntry[],
  senderId: string,
): OptimisticView {
  const confirmedById = new Map(confirmedDocuments.map((document) => [document.data.id, document]));
  const documents = new Map(confirmedDocuments.map(({ data }) => [data.id, data]));
  const pendingIds = new Set<string>();

  for (const entry of entries) {
    for (const { collectionName, id, document } of entry.optimisticWrites) {
      if (collectionName !== query.collection.name) continue;
      const applied = confirmedById.get(id)?.appliedSequences.find((sender) => sender.senderId === senderId);
      if (applied && applied.sequence >= entry.sequence) continue;
      if (document) documents.set(id, document);
      else documents.delete(id);
      if (entry.outcome === null) pendingIds.add(id);
    }
  }
  return { documents: evaluateQuery(query, documents.values()), pendingIds };
}
