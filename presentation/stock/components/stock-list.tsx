import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { normalizeName } from "@/core/common/text";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import { isLowStock } from "@/core/menu/rules/stock";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { AppText } from "@/presentation/theme/components/app-text";
import { CardList } from "@/presentation/theme/components/card-list";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { SearchField } from "@/presentation/theme/components/search-field";
import { tw } from "@/presentation/theme/lib/tw";
import { formatStockQuantity } from "../lib/stock-quantity";
import { StockLevelPill } from "./stock-level-pill";

export type StockFilter = "all" | "low";

function StockRow({ stockItem, isPending }: { stockItem: StockItem; isPending: boolean }): ReactElement {
  const { t } = useTranslation("stock");
  const { id, name, unit, qtyMilli, thresholdMilli } = stockItem;
  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={t("level.threshold", { quantity: formatStockQuantity(thresholdMilli, unit) })}
        onPress={() => router.push(`/stock/${id}`)}
        trailing={
          <View style={tw`max-w-1/2 items-end gap-1`}>
            <AppText variant="heading" weight="bold" style={tw`text-right`}>
              {formatStockQuantity(qtyMilli, unit)}
            </AppText>
            {isPending ? <PendingBadge /> : <StockLevelPill stockItem={stockItem} />}
          </View>
        }
      />
    </ListGroup>
  );
}

interface StockListProps {
  stockItems: readonly StockItem[];
  pendingIds: ReadonlySet<string>;
  initialFilter: StockFilter;
}

export function StockList({ stockItems, pendingIds, initialFilter }: StockListProps): ReactElement {
  const { t } = useTranslation(["stock", "common"]);
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState("");
  if (stockItems.length === 0)
    return <EmptyState icon="cube-outline" title={t("empty.title")} message={t("empty.message")} />;

  const searchTerm = normalizeName(searchText);
  const matchingItems = stockItems.filter(({ name }) => normalizeName(name).includes(searchTerm));
  const lowItems = matchingItems.filter(isLowStock);
  const emptyState = searchTerm ? (
    <EmptyState icon="search-outline" title={t("noMatches.title")} message={t("noMatches.message")} />
  ) : (
    <EmptyState
      icon="checkmark-circle-outline"
      title={t("noLowItems.title")}
      message={t("noLowItems.message")}
    />
  );
  return (
    <>
      <View style={tw`px-4 pt-2`}>
        <SearchField label={t("search")} value={searchText} onChange={setSearchText} />
      </View>
      <ChipBar>
        <Chip
          label={t("common:filters.all")}
          count={matchingItems.length}
          isSelected={filter === "all"}
          onPress={() => setFilter("all")}
        />
        <Chip
          label={t("lowFilter")}
          count={lowItems.length}
          isSelected={filter === "low"}
          onPress={() => setFilter("low")}
        />
      </ChipBar>
      <CardList
        items={filter === "low" ? lowItems : matchingItems}
        renderItem={(stockItem) => (
          <StockRow stockItem={stockItem} isPending={pendingIds.has(stockItem.id)} />
        )}
        emptyState={emptyState}
      />
    </>
  );
}
