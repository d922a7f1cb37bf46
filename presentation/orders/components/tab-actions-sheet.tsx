import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/core/common/limits";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { listNextStatuses } from "@/core/orders/rules/line-progress";
import { PrintKotButton } from "@/presentation/printing/components/print-kot-button";
import { useFormatMoney, usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { Button } from "@/presentation/theme/components/button";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { useTabLines } from "../hooks/use-tab-lines";
import { useTransferTargets } from "../hooks/use-transfer-targets";
import type { TabSheetProps } from "../lib/tab-sheet-props";
import { DiscountSheet } from "./discount-sheet";
import { MergeTabsSheet } from "./merge-tabs-sheet";
import { MoveLinesSheet } from "./move-lines-sheet";
import { MoveTabSheet } from "./move-tab-sheet";
import { ReassignTabSheet } from "./reassign-tab-sheet";
import { TabCoversSheet } from "./tab-covers-sheet";

const ACTIONS = {
  discount: { icon: "pricetag-outline", ActionSheet: DiscountSheet },
  moveTab: { icon: "swap-horizontal-outline", ActionSheet: MoveTabSheet },
  merge: { icon: "git-merge-outline", ActionSheet: MergeTabsSheet },
  moveLines: { icon: "arrow-redo-outline", ActionSheet: MoveLinesSheet },
  covers: { icon: "people-outline", ActionSheet: TabCoversSheet },
  reassign: { icon: "person-outline", ActionSheet: ReassignTabSheet },
} as const;
type ActionName = keyof typeof ACTIONS;

export function TabActionsSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation(["orders", "floor"]);
  const formatMoney = useFormatMoney();
  const isOnline = useIsOnline();
  const canAdjust = usePermission("orders.adjust");
  const { freeTables, otherTabs } = useTransferTargets(tab);
  const lines = useTabLines(tab.id).documents.filter(({ voided }) => !voided);
  const advanceLines = useEnqueueCommand(advanceLinesCommand);
  const [actionName, setActionName] = useState<ActionName | null>(null);

  if (actionName) {
    const { ActionSheet } = ACTIONS[actionName];
    return <ActionSheet tab={tab} onClose={onClose} />;
  }

  const renderRow = (name: ActionName, subtitle?: string, disabled = false): ReactElement => (
    <ListRow
      title={t(`actions.${name}`)}
      subtitle={subtitle}
      icon={ACTIONS[name].icon}
      disabled={disabled}
      onPress={() => setActionName(name)}
    />
  );
  const renderTransferRow = (
    name: ActionName,
    targetCount: number,
    noTargetMessage: string,
  ): ReactElement => {
    if (!isOnline) return renderRow(name, t("actions.needsConnection"), true);
    return targetCount === 0 ? renderRow(name, noTargetMessage, true) : renderRow(name);
  };
  const unservedLineIds = lines.filter((line) => listNextStatuses(line).length > 0).map(({ id }) => id);
  const serveAllLines = (): Promise<boolean> => {
    onClose();
    return advanceLines({ lineIds: unservedLineIds.slice(0, LIMITS.linesPerTab), status: "served" });
  };
  const isDineIn = tab.type === "dineIn";
  const isInHouse = tab.type !== "delivery";
  const discountSummary = tab.discountRule
    ? `${formatMoney(tab.discount)} · ${tab.discountRule.reason}`
    : undefined;

  return (
    <Sheet title={formatTabTitle(tab.type, tab.label)} onClose={onClose}>
      {tab.state === "open" && (
        <ListGroup>
          {canAdjust && renderRow("discount", discountSummary)}
          {isDineIn && renderTransferRow("moveTab", freeTables.length, t("actions.noFreeTable"))}
          {isInHouse && renderTransferRow("merge", otherTabs.length, t("actions.noOtherTab"))}
          {isInHouse &&
            lines.length > 0 &&
            renderTransferRow("moveLines", otherTabs.length, t("actions.noOtherTab"))}
          {isDineIn && renderRow("covers", t("floor:covers.count", { count: tab.covers }))}
          {renderRow("reassign", tab.waiterName)}
        </ListGroup>
      )}
      {unservedLineIds.length > 0 && (
        <Button
          variant="outline"
          icon="checkmark-done-outline"
          label={t("actions.serveAll")}
          onPress={serveAllLines}
        />
      )}
      {lines.length > 0 && <PrintKotButton lines={lines} />}
    </Sheet>
  );
}
