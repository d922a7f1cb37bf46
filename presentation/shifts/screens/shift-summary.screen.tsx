import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Shift } from "@/core/ledger/models/shift.model";
import { getClosedShiftQuery } from "@/core/ledger/queries/shift.queries";
import { usePrinter } from "@/presentation/printing/hooks/use-printer";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { Button } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { Notice } from "@/presentation/theme/components/notice";
import { Section } from "@/presentation/theme/components/section";
import { ValueRow } from "@/presentation/theme/components/value-row";
import { tw } from "@/presentation/theme/lib/tw";
import { CashDrawerCard, CashMovementsSection, ShiftSalesSections } from "../components/shift-sections";
import { renderShiftSummary } from "../lib/shift-markup";

function SummaryActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation("shifts");
  const restaurant = useRestaurant();
  const printer = usePrinter();
  const printAction = useAsyncAction(() => printer.printMarkup(renderShiftSummary(shift, restaurant)));
  const shareAction = useAsyncAction(() => printer.shareMarkup(renderShiftSummary(shift, restaurant)));
  return (
    <>
      <ErrorNotice error={printAction.error ?? shareAction.error} />
      <View style={tw`flex-row gap-3`}>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t("summary.share")}
          isLoading={shareAction.isPending}
          style={tw`flex-1`}
          onPress={() => shareAction.runAction()}
        />
        <Button
          icon="print-outline"
          label={t("summary.print")}
          isLoading={printAction.isPending}
          style={tw`flex-1`}
          onPress={() => printAction.runAction()}
        />
      </View>
    </>
  );
}

function ClosedShiftDetails({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation(["shifts", "reports"]);
  const { timezone } = useRestaurant();
  return (
    <>
      <HeroAmount label={t("reports:figures.revenue")} amount={shift.totals.revenue} />
      {shift.forceCloseReason !== null && (
        <Notice tone="warning" message={t("summary.forceClosed", { reason: shift.forceCloseReason })} />
      )}
      <Card>
        <ValueRow label={t("summary.opened")} value={formatDateTime(shift.openedAt, timezone)} />
        {shift.closedAt !== null && (
          <ValueRow label={t("summary.closed")} value={formatDateTime(shift.closedAt, timezone)} />
        )}
      </Card>
      <Section title={t("cash.title")}>
        <CashDrawerCard shift={shift} cashCounted={shift.cashCounted} />
      </Section>
      <CashMovementsSection movements={shift.cashMovements} />
      <ShiftSalesSections totals={shift.totals} />
    </>
  );
}

export function ShiftSummaryScreen({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation("shifts");
  const { documents, status } = useLiveQuery(getClosedShiftQuery(shiftId));
  const [shift] = documents;
  if (shift) {
    return (
      <Screen
        title={t("summary.title")}
        subtitle={`${t("summary.closedBy")}: ${shift.closedByName}`}
        footer={<SummaryActions shift={shift} />}
      >
        <ClosedShiftDetails shift={shift} />
      </Screen>
    );
  }
  return (
    <Screen title={t("summary.title")}>
      {status === "ready" ? (
        <EmptyState
          icon="time-outline"
          title={t("summary.missingTitle")}
          message={t("summary.missingMessage")}
        />
      ) : (
        <QueryFallback status={status} />
      )}
    </Screen>
  );
}
