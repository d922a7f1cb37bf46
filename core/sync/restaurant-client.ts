import type { Membership } from "@/core/auth/models/account.model";
import { canReadCollection } from "@/core/common/collection";
import type { Actor, Command, CommandContext, Outcome } from "@/core/common/command";
import { parseInput, RejectionError } from "@/core/common/rejection";
import { getSenderId } from "@/core/common/sender";
import type { Clock } from "@/core/common/time";
import { Transaction } from "@/core/common/transaction";
import { findCommand } from "@/core/registry/registry";
import { getSessionQueries, getStartupQueries } from "@/core/registry/session-queries";
import type { Unsubscribe } from "./backend";
import type { Connection } from "./connection";
import { startListenerWatchdog } from "./listener-watchdog";
import { LiveQueries } from "./live-queries";
import type { OptimisticWrite, Outbox, OutboxEntry } from "./outbox";
import { SavedQueries } from "./saved-queries";
import { logBackgroundError, type SyncEnvironment } from "./sync-environment";

const RETRY_ID_SEPARATOR = "-retry-";

interface RestaurantClientDependencies {
  environment: SyncEnvironment;
  clock: Clock;
  connection: Connection;
  outbox: Outbox;
  userId: string;
  deviceId: string;
  membership: Membership;
  flushOutbox(): void;
  onListenerError(): void;
}

/** `queued` means that the connection dropped before the answer. The command stays in the outbox. */
export type CommandResult<Result> = { status: "applied"; result: Result } | { status: "queued" };

/** Reads and writes one restaurant as one user in one role. */
export class RestaurantClient {
  readonly restaurantId: string;
  readonly actor: Actor;
  readonly liveQueries: LiveQueries;
  private readonly savedQueries: SavedQueries;

  constructor(private readonly dependencies: RestaurantClientDependencies) {
    const { environment, outbox, userId, deviceId, membership, onListenerError } = dependencies;
    this.restaurantId = membership.restaurantId;
    this.actor = { id: userId, name: membership.staffName, role: membership.role, active: true };
    this.savedQueries = new SavedQueries(environment.storage, dependencies.clock, userId, this.restaurantId);
    this.liveQueries = new LiveQueries({
      backend: environment.backend,
      outbox,
      savedQueries: this.savedQueries,
      restaurantId: this.restaurantId,
      deviceId,
      senderId: getSenderId(userId, deviceId),
      onListenerError,
    });
  }

  async startSync(): Promise<Unsubscribe> {
    await this.savedQueries.loadResults();
    const { connection, environment } = this.dependencies;
    const stopListening = this.liveQueries.startListening(
      getStartupQueries(this.restaurantId, this.actor.role),
      () => getSessionQueries(this.restaurantId, this.actor.role),
    );
    const stopWatchdog = startListenerWatchdog(
      environment.backend,
      () => connection.isOnline() && this.liveQueries.isBehindServer(),
    );
    return () => {
      stopWatchdog();
      stopListening();
    };
  }

  /**
   * Resolves when the command is stored on the device and visible in queries. A later rejection by the
   * server stays in the outbox. Throws `RejectionError` if the command was not stored.
   */
  async enqueueCommand<Payload, Result, Input>(
    command: Command<Payload, Result, Input>,
    input: NoInfer<Input>,
  ): Promise<OutboxEntry> {
    const { clock, connection, environment } = this.dependencies;
    if (!command.canQueueOffline && !connection.isOnline()) throw new RejectionError("common.offline");
    const entry = await this.appendCommand(command, {
      id: environment.createId(),
      restaurantId: this.restaurantId,
      payload: parseInput(command.schema, input),
      issuedAt: clock.getTime(),
    });
    if (command.isUrgent) this.dependencies.flushOutbox();
    return entry;
  }

  /** Like `enqueueCommand`, but waits for the server and throws its rejection, for a form to show. */
  async executeCommand<Payload, Result, Input>(
    command: Command<Payload, Result, Input>,
    input: NoInfer<Input>,
  ): Promise<CommandResult<Result>> {
    const { sequence } = await this.enqueueCommand(command, input);
    this.dependencies.flushOutbox();
    const outcome = await this.waitForOutcome(sequence);
    if (!outcome) return { status: "queued" };
    if (outcome.status === "applied") return { status: "applied", result: outcome.result as Result };
    await this.dependencies.outbox.deleteEntries((entry) => entry.sequence === sequence);
    throw new RejectionError(outcome.rejection.code, outcome.rejection.params);
  }

  /**
   * Queues a rejected command again, for its own restaurant. The new id is derived from the entry, so that a double
   * tap or a second browser tab produces the same id and the server applies it once.
   */
  async retryEntry(entry: OutboxEntry): Promise<void> {
    const command = findCommand(entry.type);
    if (!command) throw new RejectionError("common.unknownCommand");
    const [originalId] = entry.id.split(RETRY_ID_SEPARATOR);
    await this.appendCommand(command, {
      ...entry,
      id: `${originalId}${RETRY_ID_SEPARATOR}${entry.sequence}`,
    });
    await this.dependencies.outbox.deleteEntries(({ sequence }) => sequence === entry.sequence);
  }

  preparePayload(entry: OutboxEntry): unknown {
    const command = entry.restaurantId === this.restaurantId ? findCommand(entry.type) : undefined;
    return command?.preparePayload?.(entry.payload, new Transaction(this.liveQueries)) ?? entry.payload;
  }

  private async appendCommand(
    command: Command,
    {
      id,
      restaurantId,
      payload,
      issuedAt,
    }: Pick<OutboxEntry, "id" | "restaurantId" | "payload" | "issuedAt">,
  ): Promise<OutboxEntry> {
    const { clock, deviceId, outbox } = this.dependencies;
    const now = clock.getTime();
    const context: CommandContext = {
      commandId: id,
      restaurantId,
      actor: this.actor,
      issuedAt,
      now,
      recordAudit: () => undefined,
    };
    try {
      return await outbox.appendEntry(() => {
        const optimisticWrites =
          restaurantId === this.restaurantId ? this.predictWrites(command, payload, context) : [];
        return { id, restaurantId, deviceId, type: command.type, payload, issuedAt, optimisticWrites };
      });
    } catch (error) {
      logBackgroundError(error);
      throw new RejectionError("common.storageFailed");
    }
  }

  /** The cache may be stale or partial, so a local failure predicts nothing and the server decides. */
  private predictWrites(command: Command, payload: unknown, context: CommandContext): OptimisticWrite[] {
    const transaction = new Transaction(this.liveQueries);
    try {
      command.execute(transaction, payload, context);
    } catch (error) {
      if (!(error instanceof RejectionError)) logBackgroundError(error);
      return [];
    }
    return transaction
      .getChanges()
      .filter(({ collection }) => canReadCollection(this.actor.role, collection))
      .map(({ collection, id, after }) => ({ collectionName: collection.name, id, document: after }));
  }

  /** Resolves with `null` if the connection drops first. */
  private waitForOutcome(sequence: number): Promise<Outcome | null> {
    const { connection, outbox } = this.dependencies;
    return new Promise((resolve) => {
      const checkOutcome = (): void => {
        const entry = outbox.getEntries().find((candidate) => candidate.sequence === sequence);
        if (entry?.outcome === null && connection.isOnline()) return;
        for (const unsubscribe of unsubscribers) unsubscribe();
        resolve(entry?.outcome ?? null);
      };
      const unsubscribers = [outbox.store.subscribe(checkOutcome), connection.store.subscribe(checkOutcome)];
      checkOutcome();
    });
  }
}
