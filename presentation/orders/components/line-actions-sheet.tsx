import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { canCompLine, canVoidLine } from "@/core/adjustments/rules/line-adjustment";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import type { LineStatus, OrderLine } from "@/core/orders/models/order-line.model";
import type { Tab } from "@/core/orders/models/tab.model";
import { listNextStatuses } from "@/core/orders/rules/line-progress";
import { STATUS_APPEARANCE } from "@/presentation/shared/components/status-badge";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { formatLineTitle } from "../lib/line-text";
import { LineAdjustmentSheet, type LineAdjustmentKind } from "./line-adjustment-sheet";

interface LineActionsSheetProps {
  tab: Tab;
  line: OrderLine;
  onClose: () => void;
}

export function LineActionsSheet({ tab, line, onClose }: LineActionsSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const canAdjust = usePermission("orders.adjust");
  const advanceLines = useEnqueueCommand(advanceLinesCommand);
  const [adjustmentKind, setAdjustmentKind] = useState<LineAdjustmentKind | null>(null);
  const advanceLine = (status: LineStatus): Promise<boolean> => {
    onClose();
    return advanceLines({ lineIds: [line.id], status });
  };

  if (adjustmentKind)
    return <LineAdjustmentSheet kind={adjustmentKind} tab={tab} line={line} onClose={onClose} />;
  return (
    <Sheet title={formatLineTitle(line)} onClose={onClose}>
      <ListGroup>
        {listNextStatuses(line).map((status) => (
          <ListRow
            key={status}
            title={t(`lines.markAs.${status}`)}
            icon={STATUS_APPEARANCE[status].icon}
            trailing={null}
            onPress={() => advanceLine(status)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {canAdjust && canCompLine(line) && (
          <ListRow
            title={t("comp.action")}
            subtitle={t("comp.description")}
            icon={STATUS_APPEARANCE.comped.icon}
            onPress={() => setAdjustmentKind("comp")}
          />
        )}
        {canAdjust && canVoidLine(line) && (
          <ListRow
            isDestructive
            title={t("void.action")}
            subtitle={t("void.description")}
            icon={STATUS_APPEARANCE.voided.icon}
            onPress={() => setAdjustmentKind("void")}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
