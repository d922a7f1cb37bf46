import { createStore, type StoreApi } from "zustand/vanilla";
import type { Entity } from "@/core/common/collection";
import type { CommandEnvelope, Outcome } from "@/core/common/command";
import { parseStoredValue, serializeStoredValue, type DeviceStorage } from "./device-storage";
import { TaskQueue } from "./task-queue";

/** A write that the device predicts. `document` is `null` for a deletion. */
export interface OptimisticWrite {
  collectionName: string;
  id: string;
  document: Entity | null;
}

export interface OutboxEntry extends CommandEnvelope {
  optimisticWrites: OptimisticWrite[];
  /** `null` until the server answers. An applied entry stays until the saved queries include its writes. */
  outcome: Outcome | null;
}

export type NewOutboxEntry = Omit<OutboxEntry, "sequence" | "outcome">;

export interface OutboxState {
  /** In ascending order of sequence. */
  entries: readonly OutboxEntry[];
}

export function isUnanswered(entry: OutboxEntry): boolean {
  return entry.outcome === null;
}

/** One user's commands, persisted on the device. `store` changes only after the storage write has succeeded. */
export class Outbox {
  readonly store: StoreApi<OutboxState> = createStore<OutboxState>(() => ({ entries: [] }));
  private readonly storageTasks = new TaskQueue();
  private lastAppendedSequence = 0;
  private readonly serializedValues = new WeakMap<OutboxEntry, string>();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly userId: string,
  ) {}

  getEntries(): readonly OutboxEntry[] {
    return this.store.getState().entries;
  }

  /** Reads storage, which another browser tab may have changed. Unchanged entries keep their identity. */
  loadEntries(): Promise<void> {
    return this.storageTasks.runTask(() => this.readStoredEntries());
  }

  /** Calls `createEntry` after all earlier appends are visible, so its optimistic writes build on theirs. */
  appendEntry(createEntry: () => NewOutboxEntry): Promise<OutboxEntry> {
    return this.storageTasks.runTask(async () => {
      const fields = { ...createEntry(), outcome: null };
      const duplicate = this.getEntries().find(({ id }) => id === fields.id);
      if (duplicate) return duplicate;
      const value = serializeStoredValue(fields);
      const entry = { ...fields, sequence: await this.storage.appendOutboxRecord(this.userId, value) };
      this.serializedValues.set(entry, value);
      // A gap means that another browser tab has appended an entry, which must be sent before this one.
      const hasGap = entry.sequence !== this.lastAppendedSequence + 1;
      this.lastAppendedSequence = entry.sequence;
      const showEntry = (): void => this.store.setState({ entries: [...this.getEntries(), entry] });
      if (hasGap) await this.readStoredEntries().catch(showEntry);
      else showEntry();
      return entry;
    });
  }

  /** `outcomes` maps a sequence to the server's answer. */
  recordOutcomes(outcomes: ReadonlyMap<number, Outcome>): Promise<void> {
    return this.storageTasks.runTask(async () => {
      const updates = this.getEntries().map(async (entry) => {
        const outcome = outcomes.get(entry.sequence);
        if (!outcome) return entry;
        const updatedEntry = { ...entry, outcome };
        const value = serializeStoredValue(updatedEntry);
        await this.storage.updateOutboxRecord(entry.sequence, value);
        this.serializedValues.set(updatedEntry, value);
        return updatedEntry;
      });
      this.store.setState({ entries: await Promise.all(updates) });
    });
  }

  deleteEntries(shouldDelete: (entry: OutboxEntry) => boolean): Promise<void> {
    return this.storageTasks.runTask(async () => {
      const deletedEntries = new Set(this.getEntries().filter(shouldDelete));
      if (deletedEntries.size === 0) return;
      await Promise.all([...deletedEntries].map(({ sequence }) => this.storage.deleteOutboxRecord(sequence)));
      this.store.setState({ entries: this.getEntries().filter((entry) => !deletedEntries.has(entry)) });
    });
  }

  private async readStoredEntries(): Promise<void> {
    const records = await this.storage.listOutboxRecords(this.userId);
    const knownEntries = new Map(this.getEntries().map((entry) => [entry.sequence, entry]));
    const entries = records.map(({ sequence, value }) => {
      const known = knownEntries.get(sequence);
      if (known && this.serializedValues.get(known) === value) return known;
      const entry = { ...parseStoredValue<OutboxEntry>(value), sequence };
      this.serializedValues.set(entry, value);
      return entry;
    });
    const isUnchanged =
      entries.length === knownEntries.size &&
      entries.every((entry) => knownEntries.get(entry.sequence) === entry);
    if (!isUnchanged) this.store.setState({ entries });
  }
}
