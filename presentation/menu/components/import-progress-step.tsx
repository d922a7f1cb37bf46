import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen } from "@/presentation/shared/components/screen";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { tw } from "@/presentation/theme/lib/tw";
import type { ImportProgress } from "../hooks/use-menu-import";

export function ImportProgressStep({ savedCount, totalCount }: ImportProgress): ReactElement {
  const { t } = useTranslation("menu");
  return (
    <Screen title={t("import.title")}>
      <EmptyState
        icon="cloud-upload-outline"
        title={t("import.progress", { savedCount, totalCount })}
        message={t("import.progressHint")}
      >
        <View
          accessible
          role="progressbar"
          aria-label={t("import.title")}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={savedCount}
          style={tw`h-2 w-full max-w-90 overflow-hidden rounded-full bg-outline`}
        >
          <View style={[tw`h-2 rounded-full bg-primary`, { width: `${(100 * savedCount) / totalCount}%` }]} />
        </View>
      </EmptyState>
    </Screen>
  );
}
