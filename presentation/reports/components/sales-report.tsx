import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { countDays, type DateRange } from "@/core/common/date-range";
import { calculateAverageBill, listTopDishes } from "@/core/ledger/rules/report-figures";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { listAdjustmentRows } from "../lib/amount-rows";
import { createDailySeries, createHourlySeries, createMonthlySeries } from "../lib/revenue-series";
import { AmountList } from "./amount-list";
import { MethodsSection } from "./methods-section";
import { RevenueChartSection } from "./revenue-chart-section";
import { SourceSection } from "./source-section";
import { StaffSection } from "./staff-section";
import { StatTiles } from "./stat-tiles";
import { TopDishesCard } from "./top-dishes-card";

const TOP_DISH_COUNT = 10;
/** A longer range charts months instead. */
const MAX_CHARTED_DAYS = 62;

interface SalesReportProps {
  totals: SalesTotals;
  range: DateRange;
}

export function SalesOverview({ totals }: { totals: SalesTotals }): ReactElement {
  const { t } = useTranslation("reports");
  const formatMoney = useFormatMoney();
  return (
    <>
      <View style={tw`items-center gap-2 py-2`}>
        <View testID="report-revenue">
          <HeroAmount label={t("figures.revenue")} amount={totals.revenue} />
        </View>
        <AppText variant="small" color="muted" style={tw`max-w-75 text-center`}>
          {t("revenueDefinition")}
        </AppText>
      </View>
      <StatTiles
        tiles={[
          {
            icon: "receipt-outline",
            label: t("figures.orders"),
            value: String(totals.orders),
            testID: "report-orders",
          },
          {
            icon: "calculator-outline",
            label: t("figures.averageBill"),
            value: formatMoney(calculateAverageBill(totals)),
          },
          { icon: "people-outline", label: t("figures.covers"), value: String(totals.covers) },
          {
            icon: "document-text-outline",
            label: t("figures.tax"),
            value: formatMoney(totals.tax),
            testID: "report-tax",
          },
        ]}
      />
    </>
  );
}

export function SalesBreakdowns({ totals, range }: SalesReportProps): ReactElement {
  const { t } = useTranslation("reports");
  const { dayEndHour } = useRestaurant();
  const dayCount = countDays(range);
  const dishes = listTopDishes(totals, TOP_DISH_COUNT);
  return (
    <>
      {dayCount > 1 && dayCount <= MAX_CHARTED_DAYS && (
        <RevenueChartSection title={t("sections.byDay")} points={createDailySeries(totals, range)} />
      )}
      {dayCount > MAX_CHARTED_DAYS && (
        <RevenueChartSection title={t("sections.byMonth")} points={createMonthlySeries(totals, range)} />
      )}
      <RevenueChartSection title={t("sections.byHour")} points={createHourlySeries(totals, dayEndHour)} />
      <SourceSection totals={totals} />
      {dishes.length > 0 && (
        <Section title={t("sections.topDishes")}>
          <TopDishesCard dishes={dishes} />
        </Section>
      )}
      <MethodsSection totals={totals} />
      <Section title={t("sections.adjustments")}>
        <Card>
          <AmountList rows={listAdjustmentRows(totals)} />
        </Card>
      </Section>
      <StaffSection totals={totals} />
    </>
  );
}
