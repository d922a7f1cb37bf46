import { FORMAT_VERSION } from "@/core/common/collection";
import type { Unsubscribe } from "./backend";

export const STORAGE_TABLES = ["AppState", "SavedQuery", "DeviceSetting"] as const;
export type StorageTable = (typeof STORAGE_TABLES)[number];

export interface OutboxRecord {
  sequence: number;
  value: string;
}

/** Durable storage: SQLite on phones and IndexedDB in browsers. A write has been committed when it resolves. */
export interface DeviceStorage {
  getItem(table: StorageTable, key: string): Promise<string | null>;
  listItems(table: StorageTable, keyPrefix: string): Promise<{ key: string; value: string }[]>;
  setItem(table: StorageTable, key: string, value: string): Promise<void>;
  deleteItems(table: StorageTable, keyPrefix: string): Promise<void>;

  /** Returns the record's sequence, which is greater than every sequence returned before. */
  appendOutboxRecord(userId: string, value: string): Promise<number>;
  /** In ascending order of sequence. */
  listOutboxRecords(userId: string): Promise<OutboxRecord[]>;
  /** Does nothing if the record has been deleted. */
  updateOutboxRecord(sequence: number, value: string): Promise<void>;
  deleteOutboxRecord(sequence: number): Promise<void>;
  /** Fires when another instance of the app, such as a second browser tab, changes the outbox. */
  subscribeToOutbox(listener: () => void): Unsubscribe;
}

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export function parseStoredValue<T>(serialized: string): T {
  return (JSON.parse(serialized) as { value: T }).value;
}

export async function readStoredValue<T>(
  storage: DeviceStorage,
  table: StorageTable,
  key: string,
): Promise<T | null> {
  const serialized = await storage.getItem(table, key);
  return serialized === null ? null : parseStoredValue<T>(serialized);
}

export function writeStoredValue(
  storage: DeviceStorage,
  table: StorageTable,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(table, key, serializeStoredValue(value));
}
