import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { COLORS } from "@/constants/theme";
import type { Account } from "@/core/auth/models/account.model";
import { syncAccountProcedure } from "@/core/auth/procedures/auth.procedures";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { ProfileCard } from "@/presentation/team/components/profile-card";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";

export function RestaurantPicker({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(["restaurant", "team", "common"]);
  const callSyncAccount = useProcedure(syncAccountProcedure);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { runAction: selectRestaurant, error } = useAsyncAction((restaurantId: string) => {
    setSelectedId(restaurantId);
    return callSyncAccount({ restaurantId });
  });
  return (
    <View style={tw`gap-2`}>
      <ErrorNotice error={error} />
      {sortBy(account.memberships, ["restaurantName"]).map(({ restaurantId, restaurantName, role }) => {
        const isCurrent = restaurantId === account.currentRestaurantId;
        const isOpening = restaurantId === selectedId && !error;
        return (
          <ProfileCard
            key={restaurantId}
            name={restaurantName}
            caption={t(`team:roles.${role}.name`)}
            isHighlighted={isCurrent}
            trailing={
              isCurrent ? (
                <StatusPill tone="success" icon="checkmark-circle-outline" label={t("switcher.current")} />
              ) : (
                isOpening && (
                  <ActivityIndicator color={COLORS.primary} aria-label={t("common:states.loading")} />
                )
              )
            }
            onPress={isCurrent ? undefined : () => selectRestaurant(restaurantId)}
          />
        );
      })}
    </View>
  );
}
