import { openDatabaseAsync } from "expo-sqlite";
import type { DeviceStorage } from "@/core/sync/device-storage";
import { createSqliteStorage } from "./sqlite-storage";

export async function openDeviceStorage(): Promise<DeviceStorage> {
  return createSqliteStorage(await openDatabaseAsync("parosa.db"));
}
