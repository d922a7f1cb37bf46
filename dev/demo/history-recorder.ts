import { randomUUID } from "node:crypto";
import { chunk } from "es-toolkit";
import { FORMAT_VERSION, getCollectionPath, getDocumentKey } from "@/core/common/collection";
import type { Command, CommandType } from "@/core/common/command";
import type { Role } from "@/core/common/permissions";
import { receiptCollection } from "@/core/common/receipt";
import { filterChanges, type DocumentChange } from "@/core/common/transaction";
import { staffCollection } from "@/core/staff/models/staff.model";
import { planCommand, type CommandBody } from "@/functions/commands/plan-command";
import type { FunctionServices } from "@/functions/services";
import { MemorySource } from "./memory-source";
import type { UserIds } from "./create-restaurant";

const WRITES_PER_BATCH = 500;

/** Runs the real commands and ledger in memory, and then stores each changed document once. */
export class HistoryRecorder extends MemorySource {
  /** The time of the next command. */
  now = 0;
  private readonly latestChanges = new Map<string, DocumentChange>();

  constructor(private readonly userIds: UserIds) {
    super();
  }

  runCommand<Payload, Result, Input>(
    role: Role,
    command: Command<Payload, Result, Input>,
    input: NoInfer<Input>,
  ): void {
    const payload = command.schema.parse(input);
    this.runCommandBody(role, command.type, (transaction, context) =>
      command.execute(transaction, payload, context),
    );
  }

  runCommandBody(role: Role, type: CommandType, body: CommandBody<unknown>): void {
    const actor = this.getDocument(staffCollection, this.userIds[role]);
    const metadata = {
      commandId: randomUUID(),
      restaurantId: actor.restaurantId,
      type,
      actor,
      sender: null,
      issuedAt: this.now,
      now: this.now,
    };
    const { changes } = planCommand(this, metadata, body, false);
    // No device will repeat these commands, so only the activity log needs their receipts.
    const isAudited = filterChanges(changes, receiptCollection).some(({ after }) => after?.isAudited);
    const keptChanges = changes.filter(({ collection }) => isAudited || collection !== receiptCollection);
    this.applyChanges(keptChanges);
    for (const change of keptChanges)
      this.latestChanges.set(getDocumentKey(change.collection.name, change.id), change);
  }

  async saveChanges({ firestore }: FunctionServices, restaurantId: string): Promise<void> {
    const metadata = { formatVersion: FORMAT_VERSION, updatedAt: new Date() };
    const commits = chunk([...this.latestChanges.values()], WRITES_PER_BATCH).map((changes) => {
      const batch = firestore.batch();
      for (const { collection, id, after } of changes) {
        const reference = firestore.collection(getCollectionPath(restaurantId, collection.name)).doc(id);
        if (after) batch.set(reference, { ...after, ...metadata });
        else batch.delete(reference);
      }
      return batch.commit();
    });
    await Promise.all(commits);
  }
}
