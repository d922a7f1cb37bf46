import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tone } from "@/constants/theme";
import type { Entity } from "@/core/common/collection";
import type { Query } from "@/core/common/query";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { isLowStock } from "@/core/menu/rules/stock";
import { openTabsQuery } from "@/core/orders/queries/order.queries";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { StatTiles, type StatTileProps } from "@/presentation/reports/components/stat-tiles";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";

/** Returns `null` until `query` has loaded. */
function useMatchCount<T extends Entity>(query: Query<T>, isMatch: (document: T) => boolean): number | null {
  return useLiveValue(query, ({ documents, status }) =>
    status === "ready" ? documents.filter(isMatch).length : null,
  );
}

/** `tone` applies only to a count above 0. */
function getCountProps(
  count: number | null,
  href: Href,
  tone?: Tone,
): Pick<StatTileProps, "value" | "tone" | "onPress"> {
  return {
    value: String(count ?? "–"),
    tone: count ? tone : undefined,
    onPress: () => router.navigate(href),
  };
}

export function ServiceTiles({ orderCount }: { orderCount: number | null }): ReactElement {
  const { t } = useTranslation("home");
  const openTableCount = useMatchCount(tablesQuery, ({ state }) => state !== "free");
  const unpaidCount = useMatchCount(openTabsQuery, ({ balance }) => balance > 0);
  const lowStockCount = useMatchCount(stockItemsQuery, isLowStock);
  return (
    <StatTiles
      tiles={[
        {
          label: t("tiles.orders"),
          icon: "receipt-outline",
          ...getCountProps(orderCount, "/orders?view=history"),
        },
        {
          label: t("tiles.openTables"),
          icon: "grid-outline",
          ...getCountProps(openTableCount, "/floor", "info"),
        },
        {
          label: t("tiles.unpaid"),
          icon: "wallet-outline",
          ...getCountProps(unpaidCount, "/orders?unpaid=1", "warning"),
        },
        {
          label: t("tiles.lowStock"),
          icon: "cube-outline",
          ...getCountProps(lowStockCount, "/stock?filter=low", "danger"),
        },
      ]}
    />
  );
}
