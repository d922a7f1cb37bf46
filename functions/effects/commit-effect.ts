import type { DocumentChange } from "@/core/common/transaction";
import type { FunctionServices } from "../services";

export interface Commit {
  restaurantId: string;
  changes: DocumentChange[];
}

/** Best-effort work outside Firestore after a commit. Money and stock must not depend on it. */
export type CommitEffect = (services: FunctionServices, commit: Commit) => Promise<void>;
