import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon } from "@/presentation/theme/components/icon";
import { tw } from "@/presentation/theme/lib/tw";

export function ConnectionAlert({ disconnectedSince }: { disconnectedSince: number }): ReactElement {
  const { t } = useTranslation("kitchen");
  const { timezone } = useRestaurant();
  return (
    <View role="alert" style={tw`mx-4 mb-1 flex-row items-center gap-4 rounded-3xl bg-danger px-4 py-3`}>
      <Icon name="cloud-offline" size={40} color="inverse" />
      <View style={tw`flex-1`}>
        <AppText variant="title" weight="bold" color="inverse">
          {t("connection.title")}
        </AppText>
        <AppText color="inverse">
          {t("connection.message", { time: formatClockTime(disconnectedSince, timezone) })}
        </AppText>
      </View>
    </View>
  );
}
