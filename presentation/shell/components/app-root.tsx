import { Sen_400Regular } from "@expo-google-fonts/sen/400Regular";
import { Sen_500Medium } from "@expo-google-fonts/sen/500Medium";
import { Sen_700Bold } from "@expo-google-fonts/sen/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { systemClock } from "@/core/common/time";
import { SyncClient } from "@/core/sync/sync-client";
import { logBackgroundError } from "@/core/sync/sync-environment";
import { createId } from "@/helpers/adapters/create-id";
import { getHardwareId } from "@/helpers/adapters/hardware-id";
import { subscribeToNetwork } from "@/helpers/adapters/network";
import { openDeviceStorage } from "@/helpers/adapters/storage/open-storage";
import { i18n } from "@/helpers/i18n";
import { loadDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { AppContext, type AppServices } from "@/presentation/sync/context/app-context";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";

export interface AppRootProps {
  services: AppServices | { missingSettingNames: string[] };
  queryClient: QueryClient;
  children: ReactNode;
}

/** It must outlive the root component, which Android remounts, because it holds the one running sync client. */
export function createAppQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { networkMode: "always", retry: false } } });
}

async function startSyncClient({ backend }: AppServices): Promise<SyncClient> {
  const storage = await openDeviceStorage();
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

async function initializeApp(
  services: AppServices,
): Promise<{ services: AppServices; syncClient: SyncClient }> {
  const [syncClient] = await Promise.all([
    startSyncClient(services),
    loadAsync({ Sen_400Regular, Sen_500Medium, Sen_700Bold, ...Ionicons.font }).catch(logBackgroundError),
  ]);
  return { services, syncClient };
}

function AppLoader({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement | null {
  const { data, isPending, refetch } = useQuery({
    queryKey: ["initializeApp"],
    queryFn: () => initializeApp(services),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isPending) return null;
  if (data) return <AppContext value={data}>{children}</AppContext>;
  return (
    <EmptyState
      icon="save-outline"
      title={i18n.t("startup.failedTitle")}
      message={i18n.t("startup.failedMessage")}
    >
      <Button label={i18n.t("actions.retry")} onPress={() => refetch()} />
    </EmptyState>
  );
}

function MissingSettings({ names }: { names: string[] }): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  const message = i18n.t("startup.missingSettingsMessage", { names: names.join("\n") });
  return (
    <EmptyState icon="construct-outline" title={i18n.t("startup.missingSettingsTitle")} message={message} />
  );
}

export function AppRoot({ services, queryClient, children }: AppRootProps): ReactElement {
  if ("missingSettingNames" in services) return <MissingSettings names={services.missingSettingNames} />;
  return (
    <QueryClientProvider client={queryClient}>
      <AppLoader services={services}>{children}</AppLoader>
    </QueryClientProvider>
  );
}
