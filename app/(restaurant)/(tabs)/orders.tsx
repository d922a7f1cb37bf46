import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { OrdersScreen } from "@/presentation/orders/screens/orders.screen";

export default function OrdersRoute(): ReactElement {
  const { view, unpaid } = useLocalSearchParams<{ view?: string; unpaid?: string }>();
  return <OrdersScreen view={view === "history" ? "history" : "active"} isUnpaidOnly={unpaid === "1"} />;
}
