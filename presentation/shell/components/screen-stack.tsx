import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { COLORS } from "@/constants/theme";
import { ScreenContainer } from "./screen-container";

const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: COLORS.canvas },
  // On the web, a "card" sets `display: none` on the screen below it, whose lists then mount every item.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;

export function ScreenStack(): ReactElement {
  return (
    <Stack
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <ScreenContainer>{children}</ScreenContainer>}
    />
  );
}
