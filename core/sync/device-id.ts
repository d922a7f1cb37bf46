import { readStoredValue, writeStoredValue } from "./device-storage";
import type { SyncEnvironment } from "./sync-environment";

const DEVICE_ID_KEY = "deviceId";
const HARDWARE_ID_KEY = "hardwareId";

/**
 * Storage that was restored onto other hardware gets a new id. Two devices with one id would share a
 * sender cursor, and each would take the other's sequences as confirmation of its own commands.
 */
export async function loadDeviceId({ storage, createId, getHardwareId }: SyncEnvironment): Promise<string> {
  const [savedDeviceId, savedHardwareId, hardwareId] = await Promise.all([
    readStoredValue<string>(storage, "AppState", DEVICE_ID_KEY),
    readStoredValue<string>(storage, "AppState", HARDWARE_ID_KEY),
    getHardwareId(),
  ]);
  const hasNewHardwareId = hardwareId !== null && hardwareId !== savedHardwareId;
  const isRestored = hasNewHardwareId && savedHardwareId !== null;
  const deviceId = savedDeviceId && !isRestored ? savedDeviceId : createId();
  if (deviceId !== savedDeviceId) await writeStoredValue(storage, "AppState", DEVICE_ID_KEY, deviceId);
  if (hasNewHardwareId) await writeStoredValue(storage, "AppState", HARDWARE_ID_KEY, hardwareId);
  return deviceId;
}
