import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { countRemainingPortions } from "@/core/menu/rules/stock";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Icon } from "@/presentation/theme/components/icon";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { formatStockQuantity } from "../lib/stock-quantity";
import { StockLevelPill } from "./stock-level-pill";

const COLLAPSED_DISH_COUNT = 3;

function LinkedDishes({ stockItem }: { stockItem: StockItem }): ReactElement {
  const { t } = useTranslation(["stock", "pos"]);
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useDocuments(menuItemsQuery).filter(
    ({ stockItemId, stockMilliPerUnit }) => stockItemId === stockItem.id && stockMilliPerUnit > 0,
  );
  if (items.length === 0) return <Notice tone="neutral" message={t("dishes.empty")} />;

  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_DISH_COUNT);
  const renderDish = (item: MenuItem): ReactElement => (
    <ListRow
      key={item.id}
      title={item.name}
      subtitle={t("dishes.perPortion", {
        quantity: formatStockQuantity(item.stockMilliPerUnit, stockItem.unit),
      })}
      trailing={
        <AppText weight="medium" color={item.available ? "muted" : "danger"}>
          {item.available
            ? t("pos:dish.remaining", { count: countRemainingPortions(item, stockItem) })
            : t("pos:dish.soldOut")}
        </AppText>
      }
    />
  );
  return (
    <ListGroup>
      {visibleItems.map(renderDish)}
      {visibleItems.length < items.length && (
        <ListRow
          title={t("dishes.showAll", { total: items.length })}
          trailing={<Icon name="chevron-down" color="subtle" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

export function StockSummary({ stockItem }: { stockItem: StockItem }): ReactElement {
  const { t } = useTranslation("stock");
  const { unit, qtyMilli, thresholdMilli } = stockItem;
  return (
    <View style={tw`gap-4`}>
      <Card style={tw`items-center gap-1 py-6`}>
        <AppText testID="stock-quantity" variant="display" weight="bold" style={tw`text-center`}>
          {formatStockQuantity(qtyMilli, unit)}
        </AppText>
        <AppText color="muted">
          {t("level.threshold", { quantity: formatStockQuantity(thresholdMilli, unit) })}
        </AppText>
        <StockLevelPill stockItem={stockItem} />
      </Card>
      <Section title={t("dishes.title")}>
        <LinkedDishes stockItem={stockItem} />
      </Section>
    </View>
  );
}
