import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RANGE_PRESETS } from "@/core/common/date-range";
import { ReportsScreen } from "@/presentation/reports/screens/reports.screen";

export default function ReportsRoute(): ReactElement {
  const { range } = useLocalSearchParams<{ range?: string }>();
  return <ReportsScreen initialPreset={RANGE_PRESETS.find((preset) => preset === range) ?? "last7Days"} />;
}
