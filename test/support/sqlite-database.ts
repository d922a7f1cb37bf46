import { Database } from "node-sqlite3-wasm";
import type { SqliteDatabase } from "@/helpers/adapters/storage/sqlite-storage";

/** A real SQLite database behind expo-sqlite's method names. Without `file`, it lives in memory. */
export function openSqliteDatabase(file?: string): SqliteDatabase & { closeAsync(): Promise<void> } {
  const database = new Database(file);
  // The WebAssembly build has no shared memory, so WAL mode needs an exclusive lock.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => ({
      lastInsertRowId: Number(database.run(sql, parameters).lastInsertRowid),
    }),
    getAllAsync: async <Row>(sql: string, parameters: (string | number)[]) =>
      database.all(sql, parameters) as Row[],
    closeAsync: async () => database.close(),
  };
}
