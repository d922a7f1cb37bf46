import type { DocumentReference } from "firebase-admin/firestore";
import { FORMAT_VERSION } from "@/core/common/collection";
import { commitWithRetry } from "./retry-on-conflict";

/** An atomic read-modify-write of one document outside any restaurant. Returns the stored value. */
export function updateDocument<Data extends object>(
  reference: DocumentReference,
  computeData: (current: Data | null) => Data,
): Promise<Data> {
  return commitWithRetry(async () => {
    const snapshot = await reference.get();
    const current = snapshot.exists ? (snapshot.data() as Data) : null;
    const result = computeData(current);
    if (result === current) return { batch: null, result };
    const batch = reference.firestore.batch();
    const data: object = { ...result, formatVersion: FORMAT_VERSION };
    if (snapshot.exists) batch.update(reference, data, { lastUpdateTime: snapshot.updateTime });
    else batch.create(reference, data);
    return { batch, result };
  });
}
