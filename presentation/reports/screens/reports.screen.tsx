import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { getRangeTotalsQueries } from "@/core/ledger/queries/report.queries";
import { getPresetRange, RANGE_PRESETS, type DateRange, type RangePreset } from "@/core/common/date-range";
import { sumTotals } from "@/core/ledger/rules/sum-totals";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useBusinessDate } from "@/presentation/shared/hooks/use-restaurant";
import { formatLocalDate } from "@/presentation/shared/lib/format-time";
import { ShiftHistory } from "@/presentation/shifts/components/shift-history";
import { useLiveQueries } from "@/presentation/sync/hooks/use-live-queries";
import { IconButton } from "@/presentation/theme/components/button";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { tw } from "@/presentation/theme/lib/tw";
import { DateRangeSheet } from "../components/date-range-sheet";
import { ExportInvoicesButton } from "../components/export-invoices-button";
import { SalesBreakdowns, SalesOverview } from "../components/sales-report";

function formatRange({ from, to }: DateRange): string {
  return from === to
    ? formatLocalDate(from, "dddd, D MMM YYYY")
    : `${formatLocalDate(from)} – ${formatLocalDate(to)}`;
}

function RangeReport({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation("reports");
  const results = useLiveQueries(getRangeTotalsQueries(range));
  // A sum over only some of the queries would be a wrong figure, so the report waits for all of them.
  const pendingResult = results.find(({ status }) => status !== "ready");
  if (pendingResult) return <QueryFallback status={pendingResult.status} columnCount={2} itemHeight={124} />;

  const periods = results.flatMap(({ documents }) => documents);
  const totals = sumTotals(periods.map((period) => period.totals));
  return (
    <ScrollView tabIndex={0} contentContainerStyle={tw`gap-4 px-4 pb-6 pt-2`}>
      <SalesOverview totals={totals} />
      {periods.length === 0 ? (
        <EmptyState icon="bar-chart-outline" title={t("empty.title")} message={t("empty.message")} />
      ) : (
        <SalesBreakdowns totals={totals} range={range} />
      )}
      <ShiftHistory range={range} />
    </ScrollView>
  );
}

export function ReportsScreen({ initialPreset }: { initialPreset: RangePreset }): ReactElement {
  const { t } = useTranslation("reports");
  const today = useBusinessDate();
  const [selection, setSelection] = useState<RangePreset | DateRange>(initialPreset);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const range = typeof selection === "string" ? getPresetRange(selection, today) : selection;
  return (
    <Screen
      layout="list"
      title={t("title")}
      subtitle={formatRange(range)}
      headerActions={
        <IconButton
          icon="calendar-outline"
          variant={typeof selection === "string" ? "secondary" : "primary"}
          label={t("range.choose")}
          onPress={() => setIsChoosingDates(true)}
        />
      }
      footer={<ExportInvoicesButton range={range} />}
    >
      <ChipBar>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`presets.${preset}`)}
            isSelected={preset === selection}
            onPress={() => setSelection(preset)}
          />
        ))}
      </ChipBar>
      <RangeReport key={`${range.from}/${range.to}`} range={range} />
      {isChoosingDates && (
        <DateRangeSheet range={range} onChange={setSelection} onClose={() => setIsChoosingDates(false)} />
      )}
    </Screen>
  );
}
