import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { addStockItemCommand } from "@/core/menu/commands/add-stock-item.command";
import type { StockItem } from "@/core/menu/models/stock-item.model";
import type { StockMovement } from "@/core/menu/models/stock-movement.model";
import { getStockMovementsQuery } from "@/core/menu/queries/stock.queries";
import { i18n } from "@/helpers/i18n";
import { HistoryFooter } from "@/presentation/shared/components/history-footer";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { useHistoryQuery } from "@/presentation/sync/hooks/use-history-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { CardList } from "@/presentation/theme/components/card-list";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { formatStockDelta, formatStockQuantity } from "../lib/stock-quantity";

function getMovementTitle({ reason, commandType, deltaMilli }: StockMovement): string {
  if (reason !== null) return reason;
  if (commandType === addStockItemCommand.type) return i18n.t("stock:history.opening");
  return i18n.t(deltaMilli < 0 ? "stock:history.sent" : "stock:history.voided");
}

interface MovementRowProps {
  movement: StockMovement;
  unit: string;
  isPending: boolean;
}

function MovementRow({ movement, unit, isPending }: MovementRowProps): ReactElement {
  const { t } = useTranslation("stock");
  const { timezone } = useRestaurant();
  const quantities = (
    <View style={tw`max-w-2/5 items-end`}>
      <AppText weight="bold" color={movement.deltaMilli > 0 ? "success" : "default"} style={tw`text-right`}>
        {formatStockDelta(movement.deltaMilli, unit)}
      </AppText>
      <AppText variant="secondary" color="muted" style={tw`text-right`}>
        {t("history.balance", { quantity: formatStockQuantity(movement.qtyMilli, unit) })}
      </AppText>
      {isPending && <PendingBadge />}
    </View>
  );
  return (
    <View testID="stock-movement">
      <ListGroup>
        <ListRow
          title={getMovementTitle(movement)}
          subtitle={`${formatDateTime(movement.createdAt, timezone)}\n${movement.actorName}`}
          trailing={quantities}
        />
      </ListGroup>
    </View>
  );
}

/** The item's movements, newest first, beneath `header`. */
export function StockHistory({
  stockItem,
  header,
}: {
  stockItem: StockItem;
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation("stock");
  const history = useHistoryQuery(getStockMovementsQuery(stockItem.id));
  const { documents: movements, status, pendingIds } = history;
  return (
    <CardList
      items={movements}
      renderItem={(movement) => (
        <MovementRow movement={movement} unit={stockItem.unit} isPending={pendingIds.has(movement.id)} />
      )}
      header={
        <View style={tw`gap-4 pb-3`}>
          {header}
          <Section title={t("history.title")}>
            {status === "ready" && movements.length === 0 && (
              <Notice tone="neutral" message={t("history.empty")} />
            )}
          </Section>
        </View>
      }
      footer={<HistoryFooter history={history} />}
    />
  );
}
