import { QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { i18n } from "@/helpers/i18n";
import { AppContext, type AppServices } from "@/presentation/sync/context/app-context";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { runAfterFrame } from "@/presentation/theme/lib/run-after-frame";
import { initializeApp } from "../lib/initialize-app";

export interface AppRootProps {
  services: AppServices | { missingSettingNames: string[] };
  queryClient: QueryClient;
  children: ReactNode;
}

/** It must outlive the root component, which Android remounts, because it holds the one running sync client. */
export function createAppQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { networkMode: "always", retry: false } } });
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
  useEffect(() => data && runAfterFrame(data.services.backend.connect), [data]);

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
