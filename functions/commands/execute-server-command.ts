import { unwrapOutcome, type Actor, type CommandType, type Outcome } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import { receiptCollection } from "@/core/common/receipt";
import { RejectionError } from "@/core/common/rejection";
import { Transaction } from "@/core/common/transaction";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { runCommitEffects } from "../effects/commit-effects";
import type { FunctionServices } from "../services";
import { commitChanges, type PlanCommit } from "../store/commit-changes";
import { planCommand, type CommandBody } from "./plan-command";

interface ServerCommand {
  /** The idempotency key. A repeated id returns the first result without running the body. */
  commandId: string;
  restaurantId: string;
  type: CommandType;
  actor: Actor;
}

/**
 * Commits a change that the server initiates, with the ledger step and a receipt.
 * If `body` throws, nothing is stored and the error propagates.
 */
export async function executeServerCommand<Result>(
  services: FunctionServices,
  command: ServerCommand,
  body: CommandBody<Result>,
): Promise<Result> {
  const { commandId, restaurantId } = command;
  const now = services.clock.getTime();
  const planCommit: PlanCommit<Outcome> = (source, hasIdCollision) => {
    const transaction = new Transaction(source);
    transaction.prefetch([
      createDocumentQuery(receiptCollection, commandId),
      createDocumentQuery(restaurantCollection, restaurantId),
    ]);
    transaction.getOrReject(restaurantCollection, restaurantId);
    const receipt = transaction.get(receiptCollection, commandId);
    if (receipt?.sender) throw new RejectionError("common.alreadyExists");
    if (receipt) return { result: receipt.outcome, changes: [] };
    return planCommand(source, { ...command, sender: null, issuedAt: now, now }, body, hasIdCollision);
  };
  const { result: outcome, changes } = await commitChanges(
    services.firestore,
    restaurantId,
    null,
    planCommit,
  );
  await runCommitEffects(services, { restaurantId, changes });
  return unwrapOutcome(outcome) as Result;
}
