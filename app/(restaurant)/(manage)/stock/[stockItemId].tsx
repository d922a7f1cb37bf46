import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StockItemScreen } from "@/presentation/stock/screens/stock-item.screen";

export default function StockItemRoute(): ReactElement {
  const { stockItemId } = useLocalSearchParams<{ stockItemId: string }>();
  return <StockItemScreen stockItemId={stockItemId} />;
}
