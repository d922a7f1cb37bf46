import { maxBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getMinorUnitsPerMajor } from "@/core/common/money";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { Section } from "@/presentation/theme/components/section";
import type { RevenuePoint } from "../lib/revenue-series";
import { AmountList } from "./amount-list";
import { ColumnChart } from "./column-chart";

/** Renders nothing when no point has positive revenue. */
export function RevenueChartSection({
  title,
  points,
}: {
  title: string;
  points: RevenuePoint[];
}): ReactElement | null {
  const { t } = useTranslation("reports");
  const formatMoney = useFormatMoney();
  const minorUnitsPerMajor = getMinorUnitsPerMajor(useRestaurant().currency);
  const [showsFigures, setShowsFigures] = useState(false);
  const peak = maxBy(points, ({ amount }) => amount);
  if (!peak || peak.amount <= 0) return null;

  const columns = points.map(({ axisLabel, amount }) => ({
    label: axisLabel,
    value: amount / minorUnitsPerMajor,
  }));
  return (
    <Section title={title}>
      <Card>
        <AppText variant="secondary" color="muted">
          {t("chart.peak", { label: peak.label, amount: formatMoney(peak.amount) })}
        </AppText>
        <ColumnChart title={title} columns={columns} />
        <Button
          variant="secondary"
          icon={showsFigures ? "chevron-up" : "chevron-down"}
          label={t(showsFigures ? "chart.hideFigures" : "chart.showFigures")}
          aria-expanded={showsFigures}
          onPress={() => setShowsFigures(!showsFigures)}
        />
        {showsFigures && <AmountList rows={points} />}
      </Card>
    </Section>
  );
}
