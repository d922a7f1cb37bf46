import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { stockItemsQuery } from "@/core/menu/queries/stock.queries";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { StockItemSheet } from "../components/stock-item-sheet";
import { StockList, type StockFilter } from "../components/stock-list";

export function StockScreen({ initialFilter }: { initialFilter: StockFilter }): ReactElement {
  const { t } = useTranslation(["stock", "common"]);
  const { documents, status, pendingIds } = useLiveQuery(stockItemsQuery);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      layout="list"
      title={t("common:hub.rows.stock.title")}
      footer={
        <OnlineButton
          size="large"
          icon="add"
          label={t("commands.addItem")}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {status === "ready" ? (
        <StockList stockItems={documents} pendingIds={pendingIds} initialFilter={initialFilter} />
      ) : (
        <QueryFallback status={status} />
      )}
      {isAdding && <StockItemSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
