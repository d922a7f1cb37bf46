import { useCameraPermissions, type PermissionStatus } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

interface CameraPermission {
  /** `null` until the first check has finished. */
  status: `${PermissionStatus}` | null;
  /** Resolves with whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

/** Checks again when the app becomes active, because the user may have changed it in the system settings. */
export function useCameraPermission({ requestsOnMount = false } = {}): CameraPermission {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: requestsOnMount,
  });
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);
  return {
    status: permission?.status ?? null,
    requestPermission: async () => (await requestPermission()).granted,
  };
}
