import { Sen_400Regular } from "@expo-google-fonts/sen/400Regular";
import { Sen_500Medium } from "@expo-google-fonts/sen/500Medium";
import { Sen_700Bold } from "@expo-google-fonts/sen/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { systemClock } from "@/core/common/time";
import { readSavedUserId, SyncClient } from "@/core/sync/sync-client";
import { logBackgroundError } from "@/core/sync/sync-environment";
import { createId } from "@/helpers/adapters/create-id";
import { getHardwareId } from "@/helpers/adapters/hardware-id";
import { subscribeToNetwork } from "@/helpers/adapters/network";
import { openDeviceStorage } from "@/helpers/adapters/storage/open-storage";
import { loadDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import type { AppServices } from "@/presentation/sync/context/app-context";

/** `AppLoader` connects after the first frame, but an app in the background draws none. */
const MAX_CONNECT_DELAY_MS = 1500;

async function startSyncClient({ backend }: AppServices): Promise<SyncClient> {
  const storage = await openDeviceStorage();
  // With no saved session, the first screen depends on Firebase. Otherwise it is shown before Firebase loads.
  if (await readSavedUserId(storage)) setTimeout(backend.connect, MAX_CONNECT_DELAY_MS);
  else backend.connect();
  // The client starts last, so that a failure leaves none running for Retry to duplicate.
  await loadDeviceSettings(storage);
  return SyncClient.startClient({
    backend,
    storage,
    deviceClock: systemClock,
    createId,
    getHardwareId,
    subscribeToNetwork,
  });
}

export async function initializeApp(
  services: AppServices,
): Promise<{ services: AppServices; syncClient: SyncClient }> {
  const [syncClient] = await Promise.all([
    startSyncClient(services),
    loadAsync({ Sen_400Regular, Sen_500Medium, Sen_700Bold, ...Ionicons.font }).catch(logBackgroundError),
  ]);
  return { services, syncClient };
}
