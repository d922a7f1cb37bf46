import type { CommandEnvelope, Outcome } from "@/core/common/command";
import { LIMITS } from "@/core/common/limits";
import type { Unsubscribe } from "./backend";
import type { Connection } from "./connection";
import { isUnanswered, type Outbox, type OutboxEntry } from "./outbox";

const RETRY_DELAY_MS = 500;
/** Lets the screen show a new entry before the request and its snapshots use the thread. */
const FLUSH_DELAY_MS = 60;

/**
 * Sends unanswered entries, always starting from the oldest. A duplicate request is harmless:
 * the server processes each request in order and answers a repeated id from its receipt.
 */
export class OutboxSender {
  private isStarted = false;
  /** Identifies the request in flight, or the retry delay that follows a failed one. */
  private activeAttempt: symbol | null = null;

  constructor(
    private readonly outbox: Outbox,
    private readonly connection: Connection,
    private readonly preparePayload: (entry: OutboxEntry) => unknown,
  ) {}

  startSending(): Unsubscribe {
    this.isStarted = true;
    const unsubscribeFromOutbox = this.outbox.store.subscribe(() =>
      setTimeout(() => this.flushOutbox(), FLUSH_DELAY_MS),
    );
    const unsubscribeFromConnection = this.connection.store.subscribe(() => {
      // A request from before the connection changed may hang until its timeout, so it is abandoned.
      this.activeAttempt = null;
      this.flushOutbox();
    });
    this.flushOutbox();
    return () => {
      this.isStarted = false;
      unsubscribeFromOutbox();
      unsubscribeFromConnection();
    };
  }

  flushOutbox(): void {
    if (!this.isStarted || this.activeAttempt || !this.connection.isOnline()) return;
    if (!this.outbox.getEntries().some(isUnanswered)) return;

    const attempt = Symbol();
    this.activeAttempt = attempt;
    const finishAttempt = (): void => {
      if (this.activeAttempt !== attempt) return;
      this.activeAttempt = null;
      this.flushOutbox();
    };
    this.sendBatch().then(finishAttempt, () => {
      this.connection.sendHeartbeat();
      setTimeout(finishAttempt, RETRY_DELAY_MS);
    });
  }

  private async sendBatch(): Promise<void> {
    const batch = this.outbox.getEntries().filter(isUnanswered).slice(0, LIMITS.commandsPerCall);
    const { outcomes } = await this.connection.sendCommands(batch.map((entry) => this.createEnvelope(entry)));
    if (!this.isStarted) return;
    const answered = batch.flatMap(({ sequence }, index): [number, Outcome][] => {
      const outcome = outcomes[index];
      return outcome ? [[sequence, outcome]] : [];
    });
    if (answered.length === 0) throw new Error(`The server answered none of ${batch.length} commands`);
    await this.outbox.recordOutcomes(new Map(answered));
  }

  private createEnvelope(entry: OutboxEntry): CommandEnvelope {
    const { id, restaurantId, deviceId, sequence, type, issuedAt } = entry;
    return { id, restaurantId, deviceId, sequence, type, issuedAt, payload: this.preparePayload(entry) };
  }
}
