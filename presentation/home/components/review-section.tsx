import { partition, sumBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { flaggedLinesQuery, flaggedTabsQuery } from "@/core/ledger/queries/review.queries";
import { paymentsNeedingReviewQuery } from "@/core/payments/queries/payment.queries";
import { getUnrefundedExcess } from "@/core/payments/rules/payment-amounts";
import { EmptyCard } from "@/presentation/reports/components/empty-card";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";

export function ReviewSection(): ReactElement | null {
  const { t } = useTranslation("home");
  const formatMoney = useFormatMoney();
  const payments = useLiveQuery(paymentsNeedingReviewQuery);
  const tabs = useLiveQuery(flaggedTabsQuery);
  const lines = useLiveQuery(flaggedLinesQuery);
  const results = [payments, tabs, lines];

  if (results.every(({ documents }) => documents.length === 0)) {
    if (results.some(({ status }) => status !== "ready")) return null;
    return <EmptyCard icon="checkmark-circle-outline" message={t("review.empty")} />;
  }
  const [unknownLines, offlineLines] = partition(
    lines.documents,
    ({ reviewFlag }) => reviewFlag === "unknownItem",
  );
  return (
    <Section title={t("review.title")} action={<StatusBadge status="needsReview" />}>
      <ListGroup>
        {payments.documents.length > 0 && (
          <ListRow
            icon="cash-outline"
            title={t("review.payments", { count: payments.documents.length })}
            subtitle={t("review.paymentsDetail", {
              amount: formatMoney(sumBy(payments.documents, getUnrefundedExcess)),
            })}
            onPress={() => router.navigate("/payment-review")}
          />
        )}
        {unknownLines.length > 0 && (
          <ListRow
            icon="bicycle-outline"
            title={t("review.unknownItems", { count: unknownLines.length })}
            onPress={() => router.navigate("/delivery")}
          />
        )}
        {tabs.documents.map((tab) => (
          <ListRow
            key={tab.id}
            icon="flag-outline"
            title={formatTabTitle(tab.type, tab.label)}
            subtitle={t("review.flaggedTab")}
            onPress={() => router.navigate(`/tab/${tab.id}`)}
          />
        ))}
        {offlineLines.map((line) => (
          <ListRow
            key={line.id}
            icon="cloud-offline-outline"
            title={formatTabTitle(line.tabType, line.tabLabel)}
            subtitle={t("review.acceptedOffline", { name: line.nameSnapshot })}
            onPress={() => router.navigate(`/tab/${line.tabId}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
