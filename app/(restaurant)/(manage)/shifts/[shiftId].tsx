import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ShiftSummaryScreen } from "@/presentation/shifts/screens/shift-summary.screen";

export default function ShiftSummaryRoute(): ReactElement {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  return <ShiftSummaryScreen shiftId={shiftId} />;
}
