import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import type { CashMovement, Shift } from "@/core/ledger/models/shift.model";
import { calculateExpectedCash, calculateVariance } from "@/core/ledger/rules/shift-cash";
import { AmountList } from "@/presentation/reports/components/amount-list";
import { MethodsSection } from "@/presentation/reports/components/methods-section";
import { listAdjustmentRows } from "@/presentation/reports/lib/amount-rows";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime } from "@/presentation/shared/lib/format-time";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Divider, ListGroup } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { ValueRow } from "@/presentation/theme/components/value-row";
import { WrappingRow } from "@/presentation/theme/components/wrapping-row";
import { tw } from "@/presentation/theme/lib/tw";
import { getSignedAmount, listCashRows } from "../lib/shift-rows";
import { VariancePill } from "./variance-pill";

interface CashDrawerCardProps {
  shift: Shift;
  /** Adds the count and its variance. */
  cashCounted?: number;
  children?: ReactNode;
}

export function CashDrawerCard({ shift, cashCounted, children }: CashDrawerCardProps): ReactElement {
  const { t } = useTranslation("shifts");
  const formatMoney = useFormatMoney();
  const cashExpected = calculateExpectedCash(shift);
  return (
    <Card>
      <AmountList rows={listCashRows(shift)} />
      <Divider />
      <ValueRow
        isEmphasized
        testID="expected-cash"
        label={t("cash.expected")}
        value={formatMoney(cashExpected)}
      />
      {cashCounted !== undefined && (
        <>
          <ValueRow label={t("cash.counted")} value={formatMoney(cashCounted)} />
          <View accessible style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
            <AppText color="muted">{t("cash.variance")}</AppText>
            <VariancePill variance={calculateVariance({ cashCounted, cashExpected })} />
          </View>
        </>
      )}
      {children}
    </Card>
  );
}

export function CashMovementsSection({ movements }: { movements: CashMovement[] }): ReactElement | null {
  const { t } = useTranslation("shifts");
  const { timezone } = useRestaurant();
  const formatMoney = useFormatMoney();
  if (movements.length === 0) return null;
  return (
    <Section title={t("movement.title")}>
      <ListGroup>
        {movements.map((movement) => (
          <View key={movement.id} accessible style={tw`px-4 py-3`}>
            <WrappingRow
              trailing={<AppText weight="medium">{formatMoney(getSignedAmount(movement))}</AppText>}
            >
              <AppText weight="medium">{movement.reason}</AppText>
              <AppText variant="secondary" color="muted">
                {[
                  t(`movement.${movement.kind}`),
                  formatClockTime(movement.createdAt, timezone),
                  movement.actorName,
                ].join(" · ")}
              </AppText>
            </WrappingRow>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

export function ShiftSalesSections({ totals }: { totals: SalesTotals }): ReactElement {
  const { t } = useTranslation("reports");
  const formatMoney = useFormatMoney();
  return (
    <>
      <Section title={t("sections.sales")}>
        <Card>
          <ValueRow isEmphasized label={t("figures.revenue")} value={formatMoney(totals.revenue)} />
          <ValueRow label={t("figures.orders")} value={String(totals.orders)} />
          <ValueRow label={t("figures.tax")} value={formatMoney(totals.tax)} />
          <Divider />
          <AmountList rows={listAdjustmentRows(totals)} />
        </Card>
      </Section>
      <MethodsSection totals={totals} />
    </>
  );
}
