import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { AppRoot, createAppQueryClient, type AppRootProps } from "@/presentation/shell/components/app-root";

const routeContext = require.context("./app");

/** Both entry points call this. They differ only in the services that they pass. */
export function startApp(services: AppRootProps["services"]): void {
  void preventAutoHideAsync();
  const queryClient = createAppQueryClient();
  registerRootComponent(function App(): ReactElement {
    return (
      <AppRoot services={services} queryClient={queryClient}>
        <ExpoRoot context={routeContext} />
      </AppRoot>
    );
  });
}
