import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import { isLowStock } from "@/core/menu/rules/stock";
import { StatusPill } from "@/presentation/theme/components/status-pill";

/** Renders nothing while the quantity is above the threshold. */
export function StockLevelPill({ stockItem }: { stockItem: StockItem }): ReactElement | null {
  const { t } = useTranslation("stock");
  if (stockItem.qtyMilli === 0) return <StatusPill tone="danger" icon="ban-outline" label={t("level.out")} />;
  if (!isLowStock(stockItem)) return null;
  return <StatusPill tone="warning" icon="trending-down-outline" label={t("level.low")} />;
}
