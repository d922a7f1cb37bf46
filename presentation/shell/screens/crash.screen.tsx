import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { tw } from "@/presentation/theme/lib/tw";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const navigateToStart = (): void => {
    router.replace("/");
    void retry();
  };
  return (
    <View style={tw`flex-1 bg-canvas`}>
      <EmptyState icon="bandage-outline" title={t("crash.title")} message={t("crash.message")}>
        <Button label={t("crash.goToStart")} onPress={navigateToStart} />
        <Button variant="text" label={t("actions.retry")} onPress={retry} />
      </EmptyState>
    </View>
  );
}
