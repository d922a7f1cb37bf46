import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { SplitPart } from "@/core/orders/models/tab-split.model";
import type { Tab } from "@/core/orders/models/tab.model";
import { getTabLinesQuery } from "@/core/orders/queries/order.queries";
import { isLineBillable } from "@/core/orders/rules/tab-totals";
import { calculateSplitParts } from "@/core/payments/rules/split-parts";
import { formatLineTitle } from "@/presentation/orders/lib/line-text";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { ValueRow } from "@/presentation/theme/components/value-row";
import { tw } from "@/presentation/theme/lib/tw";
import { useTakePayment } from "../hooks/use-take-payment";
import { formatPartName } from "../lib/payment-text";

interface SplitPartsProps {
  tab: Tab;
  onPaid: () => void;
  onOpenPayment: (splitIndex: number) => void;
}

/** It is mounted until its part is paid, so a double tap takes one payment. */
function PartActions({
  tab,
  part,
  onPaid,
  onOpenPayment,
}: SplitPartsProps & { part: SplitPart }): ReactElement {
  const { t } = useTranslation("payments");
  const takePayment = useTakePayment(() => onPaid());
  const { index: splitIndex, amount } = part;
  const partName = formatPartName(splitIndex);
  const takeExactCash = (): Promise<void> =>
    takePayment({ tabId: tab.id, amount, tender: { method: "cash", tendered: amount }, splitIndex });
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        variant="outline"
        label={t("split.other")}
        aria-label={t("split.otherFor", { partName })}
        onPress={() => onOpenPayment(splitIndex)}
      />
      <Button
        label={t("methods.cash")}
        aria-label={t("split.cashFor", { partName })}
        onPress={takeExactCash}
      />
    </View>
  );
}

function formatPartLines(part: SplitPart, linesById: Map<string, OrderLine>): string {
  return part.lines
    .flatMap(({ lineId, qty }) => {
      const line = linesById.get(lineId);
      return line ? formatLineTitle({ ...line, qty: Math.min(qty, line.qty) }) : [];
    })
    .join(", ");
}

export function SplitParts(props: SplitPartsProps): ReactElement {
  const { tab } = props;
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const lines = useDocuments(getTabLinesQuery(tab.id));
  const linesById = new Map(lines.filter(isLineBillable).map((line) => [line.id, line]));
  const parts = calculateSplitParts(tab, lines);
  const paidOutsideSplit = tab.total - sumBy(parts, ({ amount }) => amount);
  return (
    <ListGroup>
      {parts.map((part) => (
        <View key={part.index} testID="split-part" style={tw`gap-1 px-4 py-3`}>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
            <View accessible>
              <AppText variant="secondary" color="muted">
                {formatPartName(part.index)}
              </AppText>
              <AppText variant="title" color={part.isPaid ? "muted" : "default"}>
                {formatMoney(part.amount)}
              </AppText>
            </View>
            {part.isPaid && <StatusBadge status="paid" />}
            {!part.isPaid && part.amount > 0 && <PartActions {...props} part={part} />}
          </View>
          {part.lines.length > 0 && (
            <AppText variant="secondary" color="muted" numberOfLines={3}>
              {formatPartLines(part, linesById)}
            </AppText>
          )}
        </View>
      ))}
      {paidOutsideSplit > 0 && (
        <View style={tw`px-4 py-3`}>
          <ValueRow label={t("split.paidOutside")} value={formatMoney(paidOutsideSplit)} />
        </View>
      )}
    </ListGroup>
  );
}
