import { Slot } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { Toaster } from "sonner-native";
import { FONTS } from "@/constants/theme";
import { DeferredMount } from "@/presentation/theme/components/deferred-mount";
import { PortalHost } from "@/presentation/theme/components/portal";
import { tw } from "@/presentation/theme/lib/tw";

const TOAST_ANIMATION = { enter: FadeInUp, exit: FadeOutUp };
const TOAST_OPTIONS = {
  titleStyle: { fontFamily: FONTS.medium },
  descriptionStyle: { fontFamily: FONTS.regular },
};

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-canvas`}>
      <StatusBar style="dark" />
      <PortalHost>
        <Slot />
      </PortalHost>
      <DeferredMount>
        <Toaster
          animation={TOAST_ANIMATION}
          theme="light"
          position="top-center"
          duration={2500}
          toastOptions={TOAST_OPTIONS}
        />
      </DeferredMount>
    </GestureHandlerRootView>
  );
}
