import { partition, sumBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { flaggedLinesQuery, flaggedTabsQuery } from "@/core/ledger/queries/review.queries";
import { paymentsNeedingReviewQuery } from "@/core/payments/queries/payment.queries";
import { getUnrefundedExcess } from "@/core/payments/rules/payment-amounts";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import type { Query } from "@/core/common/query";
import { useLiveQueries } from "@/presentation/sync/hooks/use-live-queries";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { EmptyCard } from "@/presentation/theme/components/empty-card";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";

const REVIEW_QUERIES: Query[] = [paymentsNeedingReviewQuery, flaggedTabsQuery, flaggedLinesQuery];

/** Renders only when every review query has loaded and is empty. */
export function EmptyReviewCard(): ReactElement | null {
  const { t } = useTranslation("home");
  const isEmpty = useLiveQueries(REVIEW_QUERIES).every(
    ({ status, documents }) => status === "ready" && documents.length === 0,
  );
  return isEmpty ? <EmptyCard icon="checkmark-circle-outline" message={t("review.empty")} /> : null;
}

export function ReviewSection(): ReactElement | null {
  const { t } = useTranslation("home");
  const formatMoney = useFormatMoney();
  const payments = useDocuments(paymentsNeedingReviewQuery);
  const tabs = useDocuments(flaggedTabsQuery);
  const lines = useDocuments(flaggedLinesQuery);
  if (payments.length + tabs.length + lines.length === 0) return null;

  const [unknownLines, offlineLines] = partition(lines, ({ reviewFlag }) => reviewFlag === "unknownItem");
  return (
    <Section title={t("review.title")} action={<StatusBadge status="needsReview" />}>
      <ListGroup>
        {payments.length > 0 && (
          <ListRow
            icon="cash-outline"
            title={t("review.payments", { count: payments.length })}
            subtitle={t("review.paymentsDetail", {
              amount: formatMoney(sumBy(payments, getUnrefundedExcess)),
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
        {tabs.map((tab) => (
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
