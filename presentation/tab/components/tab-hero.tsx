import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tabCollection, type Tab } from "@/core/orders/models/tab.model";
import { getTabStatus } from "@/core/orders/rules/tab-status";
import { getTabRefundsQuery } from "@/core/payments/queries/payment.queries";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useDocuments, useLiveDocument } from "@/presentation/sync/hooks/use-live-query";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";

export function TabHero({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const refunds = useDocuments(getTabRefundsQuery(tab.id));
  const refundedAmount = sumBy(refunds, ({ kind, amount }) => (kind === "sale" ? amount : 0));
  const { isPending } = useLiveDocument(tabCollection, tab.id);
  const isOnline = useIsOnline();
  const isOpen = tab.state === "open";
  const endedLabel = tab.invoiceNumber
    ? t("tab.billNumber", { number: tab.invoiceNumber })
    : t("totals.total");
  return (
    <View testID="tab-summary" style={tw`items-center gap-1`}>
      <HeroAmount
        label={isOpen ? t("tab.toPay") : endedLabel}
        amount={isOpen ? Math.max(0, tab.balance) : tab.total}
      />
      <View style={tw`flex-row flex-wrap justify-center gap-2`}>
        <StatusBadge status={getTabStatus(tab)} />
        {isPending && !isOnline && <StatusBadge status="queued" />}
        {refundedAmount > 0 && (
          <StatusPill
            tone="neutral"
            icon="arrow-undo-outline"
            label={t("details.refunded", { amount: formatMoney(refundedAmount) })}
          />
        )}
        {tab.needsReview && <StatusBadge status="needsReview" />}
      </View>
    </View>
  );
}
