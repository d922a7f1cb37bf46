import { sortBy, sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import type { Payment } from "@/core/payments/models/payment.model";
import { getTabPaymentsQuery } from "@/core/payments/queries/payment.queries";
import { getAppliedAmount } from "@/core/payments/rules/payment-amounts";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { usePermission, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { useUpiStatus } from "../hooks/use-upi-status";
import { METHOD_ICONS } from "../lib/payment-methods";
import { formatPaymentDetails, formatPaymentTitle } from "../lib/payment-text";
import { MoneyRow } from "./money-row";
import { PaymentActions } from "./payment-actions";

/** It keeps polling, so a guest who pays after the sheet was closed is recorded within seconds. */
function UpiWaitingBadge({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation("payments");
  useUpiStatus(paymentId);
  return <StatusPill tone="warning" icon="time-outline" label={t("upi.notReceived")} />;
}

export function PaymentList({ tab }: { tab: Tab }): ReactElement | null {
  const { t } = useTranslation("payments");
  const restaurant = useRestaurant();
  const canAdjust = usePermission("payments.adjust");
  const { documents, pendingIds } = useLiveQuery(getTabPaymentsQuery(tab.id));
  const payments = sortBy(documents, ["createdAt"]).filter(({ status }) => status !== "failed");
  const isOnline = useIsOnline();
  // Payments are not saved on the device, so offline only the tab's `paid` may account for some of them.
  const unlistedAmount = isOnline ? 0 : tab.paid - sumBy(payments, getAppliedAmount);
  if (payments.length === 0 && unlistedAmount <= 0) return null;

  const renderPayment = (payment: Payment): ReactElement => (
    <MoneyRow
      key={payment.id}
      testID="payment"
      icon={METHOD_ICONS[payment.method]}
      title={formatPaymentTitle(payment)}
      amount={payment.amount}
      details={formatPaymentDetails(payment, restaurant)}
    >
      {payment.status === "pending" && <UpiWaitingBadge paymentId={payment.id} />}
      {payment.needsReview && <StatusBadge status="needsReview" />}
      {pendingIds.has(payment.id) ? (
        <PendingBadge />
      ) : (
        canAdjust && <PaymentActions tab={tab} payment={payment} />
      )}
    </MoneyRow>
  );
  return (
    <Section title={t("tab.payments")}>
      <ListGroup>
        {unlistedAmount > 0 && (
          <MoneyRow
            testID="payment"
            icon="wallet-outline"
            title={t("tab.earlierPayments")}
            amount={unlistedAmount}
            details={t("tab.earlierPaymentsOffline")}
          />
        )}
        {payments.map(renderPayment)}
      </ListGroup>
    </Section>
  );
}
