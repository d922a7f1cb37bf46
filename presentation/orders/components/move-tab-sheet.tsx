import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { moveTabCommand } from "@/core/adjustments/commands/move-tab.command";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import { useTransferTargets } from "../hooks/use-transfer-targets";
import type { TabSheetProps } from "../lib/tab-sheet-props";

export function MoveTabSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation(["orders", "floor"]);
  const client = useRestaurantClient();
  const options = useTransferTargets(tab).freeTables.map(({ id, label, seats, area }) => ({
    value: id,
    label: formatTableTitle(label),
    description: [t("floor:table.seats", { count: seats }), area].filter(Boolean).join(" · "),
  }));
  return (
    <OptionSheet
      title={t("actions.moveTab")}
      options={options}
      onSelect={(tableId) =>
        client.executeCommand(moveTabCommand, { tabId: tab.id, tableId }).catch(showErrorToast)
      }
      onClose={onClose}
    />
  );
}
