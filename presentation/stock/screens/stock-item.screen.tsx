import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { Button, IconButton } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { AdjustStockSheet } from "../components/adjust-stock-sheet";
import { StockHistory } from "../components/stock-history";
import { StockItemSheet } from "../components/stock-item-sheet";
import { StockSummary } from "../components/stock-summary";

export function StockItemScreen({ stockItemId }: { stockItemId: string }): ReactElement {
  const { t } = useTranslation(["stock", "common"]);
  const { documents, status } = useLiveQuery(stockItemsQuery);
  const stockItem = documents.find(({ id }) => id === stockItemId);
  const [editedItem, setEditedItem] = useState<StockItem | null>(null);
  const [isAdjusting, setIsAdjusting] = useState(false);

  const fallback =
    status === "ready" ? (
      <EmptyState icon="cube-outline" title={t("missing.title")} message={t("missing.message")} />
    ) : (
      <QueryFallback status={status} />
    );
  return (
    <Screen
      layout="list"
      title={stockItem?.name ?? t("common:hub.rows.stock.title")}
      headerActions={
        stockItem && (
          <IconButton
            icon="create-outline"
            label={t("commands.updateItem")}
            onPress={() => setEditedItem(stockItem)}
          />
        )
      }
      footer={
        stockItem && (
          <Button
            size="large"
            icon="swap-vertical"
            label={t("commands.adjust")}
            onPress={() => setIsAdjusting(true)}
          />
        )
      }
    >
      {stockItem ? (
        <StockHistory stockItem={stockItem} header={<StockSummary stockItem={stockItem} />} />
      ) : (
        fallback
      )}
      {stockItem && isAdjusting && (
        <AdjustStockSheet stockItem={stockItem} onClose={() => setIsAdjusting(false)} />
      )}
      {editedItem && <StockItemSheet stockItem={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  );
}
