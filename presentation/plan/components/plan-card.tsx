import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getActivePlanId, RESTAURANT_LIMITS, type PlanId } from "@/core/auth/rules/plan";
import { useNow } from "@/presentation/shared/hooks/use-now";
import { useAccount } from "@/presentation/sync/context/session-context";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Icon } from "@/presentation/theme/components/icon";
import { Divider } from "@/presentation/theme/components/list-row";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";

const FEATURES_BY_PLAN = {
  free: ["allTools", "wholeTeam", "oneRestaurant"],
  pro: ["everythingInFree", "manyRestaurants"],
} as const;

export function PlanCard({ planId }: { planId: PlanId }): ReactElement {
  const { t } = useTranslation("restaurant");
  const isCurrent = getActivePlanId(useAccount()?.paidPlan ?? null, useNow()) === planId;
  const planName = t(`plan.${planId}.name`);
  return (
    <Card role="group" aria-label={planName} isSelected={isCurrent} style={tw`p-5`}>
      <View>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <AppText variant="display" role="heading">
            {planName}
          </AppText>
          {isCurrent && (
            <StatusPill tone="success" icon="checkmark-circle-outline" label={t("plan.current")} />
          )}
        </View>
        <AppText color="muted">{t(`plan.${planId}.summary`)}</AppText>
      </View>
      <Divider />
      {FEATURES_BY_PLAN[planId].map((feature) => (
        <View key={feature} style={tw`flex-row gap-3`}>
          <Icon name="checkmark" />
          <AppText style={tw`flex-1`}>
            {t(`plan.features.${feature}`, { limit: RESTAURANT_LIMITS[planId] })}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
