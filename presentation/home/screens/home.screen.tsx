import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EMPTY_TOTALS } from "@/core/ledger/models/sales-totals.model";
import { getTodayTotalsQuery } from "@/core/ledger/queries/report.queries";
import { listTopDishes } from "@/core/ledger/rules/report-figures";
import { TopDishesCard } from "@/presentation/reports/components/top-dishes-card";
import { Screen } from "@/presentation/shared/components/screen";
import { useBusinessDate, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatLocalDate } from "@/presentation/shared/lib/format-time";
import { ShiftButton } from "@/presentation/shifts/components/shift-button";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { EmptyCard } from "@/presentation/theme/components/empty-card";
import { Section } from "@/presentation/theme/components/section";
import { CurrentShiftRow } from "../components/current-shift-row";
import { RevenueCard } from "../components/revenue-card";
import { EmptyReviewCard, ReviewSection } from "../components/review-section";
import { ServiceTiles } from "../components/service-tiles";
import { SetupChecklist } from "../components/setup-checklist";

const BEST_SELLER_COUNT = 3;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation("home");
  const restaurant = useRestaurant();
  const today = useBusinessDate();
  const totals = useLiveValue(getTodayTotalsQuery(today), ({ documents, status }) =>
    status === "ready" ? (documents[0]?.totals ?? EMPTY_TOTALS) : null,
  );
  const bestSellers = totals && listTopDishes(totals, BEST_SELLER_COUNT);
  return (
    <Screen
      isTab
      title={restaurant.name}
      subtitle={formatLocalDate(today, "dddd, D MMMM")}
      footer={<ShiftButton />}
    >
      {!restaurant.hasSales && <SetupChecklist />}
      <RevenueCard today={today} totals={totals} />
      <ReviewSection />
      <ServiceTiles orderCount={totals?.orders ?? null} />
      <CurrentShiftRow />
      <EmptyReviewCard />
      {bestSellers && (
        <Section title={t("topDishes.title")}>
          {bestSellers.length > 0 ? (
            <TopDishesCard dishes={bestSellers} />
          ) : (
            <EmptyCard icon="restaurant-outline" message={t("topDishes.empty")} />
          )}
        </Section>
      )}
    </Screen>
  );
}
