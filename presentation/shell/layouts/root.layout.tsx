import { Slot } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DeferredMount } from "@/presentation/theme/components/deferred-mount";
import { PortalHost } from "@/presentation/theme/components/portal";
import { TapShield } from "@/presentation/theme/components/tap-shield";
import { tw } from "@/presentation/theme/lib/tw";
import { AppToaster } from "../components/app-toaster";

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={tw`flex-1 overflow-hidden bg-canvas`}>
      <StatusBar style="dark" />
      <PortalHost>
        <Slot />
      </PortalHost>
      <TapShield />
      <DeferredMount>
        <AppToaster />
      </DeferredMount>
    </GestureHandlerRootView>
  );
}
