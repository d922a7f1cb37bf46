import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import type { Refund } from "@/core/payments/models/refund.model";
import { getTabRefundsQuery } from "@/core/payments/queries/payment.queries";
import { CreditNoteSheet } from "@/presentation/bill/components/credit-note-sheet";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { Chip } from "@/presentation/theme/components/chip";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { MoneyRow } from "./money-row";

export function RefundList({ tab }: { tab: Tab }): ReactElement | null {
  const { t } = useTranslation("payments");
  const { timezone } = useRestaurant();
  const { documents: refunds, pendingIds } = useLiveQuery(getTabRefundsQuery(tab.id));
  const [selectedRefund, setSelectedRefund] = useState<Refund | null>(null);
  if (refunds.length === 0) return null;

  const renderRefund = (refund: Refund): ReactElement => (
    <MoneyRow
      key={refund.id}
      testID="refund"
      icon="arrow-undo-outline"
      title={t(`methods.${refund.method}`)}
      amount={-refund.amount}
      details={`${refund.actorName} · ${formatDateTime(refund.createdAt, timezone)}\n${refund.reason}`}
    >
      {pendingIds.has(refund.id) && <PendingBadge />}
      {refund.creditNoteNumber !== null && (
        <Chip
          label={t("refund.creditNote", { number: refund.creditNoteNumber })}
          onPress={() => setSelectedRefund(refund)}
          style={tw`max-w-full self-start`}
        />
      )}
    </MoneyRow>
  );
  return (
    <Section title={t("tab.refunds")}>
      <ListGroup>{sortBy(refunds, ["createdAt"]).map(renderRefund)}</ListGroup>
      {selectedRefund && <CreditNoteSheet refund={selectedRefund} onClose={() => setSelectedRefund(null)} />}
    </Section>
  );
}
