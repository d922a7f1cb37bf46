import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Payment } from "@/core/payments/models/payment.model";
import { paymentsNeedingReviewQuery } from "@/core/payments/queries/payment.queries";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ApplyPaymentSheet } from "../components/apply-payment-sheet";
import { ExcessRefundSheet } from "../components/excess-refund-sheet";
import { ReviewCard } from "../components/review-card";

export function PaymentReviewScreen(): ReactElement {
  const { t } = useTranslation("payments");
  const { documents, status } = useLiveQuery(paymentsNeedingReviewQuery);
  const [sheet, setSheet] = useState<{ kind: "apply" | "refund"; payment: Payment } | null>(null);
  const closeSheet = (): void => setSheet(null);
  const renderPayment = (payment: Payment): ReactElement => (
    <ReviewCard
      payment={payment}
      onApply={() => setSheet({ kind: "apply", payment })}
      onRefund={() => setSheet({ kind: "refund", payment })}
    />
  );
  return (
    <Screen layout="list" title={t("review.title")}>
      {status === "ready" ? (
        <CardList
          items={sortBy(documents, ["createdAt"])}
          renderItem={renderPayment}
          emptyState={
            <EmptyState
              icon="checkmark-done-circle-outline"
              title={t("review.emptyTitle")}
              message={t("review.emptyMessage")}
            />
          }
        />
      ) : (
        <QueryFallback status={status} itemHeight={180} />
      )}
      {sheet?.kind === "apply" && <ApplyPaymentSheet payment={sheet.payment} onClose={closeSheet} />}
      {sheet?.kind === "refund" && <ExcessRefundSheet payment={sheet.payment} onClose={closeSheet} />}
    </Screen>
  );
}
