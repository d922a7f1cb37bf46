import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StockScreen } from "@/presentation/stock/screens/stock.screen";

export default function StockRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <StockScreen initialFilter={filter === "low" ? "low" : "all"} />;
}
