import type { ReactElement } from "react";
import { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { Toaster } from "sonner-native";
import { FONTS } from "@/constants/theme";

const TOAST_OPTIONS = {
  titleStyle: { fontFamily: FONTS.medium },
  descriptionStyle: { fontFamily: FONTS.regular },
};

export function AppToaster(): ReactElement {
  return (
    <Toaster
      animation={{ enter: FadeInUp, exit: FadeOutUp }}
      theme="light"
      position="top-center"
      duration={2500}
      toastOptions={TOAST_OPTIONS}
    />
  );
}
