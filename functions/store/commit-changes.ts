import { isEqual, pickBy, sortBy } from "es-toolkit";
import { FieldValue, type Firestore, type WriteBatch } from "firebase-admin/firestore";
import { FORMAT_VERSION } from "@/core/common/collection";
import { addAppliedSequence, getAppliedSequences, type SenderSequence } from "@/core/common/sender";
import type { DocumentChange, DocumentSource } from "@/core/common/transaction";
import { FirestoreSource } from "./firestore-source";
import { commitWithRetry } from "./retry-on-conflict";

export interface PlannedCommit<Result> {
  result: Result;
  changes: DocumentChange[];
}

/** `hasIdCollision` is true on a retry after a created document was found to exist. */
export type PlanCommit<Result> = (source: DocumentSource, hasIdCollision: boolean) => PlannedCommit<Result>;

function addWrite(
  batch: WriteBatch,
  source: FirestoreSource,
  change: DocumentChange,
  sender: SenderSequence | null,
): void {
  const { collection, id, before, after } = change;
  const reference = source.getReference(collection, id);
  const snapshot = before ? source.getLoadedDocument(collection, id)?.snapshot : undefined;
  const precondition = { lastUpdateTime: snapshot?.updateTime };
  if (!after) {
    batch.delete(reference, precondition);
    return;
  }
  const storedData = snapshot?.data();
  const storedSequences = getAppliedSequences(storedData);
  const data: Record<string, unknown> = {
    ...collection.schema.parse(after),
    formatVersion: FORMAT_VERSION,
    // Firestore keeps `updateTime` when a write changes nothing, and other commits would not see a conflict.
    revision: Number(storedData?.revision ?? 0) + 1,
    updatedAt: FieldValue.serverTimestamp(),
    appliedSequences: sender ? addAppliedSequence(storedSequences, sender) : storedSequences,
  };
  if (!storedData) batch.create(reference, data);
  else
    batch.update(
      reference,
      pickBy(data, (value, field) => !isEqual(value, storedData[field])),
      precondition,
    );
}

/**
 * Commits the changes that `planCommit` computes in one atomic batch, with a precondition on every
 * written document. On a conflict it reads again and recomputes. No locks are taken.
 */
export function commitChanges<Result>(
  firestore: Firestore,
  restaurantId: string,
  sender: SenderSequence | null,
  planCommit: PlanCommit<Result>,
): Promise<PlannedCommit<Result>> {
  return commitWithRetry(async (hasIdCollision) => {
    const source = new FirestoreSource(firestore, restaurantId);
    const plan = await source.evaluateWithReads(() => planCommit(source, hasIdCollision));
    if (plan.changes.length === 0) return { batch: null, result: plan };
    const batch = firestore.batch();
    // Batches that lock their documents in one order cannot deadlock each other.
    const orderedChanges = sortBy(plan.changes, [({ collection }) => collection.name, "id"]);
    for (const change of orderedChanges) addWrite(batch, source, change, sender);
    return { batch, result: plan };
  });
}
