import type { Transaction } from "@/core/common/transaction";
import { runCommitEffects } from "../effects/commit-effects";
import type { FunctionServices } from "../services";
import { commitTransaction } from "./commit-transaction";

/** Commits the writes of the pure function `body`, with no receipt and no ledger step. Not for tabs or money. */
export async function runTransaction<Result>(
  services: FunctionServices,
  restaurantId: string,
  body: (transaction: Transaction) => Result,
): Promise<Result> {
  const { result, changes } = await commitTransaction(services, restaurantId, body);
  await runCommitEffects(services, { restaurantId, changes });
  return result;
}
