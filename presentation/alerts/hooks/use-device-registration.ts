import { useEffect } from "react";
import type { PushService } from "@/core/kitchen/models/push-service";
import { logBackgroundError } from "@/core/sync/sync-environment";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";

/** Writes this device's sound to `pushService` and to the server's registration. It retries on reconnect. */
export function useDeviceRegistration(pushService: PushService): void {
  const { pushRegistrations } = useSyncClient();
  const isOnline = useIsOnline();
  const sound = useDeviceSettings((settings) => settings.sound);

  useEffect(() => {
    pushService.setSound(sound);
    if (!isOnline) return;
    pushService
      .registerDevice()
      .then((pushToken) => pushRegistrations.saveRegistration({ pushToken, sound }))
      .catch(logBackgroundError);
  }, [isOnline, pushRegistrations, pushService, sound]);
}
