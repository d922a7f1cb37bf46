import { FORMAT_VERSION } from "@/core/common/collection";
import { STORAGE_TABLES, type DeviceStorage, type OutboxRecord } from "@/core/sync/device-storage";

type SqlParameters = (string | number)[];

/** The subset of expo-sqlite's `SQLiteDatabase` that the storage uses. */
export interface SqliteDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<{ lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
}

const SCHEMA_SQL = [
  "PRAGMA journal_mode = WAL",
  "PRAGMA synchronous = FULL",
  ...STORAGE_TABLES.map(
    (table) => `CREATE TABLE IF NOT EXISTS ${table} (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,
  ),
  "CREATE TABLE IF NOT EXISTS Outbox (sequence INTEGER PRIMARY KEY AUTOINCREMENT, userId TEXT NOT NULL, value TEXT NOT NULL)",
  `PRAGMA user_version = ${FORMAT_VERSION}`,
].join(";\n");

export async function createSqliteStorage(database: SqliteDatabase): Promise<DeviceStorage> {
  await database.execAsync(SCHEMA_SQL);
  const runStatement = async (sql: string, parameters: SqlParameters): Promise<void> => {
    await database.runAsync(sql, parameters);
  };
  return {
    getItem: async (table, key) => {
      const [row] = await database.getAllAsync<{ value: string }>(
        `SELECT value FROM ${table} WHERE key = ?`,
        [key],
      );
      return row?.value ?? null;
    },
    listItems: (table, keyPrefix) =>
      database.getAllAsync(`SELECT key, value FROM ${table} WHERE instr(key, ?) = 1 ORDER BY key`, [
        keyPrefix,
      ]),
    setItem: (table, key, value) =>
      runStatement(`REPLACE INTO ${table} (key, value) VALUES (?, ?)`, [key, value]),
    deleteItems: (table, keyPrefix) =>
      runStatement(`DELETE FROM ${table} WHERE instr(key, ?) = 1`, [keyPrefix]),
    appendOutboxRecord: async (userId, value) =>
      (await database.runAsync("INSERT INTO Outbox (userId, value) VALUES (?, ?)", [userId, value]))
        .lastInsertRowId,
    listOutboxRecords: (userId) =>
      database.getAllAsync<OutboxRecord>(
        "SELECT sequence, value FROM Outbox WHERE userId = ? ORDER BY sequence",
        [userId],
      ),
    updateOutboxRecord: (sequence, value) =>
      runStatement("UPDATE Outbox SET value = ? WHERE sequence = ?", [value, sequence]),
    deleteOutboxRecord: (sequence) => runStatement("DELETE FROM Outbox WHERE sequence = ?", [sequence]),
    // A phone runs one instance of the app, so there is no external writer.
    subscribeToOutbox: () => () => undefined,
  };
}
