import { useCallback } from "react";
import { RejectionError } from "@/core/common/rejection";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { saveDeviceSetting, type DeviceSettings } from "../store/device-settings.store";

type SaveSetting = <Key extends keyof DeviceSettings>(key: Key, value: DeviceSettings[Key]) => void;

/** Returns a function that applies a device setting at once, and shows an error if it cannot be stored. */
export function useSaveSetting(): SaveSetting {
  const { storage } = useSyncClient().environment;
  return useCallback<SaveSetting>(
    (key, value) => {
      saveDeviceSetting(storage, key, value).catch(() =>
        showErrorToast(new RejectionError("settings.saveFailed")),
      );
    },
    [storage],
  );
}
