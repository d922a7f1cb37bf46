import { delay } from "es-toolkit";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";
import { FORMAT_VERSION } from "@/core/common/collection";
import type { DeviceStorage } from "@/core/sync/device-storage";
import { logBackgroundError } from "@/core/sync/sync-environment";

/** Options for zustand's `persist` middleware that keep a store in device storage under `key`. */
export function createPersistOptions<State>(storage: DeviceStorage, key: string): PersistOptions<State> {
  return {
    name: key,
    version: FORMAT_VERSION,
    storage: createJSONStorage(() => ({
      getItem: (name) => storage.getItem("AppState", name),
      setItem: async (name, value) => {
        // The change renders first.
        await delay(0);
        await storage.setItem("AppState", name, value).catch(logBackgroundError);
      },
      removeItem: (name) => storage.deleteItems("AppState", name),
    })),
  };
}
