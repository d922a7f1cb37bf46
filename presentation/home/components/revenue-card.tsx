import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatMinuteOfDay } from "@/core/common/time";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { getLastWeekTotalsQuery } from "@/core/ledger/queries/report.queries";
import { calculatePercentChange, sumRevenueThroughHour } from "@/core/ledger/rules/report-figures";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { useFormatMoney, useGetLocalTime, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatLocalDate } from "@/presentation/shared/lib/format-time";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { EmptyCard } from "@/presentation/theme/components/empty-card";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";

function TrendPill({ percentChange, weekday }: { percentChange: number; weekday: string }): ReactElement {
  const { t } = useTranslation("home");
  const params = { percent: Math.abs(percentChange), weekday };
  if (percentChange > 0)
    return <StatusPill tone="success" icon="trending-up" label={t("revenue.up", params)} />;
  if (percentChange < 0)
    return <StatusPill tone="warning" icon="trending-down" label={t("revenue.down", params)} />;
  return <StatusPill tone="neutral" icon="remove" label={t("revenue.level", params)} />;
}

/** Compares `revenue` with the same weekday last week, up to the end of the current hour, if that day had service. */
function LastWeekComparison({ today, revenue }: { today: string; revenue: number }): ReactElement | null {
  const { t } = useTranslation("home");
  const { dayEndHour } = useRestaurant();
  const getLocalTime = useGetLocalTime();
  const formatMoney = useFormatMoney();
  const hour = useClockValue((now) => getLocalTime(now).hour());
  const totals = useDocuments(getLastWeekTotalsQuery(today))[0]?.totals;
  if (!totals) return null;

  const baseline = sumRevenueThroughHour(totals, hour, dayEndHour);
  const percentChange = calculatePercentChange(revenue, baseline);
  const weekday = formatLocalDate(today, "dddd");
  const params = {
    weekday,
    amount: formatMoney(baseline),
    time: formatMinuteOfDay((hour + 1) * 60),
    total: formatMoney(totals.revenue),
  };
  return (
    <>
      {percentChange !== null && <TrendPill percentChange={percentChange} weekday={weekday} />}
      <AppText variant="small" color="muted" style={tw`text-center`}>
        {t(baseline === totals.revenue ? "revenue.wholeDayBaseline" : "revenue.baseline", params)}
      </AppText>
    </>
  );
}

/** `totals` is `null` until today's figures have loaded. */
export function RevenueCard({ today, totals }: { today: string; totals: SalesTotals | null }): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const isOnline = useIsOnline();
  if (!totals && !isOnline)
    return <EmptyCard icon="cloud-offline-outline" message={t("revenue.unavailable")} />;
  if (!totals)
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("common:states.loading")}
        style={tw`h-44 rounded-3xl bg-surface`}
      />
    );
  return (
    <Card
      testID="home-revenue"
      style={tw`min-h-44 items-center justify-center gap-2 px-2`}
      onPress={() => router.navigate("/reports?range=today")}
    >
      <HeroAmount label={t("revenue.title")} amount={totals.revenue} />
      <LastWeekComparison today={today} revenue={totals.revenue} />
    </Card>
  );
}
