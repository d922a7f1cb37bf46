import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import { getTabStatus } from "@/core/orders/rules/tab-status";
import { HeroAmount } from "@/presentation/payments/components/hero-amount";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { tw } from "@/presentation/theme/lib/tw";

export function TabHero({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation("payments");
  const isOpen = tab.state === "open";
  return (
    <View testID="tab-summary" style={tw`items-center gap-1`}>
      <HeroAmount
        label={t(isOpen ? "tab.toPay" : "totals.total")}
        amount={isOpen ? Math.max(0, tab.balance) : tab.total}
      />
      <View style={tw`flex-row flex-wrap justify-center gap-2`}>
        <StatusBadge status={getTabStatus(tab)} />
        {tab.needsReview && <StatusBadge status="needsReview" />}
      </View>
    </View>
  );
}
