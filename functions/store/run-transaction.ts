import { Transaction } from "@/core/common/transaction";
import { runCommitEffects } from "../effects/commit-effects";
import type { FunctionServices } from "../services";
import { commitChanges } from "./commit-changes";

/** Commits the writes of the pure function `body`, with no receipt and no ledger step. Not for tabs or money. */
export async function runTransaction<Result>(
  services: FunctionServices,
  restaurantId: string,
  body: (transaction: Transaction) => Result,
): Promise<Result> {
  const { result, changes } = await commitChanges(services.firestore, restaurantId, null, (source) => {
    const transaction = new Transaction(source);
    return { result: body(transaction), changes: transaction.getChanges() };
  });
  await runCommitEffects(services, { restaurantId, changes });
  return result;
}
