import "fake-indexeddb/auto";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { IDBFactory } from "fake-indexeddb";
import { beforeEach, describe, expect, test } from "vitest";
import type { DeviceStorage } from "@/core/sync/device-storage";
import { openDeviceStorage } from "@/helpers/adapters/storage/open-storage.web";
import { createSqliteStorage } from "@/helpers/adapters/storage/sqlite-storage";
import { openSqliteDatabase } from "../../support/sqlite-database";

/** Each factory creates an empty database and returns a function that opens or reopens it. */
const STORAGE_FACTORIES = {
  SQLite: () => {
    const file = path.join(mkdtempSync(path.join(tmpdir(), "parosa-storage-")), "parosa.db");
    let database: ReturnType<typeof openSqliteDatabase> | undefined;
    return async () => {
      await database?.closeAsync();
      database = openSqliteDatabase(file);
      return createSqliteStorage(database);
    };
  },
  IndexedDB: () => {
    globalThis.indexedDB = new IDBFactory();
    return openDeviceStorage;
  },
};

describe.each(Object.entries(STORAGE_FACTORIES))("%s storage", (_name, createDatabase) => {
  let openStorage: () => Promise<DeviceStorage>;
  let storage: DeviceStorage;

  beforeEach(async () => {
    openStorage = createDatabase();
    storage = await openStorage();
  });

  test("a missing key reads as null", async () => {
    expect(await storage.getItem("AppState", "missing")).toBeNull();
  });

  test("the last value written survives reopening", async () => {
    await storage.setItem("DeviceSetting", "sound", "old");
    await storage.setItem("DeviceSetting", "sound", "घंटी 🔔 '\"");
    expect(await (await openStorage()).getItem("DeviceSetting", "sound")).toBe("घंटी 🔔 '\"");
  });

  test("tables do not share keys", async () => {
    await storage.setItem("AppState", "key", "value");
    expect(await storage.getItem("SavedQuery", "key")).toBeNull();
  });

  test("a key prefix is literal and case-sensitive", async () => {
    for (const key of ["a_/1", "ab/1", "A_/1", "x/a_/"]) await storage.setItem("SavedQuery", key, "value");
    expect(await storage.listItems("SavedQuery", "a_/")).toEqual([{ key: "a_/1", value: "value" }]);
  });

  test("deleting by prefix keeps other keys", async () => {
    for (const key of ["user1/a", "user1/b", "user2/a"]) await storage.setItem("SavedQuery", key, "value");
    await storage.deleteItems("SavedQuery", "user1/");
    expect(await storage.listItems("SavedQuery", "")).toEqual([{ key: "user2/a", value: "value" }]);
  });

  test("outbox records survive reopening, in order", async () => {
    await Promise.all(["first", "second", "third"].map((value) => storage.appendOutboxRecord("user", value)));
    const records = await (await openStorage()).listOutboxRecords("user");
    expect(records.map(({ value }) => value)).toEqual(["first", "second", "third"]);
  });

  test("a user's outbox excludes other users' records", async () => {
    await storage.appendOutboxRecord("other", "value");
    expect(await storage.listOutboxRecords("user")).toEqual([]);
  });

  test("a sequence is not reused after its record is deleted", async () => {
    const sequence = await storage.appendOutboxRecord("user", "value");
    await storage.deleteOutboxRecord(sequence);
    expect(await (await openStorage()).appendOutboxRecord("user", "value")).toBeGreaterThan(sequence);
  });

  test("an update replaces a record's value", async () => {
    const sequence = await storage.appendOutboxRecord("user", "old");
    await storage.updateOutboxRecord(sequence, "new");
    expect(await storage.listOutboxRecords("user")).toEqual([{ sequence, value: "new" }]);
  });

  test("an update does not restore a deleted record", async () => {
    const sequence = await storage.appendOutboxRecord("user", "old");
    await storage.deleteOutboxRecord(sequence);
    await storage.updateOutboxRecord(sequence, "new");
    expect(await storage.listOutboxRecords("user")).toEqual([]);
  });
});
