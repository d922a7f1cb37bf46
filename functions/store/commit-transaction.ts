import { Transaction } from "@/core/common/transaction";
import type { FunctionServices } from "../services";
import { commitChanges, type PlannedCommit } from "./commit-changes";

/** Commits the writes of the pure function `body`. It runs no commit effects, so an effect can call it. */
export function commitTransaction<Result>(
  { firestore }: FunctionServices,
  restaurantId: string,
  body: (transaction: Transaction) => Result,
): Promise<PlannedCommit<Result>> {
  return commitChanges(firestore, restaurantId, null, (source) => {
    const transaction = new Transaction(source);
    return { result: body(transaction), changes: transaction.getChanges() };
  });
}
