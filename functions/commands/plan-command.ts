import { getDocumentKey } from "@/core/common/collection";
import type { Actor, AuditDetails, CommandContext, Outcome } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import { receiptCollection } from "@/core/common/receipt";
import { RejectionError } from "@/core/common/rejection";
import { senderCursorCollection, type SenderSequence } from "@/core/common/sender";
import { MINUTE_MS } from "@/core/common/time";
import { recordTombstones } from "@/core/common/tombstone";
import { Transaction, type DocumentSource } from "@/core/common/transaction";
import { applyLedger } from "@/core/ledger/rules/apply-ledger";
import { recordStockMovements } from "@/core/menu/rules/stock-movements";
import { issueInvoices } from "@/core/payments/rules/issue-invoices";
import type { PlannedCommit } from "../store/commit-changes";

const LATE_THRESHOLD_MS = 2 * MINUTE_MS;

export interface CommandMetadata {
  commandId: string;
  restaurantId: string;
  type: string;
  actor: Actor;
  sender: SenderSequence | null;
  issuedAt: number;
  now: number;
}

export type CommandBody<Result> = (transaction: Transaction, context: CommandContext) => Result;

/** Adds the receipt and the sender's cursor to `transaction`. */
export function planOutcome<Result>(
  transaction: Transaction,
  { commandId, type, actor, sender, issuedAt, now }: CommandMetadata,
  outcome: Outcome<Result>,
  audit: AuditDetails | null = null,
): PlannedCommit<Outcome<Result>> {
  transaction.create(receiptCollection, {
    id: commandId,
    type,
    actorId: actor.id,
    actorName: actor.name,
    sender,
    issuedAt,
    committedAt: now,
    isLate: now - issuedAt > LATE_THRESHOLD_MS,
    outcome,
    isAudited: audit !== null,
    audit,
  });
  if (sender) transaction.set(senderCursorCollection, { id: sender.senderId, sequence: sender.sequence });
  return { result: outcome, changes: transaction.getChanges() };
}

function assertCreatedIdsAreUnused(source: DocumentSource, transaction: Transaction): void {
  const creations = transaction.getChanges().filter(({ before }) => before === null);
  const results = source.readQueries(
    creations.map(({ collection, id }) => createDocumentQuery(collection, id)),
  );
  const collision = creations[results.findIndex((documents) => documents.length > 0)];
  if (collision) {
    throw new RejectionError("common.alreadyExists", {
      key: getDocumentKey(collision.collection.name, collision.id),
    });
  }
}

/** Computes everything that one command commits: its writes, the ledger's, and its receipt. */
export function planCommand<Result>(
  source: DocumentSource,
  metadata: CommandMetadata,
  body: CommandBody<Result>,
  hasIdCollision: boolean,
): PlannedCommit<Outcome<Result | null>> {
  const transaction = new Transaction(source);
  let audit: AuditDetails | null = null;
  const context: CommandContext = {
    ...metadata,
    recordAudit: (details) => {
      audit = details;
    },
  };
  const result = body(transaction, context) ?? null;
  applyLedger(transaction, context);
  issueInvoices(transaction, context);
  recordStockMovements(transaction, context, metadata.type);
  recordTombstones(transaction, context.commandId);
  if (hasIdCollision) assertCreatedIdsAreUnused(source, transaction);
  for (const { collection, after } of transaction.getChanges()) {
    if (after) collection.schema.parse(after);
  }
  return planOutcome(transaction, metadata, { status: "applied", result }, audit);
}
