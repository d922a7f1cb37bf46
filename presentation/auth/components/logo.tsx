import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/presentation/theme/components/app-text";
import { tw } from "@/presentation/theme/lib/tw";

/** A serving dome on a tray, beside the name. */
export function Logo(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`h-12 w-12 items-center justify-center rounded-2xl bg-primary`}>
        <View style={tw`h-1.25 w-1.25 rounded-full bg-canvas`} />
        <View style={tw`h-3 w-6 rounded-t-xl bg-canvas`} />
        <View style={tw`mt-0.5 h-0.75 w-7.5 rounded-full bg-canvas`} />
      </View>
      <AppText variant="title" weight="bold">
        {t("appName")}
      </AppText>
    </View>
  );
}
