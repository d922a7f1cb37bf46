import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import { HeroAmount } from "@/presentation/payments/components/hero-amount";
import { StatusBadge, type Status } from "@/presentation/shared/components/status-badge";
import { tw } from "@/presentation/theme/lib/tw";

function getPaymentStatus({ state, paid, balance }: Tab): Status {
  if (state === "voided") return "voided";
  if (balance > 0) return paid > 0 ? "partPaid" : "unpaid";
  return state === "open" ? "open" : "paid";
}

export function TabHero({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation("payments");
  const isOpen = tab.state === "open";
  return (
    <View testID="tab-summary" style={tw`items-center gap-1`}>
      <HeroAmount
        label={t(isOpen ? "tab.toPay" : "totals.total")}
        amount={isOpen ? tab.balance : tab.total}
      />
      <View style={tw`flex-row flex-wrap justify-center gap-2`}>
        <StatusBadge status={getPaymentStatus(tab)} />
        {tab.needsReview && <StatusBadge status="needsReview" />}
      </View>
    </View>
  );
}
