import { Transaction } from "@/core/common/transaction";
import type { FunctionServices } from "../services";
import { commitChanges } from "../store/commit-changes";

/** For use inside a commit effect, where `runTransaction` would run the effects again. */
export async function commitWithoutEffects<Result>(
  { firestore }: FunctionServices,
  restaurantId: string,
  body: (transaction: Transaction) => Result,
): Promise<Result> {
  const { result } = await commitChanges(firestore, restaurantId, null, (source) => {
    const transaction = new Transaction(source);
    return { result: body(transaction), changes: transaction.getChanges() };
  });
  return result;
}
