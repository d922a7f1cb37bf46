import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { canCompLine, canVoidLine } from "@/core/adjustments/rules/line-adjustment";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { isLineReady, listNextStatuses } from "@/core/orders/rules/line-progress";
import { getLineAmount, isLineBillable } from "@/core/orders/rules/tab-totals";
import { StatusBadge, type Status } from "@/presentation/shared/components/status-badge";
import { useFormatMoney, usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { PendingBadge } from "@/presentation/sync/components/pending-badge";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { Icon } from "@/presentation/theme/components/icon";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";
import { formatLineModifiers, formatLineTitle } from "../lib/line-text";

function getBadgeStatus(line: OrderLine): Status {
  if (line.voided) return "voided";
  return line.held ? "held" : line.status;
}

function LineDetails({ line, isPending }: { line: OrderLine; isPending: boolean }): ReactElement {
  const { t } = useTranslation("orders");
  const formatMoney = useFormatMoney();
  const isBillable = isLineBillable(line);
  const captions = [
    formatLineModifiers(line),
    line.note && t("lines.note", { note: line.note }),
    line.reason && t("lines.reason", { reason: line.reason }),
  ].filter(Boolean);
  return (
    <>
      <View style={tw`flex-row flex-wrap justify-end gap-x-3`}>
        <AppText
          weight="medium"
          color={line.voided ? "muted" : "default"}
          style={[tw`shrink grow`, line.voided && tw`line-through`]}
        >
          {formatLineTitle(line)}
        </AppText>
        <AppText
          weight="medium"
          color={isBillable ? "default" : "muted"}
          style={!isBillable && tw`line-through`}
        >
          {formatMoney(getLineAmount(line))}
        </AppText>
      </View>
      {captions.length > 0 && (
        <AppText variant="secondary" color="muted" style={tw`pr-12`}>
          {captions.join("\n")}
        </AppText>
      )}
      <View style={tw`mt-2 min-h-8 flex-row flex-wrap content-center gap-1.5 pr-12`}>
        <StatusBadge status={getBadgeStatus(line)} />
        {line.comped && <StatusBadge status="comped" />}
        {line.reviewFlag && (
          <StatusPill tone="danger" icon="flag-outline" label={t(`review.flags.${line.reviewFlag}`)} />
        )}
        {isPending && <PendingBadge />}
      </View>
    </>
  );
}

interface TabLineRowProps {
  line: OrderLine;
  isPending: boolean;
  onOpenActions: (lineId: string) => void;
}

export const TabLineRow = memo(function TabLineRow({
  line,
  isPending,
  onOpenActions,
}: TabLineRowProps): ReactElement {
  const { t } = useTranslation("orders");
  const advanceLines = useEnqueueCommand(advanceLinesCommand);
  const canAdjust = usePermission("orders.adjust") && (canVoidLine(line) || canCompLine(line));
  const details = <LineDetails line={line} isPending={isPending} />;
  const rowStyle = tw`px-4 py-3`;

  if (!canAdjust && listNextStatuses(line).length === 0) {
    return (
      <View accessible testID="tab-line" style={rowStyle}>
        {details}
      </View>
    );
  }
  return (
    <View testID="tab-line">
      <Touchable onPress={() => onOpenActions(line.id)} style={rowStyle}>
        {details}
        {!isLineReady(line) && (
          <View style={tw`absolute bottom-4 right-4`}>
            <Icon name="ellipsis-horizontal" color="subtle" />
          </View>
        )}
      </Touchable>
      {isLineReady(line) && (
        <IconButton
          icon="checkmark-done"
          variant="outline"
          label={t("lines.serveLine", { name: line.nameSnapshot })}
          onPress={() => advanceLines({ lineIds: [line.id], status: "served" })}
          style={tw`absolute bottom-1.5 right-3`}
        />
      )}
    </View>
  );
});
