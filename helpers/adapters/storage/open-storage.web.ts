import { openDB } from "idb";
import { FORMAT_VERSION } from "@/core/common/collection";
import { STORAGE_TABLES, type DeviceStorage, type OutboxRecord } from "@/core/sync/device-storage";

const OUTBOX_STORE = "Outbox";

function getPrefixRange(keyPrefix: string): IDBKeyRange {
  return IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
}

export async function openDeviceStorage(): Promise<DeviceStorage> {
  const database = await openDB("parosa", FORMAT_VERSION, {
    upgrade: (newDatabase) => {
      for (const table of STORAGE_TABLES) newDatabase.createObjectStore(table, { keyPath: "key" });
      newDatabase
        .createObjectStore(OUTBOX_STORE, { keyPath: "sequence", autoIncrement: true })
        .createIndex("userId", "userId");
    },
  });
  const outboxChannel = new BroadcastChannel("parosa-outbox");

  return {
    getItem: async (table, key) => (await database.get(table, key))?.value ?? null,
    listItems: (table, keyPrefix) => database.getAll(table, getPrefixRange(keyPrefix)),
    setItem: async (table, key, value) => {
      await database.put(table, { key, value });
    },
    deleteItems: (table, keyPrefix) => database.delete(table, getPrefixRange(keyPrefix)),
    appendOutboxRecord: async (userId, value) => {
      const transaction = database.transaction(OUTBOX_STORE, "readwrite");
      const addition = transaction.store.add({ userId, value });
      // An implicit commit would wait for this thread, which is busy with the tap's frame.
      transaction.commit();
      const [sequence] = await Promise.all([addition, transaction.done]);
      outboxChannel.postMessage(null);
      return Number(sequence);
    },
    listOutboxRecords: async (userId) => {
      const records: OutboxRecord[] = await database.getAllFromIndex(OUTBOX_STORE, "userId", userId);
      return records.map(({ sequence, value }) => ({ sequence, value }));
    },
    updateOutboxRecord: async (sequence, value) => {
      const transaction = database.transaction(OUTBOX_STORE, "readwrite");
      const record = await transaction.store.get(sequence);
      await Promise.all([record && transaction.store.put({ ...record, value }), transaction.done]);
      outboxChannel.postMessage(null);
    },
    deleteOutboxRecord: async (sequence) => {
      await database.delete(OUTBOX_STORE, sequence);
      outboxChannel.postMessage(null);
    },
    subscribeToOutbox: (listener) => {
      outboxChannel.addEventListener("message", listener);
      return () => outboxChannel.removeEventListener("message", listener);
    },
  };
}
